import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { COLORS, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

const MARKERS = {
  done: { name: "check-circle", color: COLORS.success },
  current: { name: "record-circle", color: COLORS.brand },
  upcoming: { name: "circle-outline", color: COLORS.borderStrong },
  failed: { name: "close-circle", color: COLORS.dangerText },
};

function TimelineStep({ title, detail, state, isLast }) {
  const { t } = useTranslation();

  return (
    <View accessible aria-valuetext={t(`common.stepStates.${state}`)} style={styles.step}>
      <View style={styles.track}>
        <Icon size={20} {...MARKERS[state]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong" color={state === "upcoming" ? COLORS.textMuted : COLORS.text}>
          {title}
        </AppText>
        {detail && (
          <AppText variant="secondary" color={COLORS.textMuted}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** `steps` are `{title, detail, state}`; `state` is "done", "current", "upcoming" or "failed". */
export function Timeline({ steps }) {
  return (
    <View>
      {steps.map((step, index) => (
        <TimelineStep key={step.title} {...step} isLast={index === steps.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: "row", gap: SPACING.md },
  track: { alignItems: "center" },
  line: { flex: 1, width: 2, marginVertical: SPACING.xxs, backgroundColor: COLORS.border },
  text: { flex: 1, gap: SPACING.xxs },
  spaced: { paddingBottom: SPACING.lg },
});
