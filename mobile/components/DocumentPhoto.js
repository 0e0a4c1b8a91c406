import { Image, StyleSheet, View } from "react-native";
import { DOCUMENT_ICONS } from "../constants/icons.js";
import { COLORS, RADII } from "../constants/theme.js";
import { Icon } from "./Icon.js";

/** A document's photo. The icon of its `kind` shows until the photo loads, and without network. */
export function DocumentPhoto({ kind, source, resizeMode = "cover", style }) {
  return (
    <View style={[styles.frame, style]}>
      <Icon name={DOCUMENT_ICONS[kind]} size={28} color={COLORS.placeholder} />
      {source && (
        <Image
          source={source}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADII.tile,
    backgroundColor: COLORS.background,
  },
});
