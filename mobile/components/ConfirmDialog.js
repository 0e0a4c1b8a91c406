import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme.js";
import { BottomSheet } from "./BottomSheet.js";
import { Button } from "./Button.js";
import { StatusMessage } from "./StatusMessage.js";

export function ConfirmDialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={tone === "danger" ? "danger" : "primary"}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={onCancel}
          />
        </>
      }
    >
      <StatusMessage
        icon={icon}
        iconSize={64}
        tone={tone}
        title={title}
        message={message}
        style={styles.message}
      />
      {details}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: SPACING.xs },
});
