import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ScreenStatusBar } from "../../components/ScreenStatusBar.js";
import { SIZES, SPACING } from "../../constants/theme.js";
import { useTabBarClearance } from "../../hooks/useTabBarClearance.js";
import { HomeMap } from "./components/HomeMap.js";
import { ShiftCard } from "./components/ShiftCard.js";
import { TodayPill } from "./components/TodayPill.js";
import { useShift } from "./hooks/useShift.js";

export function HomeScreen() {
  const insets = useSafeAreaInsets();
  const paddingBottom = useTabBarClearance();
  const isFocused = useIsFocused();
  const shift = useShift();
  const [cardHeight, setCardHeight] = useState(0);
  const paddingTop = insets.top + SPACING.md;

  return (
    <View style={styles.screen}>
      <ScreenStatusBar style="dark" />
      {/* A hidden map would keep its memory and its GPS watch. */}
      {isFocused && (
        <HomeMap
          padding={{ top: paddingTop + SIZES.control, bottom: paddingBottom + cardHeight }}
          isWaiting={shift.status === "online"}
        />
      )}
      <View style={[styles.overlay, { paddingTop, paddingBottom }]}>
        <TodayPill />
        <ShiftCard
          shift={shift}
          onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: {
    flex: 1,
    justifyContent: "space-between",
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    pointerEvents: "box-none",
  },
});
