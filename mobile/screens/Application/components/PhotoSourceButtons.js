import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button.js";
import { SPACING } from "../../../constants/theme.js";

const SOURCE_ICONS = { camera: "camera", gallery: "image" };

export function PhotoSourceButtons({ title, variant, onPick }) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => {
        const label = t(`documents.sources.${source}`);
        return (
          <Button
            key={source}
            label={label}
            accessibilityLabel={t("documents.slotAction", { title, action: label })}
            icon={icon}
            variant={variant}
            isCompact
            onPress={() => onPick(source)}
            style={styles.button}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
