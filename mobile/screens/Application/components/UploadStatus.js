import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { FieldMessage } from "../../../components/FieldMessage.js";
import { COLORS, SPACING } from "../../../constants/theme.js";

function UploadProgress({ progress }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);

  return (
    <>
      <AppText variant="secondary" color={COLORS.textMuted}>
        {t("documents.uploading", { percent })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </>
  );
}

export function UploadStatus({ upload, hint }) {
  const { t } = useTranslation();
  const { state, progress, document } = upload;

  if (state === "uploading") return <UploadProgress progress={progress} />;
  if (state === "empty") {
    return (
      <AppText variant="secondary" color={COLORS.textMuted}>
        {hint}
      </AppText>
    );
  }

  return (
    <FieldMessage
      message={state === "failed" ? t("documents.failed") : t(`documents.states.${document.state}`)}
      tone={state === "done" ? "success" : "danger"}
      style={styles.result}
    />
  );
}

const styles = StyleSheet.create({
  track: { height: 6, marginTop: SPACING.xs, borderRadius: 3, backgroundColor: COLORS.border },
  bar: { height: 6, borderRadius: 3, backgroundColor: COLORS.brand },
  result: { paddingHorizontal: 0 },
});
