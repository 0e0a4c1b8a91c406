import { formatGnf, MIN_WITHDRAWAL_GNF } from "@kolikry/domain";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ListRow } from "../../../components/ListRow.js";
import { COLORS, RADII, SPACING } from "../../../constants/theme.js";

const BENEFIT_ICONS = { hours: "power", earning: "cash", withdrawal: "cellphone-arrow-down" };

export function Benefits() {
  const { t } = useTranslation();

  return (
    <View style={styles.panel}>
      {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
        <ListRow
          key={benefit}
          icon={icon}
          tone="brand"
          title={t(`signIn.welcome.${benefit}.title`, { minimum: formatGnf(MIN_WITHDRAWAL_GNF) })}
          subtitle={t(`signIn.welcome.${benefit}.detail`)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xs,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: COLORS.surface,
  },
  row: { paddingLeft: SPACING.panel, paddingRight: SPACING.xs, paddingVertical: SPACING.sm },
});
