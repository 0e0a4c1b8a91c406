import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SIZES, SPACING } from "../constants/theme.js";

/**
 * Returns the height at the bottom of the screen that content must clear: the bottom inset, plus
 * the floating tab bar and its margins on a tab screen.
 */
export function useTabBarClearance() {
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;

  return insets.bottom + (isTabScreen ? SIZES.tabBar + 2 * SPACING.tabBar : 0);
}
