import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import Modal from "react-native-modal";
import { SafeAreaInsetsContext, useSafeAreaFrame } from "react-native-safe-area-context";
import { COLORS, RADII, SPACING } from "../constants/theme.js";
import { useSheetQueue } from "../context/SheetQueueContext.js";
import { useWindowInsets } from "../context/WindowInsetsContext.js";
import { useReducedMotion } from "../hooks/useReducedMotion.js";
import { AppText } from "./AppText.js";
import { BottomPanel } from "./BottomPanel.js";
import { IconButton } from "./IconButton.js";
import { PanelScrollView } from "./PanelScrollView.js";

const ANIMATION_DURATION_MS = 200;
// react-native-animatable replaces a duration of 0 with its default of one second.
const REDUCED_ANIMATION_DURATION_MS = 1;

/**
 * The app's only modal. `children` scroll between the fixed `header` and `footer`. Without
 * `onClose`, the back button and the backdrop do nothing. `isUrgent` closes every other sheet.
 * `background` fills the space above the sheet.
 */
export function BottomSheet({
  isVisible,
  isUrgent = false,
  onClose,
  title,
  background,
  header,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const insets = useWindowInsets();
  const frame = useSafeAreaFrame();
  const { isPresented, dequeueSheet } = useSheetQueue({ isVisible, isUrgent, onClose });
  const durationMs = useReducedMotion() ? REDUCED_ANIMATION_DURATION_MS : ANIMATION_DURATION_MS;

  return (
    <Modal
      isVisible={isPresented}
      onModalWillShow={Keyboard.dismiss}
      onModalHide={dequeueSheet}
      onBackButtonPress={onClose}
      onBackdropPress={onClose}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropColor={COLORS.backdrop}
      backdropOpacity={0.5}
      deviceHeight={frame.height}
      statusBarTranslucent
      navigationBarTranslucent
      useNativeDriver
      style={styles.modal}
    >
      <SafeAreaInsetsContext value={insets}>
        <View style={[styles.background, { minHeight: insets.top + RADII.sheet + SPACING.sm }]}>
          {background}
        </View>
        <BottomPanel onAccessibilityEscape={onClose}>
          {title && (
            <View style={styles.titleRow}>
              <AppText accessibilityRole="header" variant="heading" style={styles.title}>
                {title}
              </AppText>
              {onClose && (
                <IconButton
                  icon="close"
                  label={t("common.close")}
                  variant="neutral"
                  onPress={onClose}
                />
              )}
            </View>
          )}
          {header}
          <PanelScrollView>{children}</PanelScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </BottomPanel>
      </SafeAreaInsetsContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: "flex-end" },
  // Extends behind the sheet's rounded corners.
  background: { flex: 1, marginBottom: -RADII.sheet, pointerEvents: "box-none" },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  title: { flex: 1 },
  footer: { gap: SPACING.sm },
});
