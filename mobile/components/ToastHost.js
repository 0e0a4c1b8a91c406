import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { TONE_ICONS } from "../constants/icons.js";
import { COLORS, RADII, SHADOWS, SPACING, TONES } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";

function renderToast({ text1: message, props: { tone } }) {
  if (!message) return null;

  return (
    <View style={styles.toast}>
      <Icon name={TONE_ICONS[tone]} color={TONES[tone].color} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const TOAST_CONFIG = { notice: renderToast };

/** Renders the messages of `showToast`. */
export function ToastHost() {
  const insets = useSafeAreaInsets();

  return <Toast type="notice" config={TOAST_CONFIG} topOffset={insets.top + SPACING.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: SPACING.screen,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
    ...SHADOWS.floating,
  },
  message: { flex: 1 },
});
