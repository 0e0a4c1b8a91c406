export const COLORS = {
  brand: "#FA6205",
  brandText: "#C2410C",
  brandTint: "#FFF0E5",
  brandSoft: "#FFDCC4",
  brandShade: "#F05802",
  text: "#1C1C1E",
  textMuted: "#63636B",
  textOnDark: "#FFFFFF",
  textMutedOnDark: "#A1A1AA",
  placeholder: "#75757E",
  background: "#F4F4F5",
  surface: "#FFFFFF",
  surfaceOnDark: "#343437",
  surfaceOnBrand: "#C2410C",
  border: "#E4E4E7",
  borderStrong: "#C9C9CF",
  header: "#1C1C1E",
  tabBar: "#131315",
  disabled: "#E4E4E7",
  success: "#10B981",
  successText: "#047857",
  successTint: "#ECFDF5",
  warning: "#FBBF24",
  warningText: "#B45309",
  warningTint: "#FFFBEB",
  dangerText: "#B91C1C",
  dangerTint: "#FEF2F2",
  backdrop: "#000000",
  transparent: "transparent",
};

export const OPERATOR_COLORS = { orange: "#FF7900", mtn: "#FFCB05", wave: "#1DC8FF" };

export const TONES = {
  neutral: { color: COLORS.text, backgroundColor: COLORS.background, borderColor: COLORS.border },
  brand: {
    color: COLORS.brandText,
    backgroundColor: COLORS.brandTint,
    borderColor: COLORS.brandSoft,
  },
  success: {
    color: COLORS.successText,
    backgroundColor: COLORS.successTint,
    borderColor: "#BBF0D9",
  },
  warning: {
    color: COLORS.warningText,
    backgroundColor: COLORS.warningTint,
    borderColor: "#FCE7A8",
  },
  danger: { color: COLORS.dangerText, backgroundColor: COLORS.dangerTint, borderColor: "#FCD4D4" },
};

export const FONT_FAMILIES = {
  medium: "Montserrat_500Medium",
  semiBold: "Montserrat_600SemiBold",
  bold: "Montserrat_700Bold",
  extraBold: "Montserrat_800ExtraBold",
};

const { medium, semiBold, bold, extraBold } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  amount: { fontFamily: extraBold, fontSize: 38, lineHeight: 46 },
  display: { fontFamily: extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  subtitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 19, lineHeight: 24 },
  heading: { fontFamily: extraBold, fontSize: 18, lineHeight: 24 },
  input: { fontFamily: medium, fontSize: 16 },
  inputBold: { fontFamily: bold, fontSize: 16 },
  body: { fontFamily: medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  bodyBold: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: medium, fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontFamily: bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  // Units are nested in an amount and inherit its line height.
  unit: { fontFamily: bold, fontSize: 12 },
  unitLarge: { fontFamily: bold, fontSize: 18 },
};

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  tabBar: 10,
  row: 14,
  screen: 16,
  panel: 20,
};

export const RADII = { tile: 14, option: 18, card: 22, sheet: 30, header: 32 };

export const SIZES = { control: 58, touchTarget: 48, tabBar: 70 };

// `boxShadow` follows rounded corners on Android, where `elevation` can draw a rectangle.
export const SHADOWS = {
  floating: { boxShadow: "0 6px 18px rgba(0, 0, 0, 0.18)" },
  sheet: { boxShadow: "0 -4px 20px rgba(0, 0, 0, 0.12)" },
  brand: { boxShadow: "0 6px 14px rgba(250, 98, 5, 0.3)" },
};
