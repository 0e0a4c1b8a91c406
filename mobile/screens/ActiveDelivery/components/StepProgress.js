import { ACTIVE_DELIVERY_STATES } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/AppText.js";
import { COLORS, SPACING } from "../../../constants/theme.js";

export function StepProgress({ state }) {
  const { t } = useTranslation();
  const currentIndex = ACTIVE_DELIVERY_STATES.indexOf(state);
  const label = t("delivery.progress", {
    number: currentIndex + 1,
    total: ACTIVE_DELIVERY_STATES.length,
    name: t(`delivery.states.${state}.name`),
  });

  return (
    <View accessible accessibilityRole="progressbar" accessibilityLabel={label} style={styles.row}>
      {ACTIVE_DELIVERY_STATES.map((segmentState, index) => {
        const isCurrent = index === currentIndex;
        return (
          <View key={segmentState} style={styles.segment}>
            <View
              style={[styles.bar, index < currentIndex && styles.done, isCurrent && styles.current]}
            />
            <AppText
              variant={isCurrent ? "label" : "caption"}
              color={isCurrent ? COLORS.text : COLORS.textMuted}
            >
              {t(`delivery.states.${segmentState}.name`)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.xs },
  segment: { flex: 1, gap: 6 },
  bar: { height: 5, borderRadius: 2.5, backgroundColor: COLORS.border },
  done: { backgroundColor: COLORS.text },
  current: { backgroundColor: COLORS.brand },
});
