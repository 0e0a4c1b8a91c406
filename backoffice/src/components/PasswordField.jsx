import { PasswordInput } from "@mantine/core";
import { useTranslation } from "react-i18next";

export function PasswordField(inputProps) {
  const { t } = useTranslation();
  const toggleProps = { "aria-label": t("session.toggleVisibility"), tabIndex: 0 };
  return <PasswordInput visibilityToggleButtonProps={toggleProps} {...inputProps} />;
}
