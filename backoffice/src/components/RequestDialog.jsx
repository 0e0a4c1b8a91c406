import { Text } from "@mantine/core";
import { useTranslation } from "react-i18next";
import { useApiMutation } from "../hooks/useApiMutation.js";
import { ConfirmDialog } from "./ConfirmDialog.jsx";

/**
 * Asks for a confirmation, then calls `sendRequest()`. The catalogues hold its `title`,
 * `description`, `label` and `success` under `keyPrefix`, with `textValues` as placeholders.
 */
export function RequestDialog({
  keyPrefix,
  textValues,
  sendRequest,
  isDanger,
  onClose,
  onSuccess = onClose,
  children,
}) {
  const { t } = useTranslation();
  const getText = (key) => t(`${keyPrefix}.${key}`, { replace: textValues });
  const mutation = useApiMutation(sendRequest, {
    successMessage: getText("success"),
    isErrorInline: true,
    onSuccess,
  });

  return (
    <ConfirmDialog
      title={getText("title")}
      confirmLabel={getText("label")}
      isDanger={isDanger}
      mutation={mutation}
      onConfirm={mutation.mutate}
      onClose={onClose}
    >
      <Text c="dimmed">{getText("description")}</Text>
      {children}
    </ConfirmDialog>
  );
}
