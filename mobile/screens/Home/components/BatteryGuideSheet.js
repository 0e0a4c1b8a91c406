import { useTranslation } from "react-i18next";
import { Platform, StyleSheet } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { BottomSheet } from "../../../components/BottomSheet.js";
import { Button } from "../../../components/Button.js";
import { ListRow } from "../../../components/ListRow.js";
import { COLORS, SPACING } from "../../../constants/theme.js";
import { useLinks } from "../../../hooks/useLinks.js";

const ANDROID_GUIDE = {
  introductionKey: "androidIntroduction",
  stepIcons: {
    battery: "battery-check",
    autoStart: "restart",
    lock: "lock",
    powerSaving: "leaf-off",
  },
};
const IOS_GUIDE = {
  introductionKey: "iosIntroduction",
  stepIcons: { keepRunning: "cellphone-check", powerSaving: "leaf-off" },
};

export function BatteryGuideSheet({ isVisible, onClose }) {
  const { t } = useTranslation();
  const { openBatterySettings } = useLinks();
  const { introductionKey, stepIcons } = Platform.OS === "ios" ? IOS_GUIDE : ANDROID_GUIDE;

  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("home.batteryGuide.title")}
      footer={
        <Button label={t("common.openSettings")} icon="cog" onPress={() => openBatterySettings()} />
      }
    >
      <AppText variant="secondary" color={COLORS.textMuted}>
        {t(`home.batteryGuide.${introductionKey}`)}
      </AppText>
      {Object.entries(stepIcons).map(([step, icon], index) => (
        <ListRow
          key={step}
          icon={icon}
          tone="brand"
          title={`${index + 1}. ${t(`home.batteryGuide.${step}.title`)}`}
          subtitle={t(`home.batteryGuide.${step}.detail`)}
          style={styles.step}
        />
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: "flex-start", paddingHorizontal: 0, paddingVertical: SPACING.xxs },
});
