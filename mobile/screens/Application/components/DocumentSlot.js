import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { Button } from "../../../components/Button.js";
import { DocumentPhoto } from "../../../components/DocumentPhoto.js";
import { ErrorNotice } from "../../../components/ErrorNotice.js";
import { IconButton } from "../../../components/IconButton.js";
import { IconTile } from "../../../components/IconTile.js";
import { DOCUMENT_ICONS } from "../../../constants/icons.js";
import { COLORS, RADII, SPACING } from "../../../constants/theme.js";
import { useLinks } from "../../../hooks/useLinks.js";
import { describeError } from "../../../utils/describeError.js";
import { PhotoSourceButtons } from "./PhotoSourceButtons.js";
import { UploadStatus } from "./UploadStatus.js";

/** `upload` is the result of `useDocumentUpload(kind)`. */
export function DocumentSlot({ kind, title, hint, upload }) {
  const { t } = useTranslation();
  const { openAppSettings } = useLinks();
  const [isReplacing, setIsReplacing] = useState(false);
  const [pickerError, setPickerError] = useState(null);
  const { state } = upload;
  const isEmpty = state === "empty";

  function pickPhoto(source) {
    setIsReplacing(false);
    setPickerError(null);
    upload.pickPhoto(source).catch(setPickerError);
  }

  return (
    <View style={[styles.slot, stateStyles[state]]}>
      <View style={styles.summary}>
        {isEmpty ? (
          <IconTile icon={DOCUMENT_ICONS[kind]} tone="brand" size={44} />
        ) : (
          <DocumentPhoto kind={kind} source={upload.imageSource} style={styles.photo} />
        )}
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          <UploadStatus upload={upload} hint={hint} />
        </View>
        {(state === "done" || state === "failed") && (
          <IconButton
            icon={isReplacing ? "close" : "camera-retake-outline"}
            label={t("documents.slotAction", {
              title,
              action: t(isReplacing ? "common.cancel" : "documents.replace"),
            })}
            variant="neutral"
            onPress={() => setIsReplacing(!isReplacing)}
          />
        )}
      </View>
      {state === "refused" && <AppText variant="secondary">{upload.document.note ?? hint}</AppText>}
      {state === "failed" && (
        <>
          <AppText variant="secondary">{describeError(upload.error, t)}</AppText>
          <Button
            label={t("common.retry")}
            accessibilityLabel={t("documents.slotAction", { title, action: t("common.retry") })}
            icon="refresh"
            variant="dark"
            isCompact
            onPress={() => upload.retryUpload()}
          />
        </>
      )}
      <ErrorNotice
        error={pickerError}
        actionLabel={pickerError?.code === "camera_denied" && t("common.openSettings")}
        onAction={() => openAppSettings()}
      />
      {(isEmpty || state === "refused" || isReplacing) && (
        <PhotoSourceButtons
          title={title}
          variant={isEmpty ? "surface" : "secondary"}
          onPick={pickPhoto}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: {
    gap: 10,
    padding: 10,
    borderWidth: 1.5,
    borderColor: COLORS.border,
    borderRadius: RADII.card,
  },
  summary: { flexDirection: "row", alignItems: "center", gap: 10 },
  photo: { width: 64, height: 60 },
  text: { flex: 1, gap: SPACING.xxs },
});

const stateStyles = StyleSheet.create({
  empty: {
    borderStyle: "dashed",
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.background,
  },
  failed: { borderColor: COLORS.dangerText },
  refused: { borderColor: COLORS.dangerText },
});
