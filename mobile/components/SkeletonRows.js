import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../constants/theme.js";
import { RowGroup } from "./RowGroup.js";
import { Skeleton } from "./Skeleton.js";

export function SkeletonRows({ rowCount = 4 }) {
  const { t } = useTranslation();

  return (
    <RowGroup accessible accessibilityLabel={t("common.loading")} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={40} height={40} radius={RADII.tile} />
          <View style={styles.text}>
            <Skeleton width="80%" />
            <Skeleton width="50%" height={10} />
          </View>
          <Skeleton width={56} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md, padding: SPACING.row },
  text: { flex: 1, gap: SPACING.sm },
});
