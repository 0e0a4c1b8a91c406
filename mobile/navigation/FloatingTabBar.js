import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "../components/AppText.js";
import { Icon } from "../components/Icon.js";
import { Touchable } from "../components/Touchable.js";
import { ROUTES } from "../constants/routes.js";
import { COLORS, SHADOWS, SIZES, SPACING } from "../constants/theme.js";

const TABS = {
  [ROUTES.home]: { labelKey: "common.tabs.home", icon: "home" },
  [ROUTES.history]: { labelKey: "common.tabs.history", icon: "clock" },
  [ROUTES.wallet]: { labelKey: "common.tabs.wallet", icon: "wallet" },
  [ROUTES.profile]: { labelKey: "common.tabs.profile", icon: "account-circle" },
};
// The largest scale at which the four labels fit on a 320 dp screen.
const MAX_LABEL_SCALE = 1.2;

function TabButton({ labelKey, icon, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? COLORS.textOnDark : COLORS.textMutedOnDark;

  return (
    <Touchable
      accessibilityRole="tab"
      accessibilityLabel={t(labelKey)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {t(labelKey)}
      </AppText>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets }) {
  function selectTab(route) {
    navigation.emit({ type: "tabPress", target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      accessibilityRole="tablist"
      style={[styles.bar, { bottom: insets.bottom + SPACING.tabBar }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          {...TABS[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: SPACING.screen,
    right: SPACING.screen,
    height: SIZES.tabBar,
    flexDirection: "row",
    padding: SPACING.sm,
    borderRadius: SIZES.tabBar / 2,
    backgroundColor: COLORS.tabBar,
    ...SHADOWS.floating,
  },
  tab: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xxs,
    borderRadius: SIZES.tabBar / 2 - SPACING.sm,
  },
  selectedTab: { backgroundColor: COLORS.surfaceOnDark },
});
