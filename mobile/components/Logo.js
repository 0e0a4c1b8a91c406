import Svg, { Path } from "react-native-svg";
import { COLORS } from "../constants/theme.js";

// A circle with a square bottom-left corner, with the letter "k" cut out.
const LOGO_PATH =
  "M50 0A50 50 0 0 1 50 100H12A12 12 0 0 1 0 88V50A50 50 0 0 1 50 0ZM30 24H43V50.5L56 37.5H71.5L56 53.5L72.5 74.5H57L46.7 61.6L43 65.4V74.5H30Z";

export function Logo({ size, color = COLORS.textOnDark, style }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={style}>
      <Path d={LOGO_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
