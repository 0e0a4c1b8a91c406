import Svg, { Path } from "react-native-svg";
import { COLORS } from "../constants/theme.js";

// A circle with a square bottom-left corner, with the letter "k" cut out.
const LOGO_PATH =
  "M50 0A50 50 0 0 1 50 100H12A12 12 0 0 1 0 88V50A50 50 0 0 1 50 0ZM47.80 59.88L40.39 67.43L40.73 51.99L55.76 37.37L71.06 37.37L54.40 54.58L47.80 59.88M42.57 74.23L29.65 74.23L29.65 23.77L42.57 23.77L42.57 74.23M72.35 74.23L56.71 74.23L45.42 60.08L53.45 50.16";

export function Logo({ size, color = COLORS.textOnDark, style }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" style={style}>
      <Path d={LOGO_PATH} fill={color} fillRule="evenodd" />
    </Svg>
  );
}
