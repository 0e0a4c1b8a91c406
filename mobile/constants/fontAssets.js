import { Montserrat_500Medium } from "@expo-google-fonts/montserrat/500Medium";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold";
import { Montserrat_800ExtraBold } from "@expo-google-fonts/montserrat/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { FONT_FAMILIES } from "./theme.js";

export const FONT_ASSETS = {
  [FONT_FAMILIES.medium]: Montserrat_500Medium,
  [FONT_FAMILIES.semiBold]: Montserrat_600SemiBold,
  [FONT_FAMILIES.bold]: Montserrat_700Bold,
  [FONT_FAMILIES.extraBold]: Montserrat_800ExtraBold,
  ...MaterialCommunityIcons.font,
};
