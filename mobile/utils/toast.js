import { AccessibilityInfo } from "react-native";
import Toast from "react-native-toast-message";

/** Shows `message` briefly at the top of the screen and announces it to a screen reader. */
export function showToast(message, tone = "success") {
  Toast.show({ text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}
