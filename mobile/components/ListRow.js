import { StyleSheet, View } from "react-native";
import { COLORS, SIZES, SPACING } from "../constants/theme.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { Touchable } from "./Touchable.js";

export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  maxTitleLineCount,
  subtitle,
  trailing,
  hasChevron = false,
  style,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container accessible style={[styles.row, style]} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={maxTitleLineCount}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="secondary" color={COLORS.textMuted}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && (
        <Icon name="chevron-right" color={COLORS.placeholder} style={styles.chevron} />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.row,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: SPACING.xxs },
  trailing: { alignItems: "flex-end", gap: SPACING.xxs },
  chevron: { marginLeft: -SPACING.sm },
});
