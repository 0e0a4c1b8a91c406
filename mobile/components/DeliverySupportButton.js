import { formatShortId } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { useContactSupport } from "../context/SupportContext.js";
import { Button } from "./Button.js";

/** Opens a support mail that carries the reference of `delivery`, after calling `onPress`. */
export function DeliverySupportButton({ delivery, onPress }) {
  const { t } = useTranslation();
  const contactSupport = useContactSupport();

  function handlePress() {
    onPress?.();
    contactSupport({
      subject: t("delivery.supportSubject"),
      reference: formatShortId(delivery.id),
    });
  }

  return (
    <Button
      label={t("common.contactSupport")}
      icon="email-outline"
      variant="text"
      onPress={handlePress}
    />
  );
}
