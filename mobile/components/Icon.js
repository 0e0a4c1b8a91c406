import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { COLORS } from "../constants/theme.js";

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 22, color = COLORS.text, style }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={color} style={style} />;
}
