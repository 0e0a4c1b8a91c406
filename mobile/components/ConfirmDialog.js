import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../constants/theme.js";
import { BottomSheet } from "./BottomSheet.js";
import { Button } from "./Button.js";
import { StatusMessage } from "./StatusMessage.js";
import { TapGuard } from "./TapGuard.js";

/**
 * Without `confirmLabel` the dialog only informs. `hasTapGuard` prevents the second tap of a
 * double tap from reaching its buttons.
 */
export function ConfirmDialog({
  isVisible,
  details,
  confirmLabel,
  cancelLabel,
  hasTapGuard = false,
  onConfirm,
  onCancel,
  ...messageProps
}) {
  const { t } = useTranslation();
  const Actions = hasTapGuard ? TapGuard : View;
  const confirmVariant = messageProps.tone === "danger" ? "danger" : "primary";

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onCancel}
      footer={
        <Actions style={styles.actions}>
          {confirmLabel && (
            <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
          )}
          <Button
            label={cancelLabel ?? t("common.cancel")}
            variant="secondary"
            onPress={onCancel}
          />
        </Actions>
      }
    >
      <StatusMessage iconSize={64} {...messageProps} />
      {details}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
});
