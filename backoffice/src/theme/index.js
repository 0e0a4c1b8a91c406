import { colorsTuple, createTheme, defaultVariantColorsResolver, rem } from "@mantine/core";
import classes from "./components.module.css";

const COLORS = {
  brand: "#FA6205",
  text: "#1C1C1E",
  "text-muted": "#63636B",
  "text-muted-on-dark": "#A1A1AA",
  "surface-on-dark": "#3A3A3C",
  background: "#F4F4F5",
  border: "#E4E4E7",
  "border-strong": "#8E8E96",
  "neutral-text": "#63636B",
  "neutral-tint": "#F4F4F5",
  "brand-text": "#C2410C",
  "brand-tint": "#FFF0E5",
  "success-text": "#047857",
  "success-tint": "#ECFDF5",
  "warning-text": "#B45309",
  "warning-tint": "#FFFBEB",
  "danger-text": "#B91C1C",
  "danger-tint": "#FEF2F2",
};

const FONT_FAMILY = "Montserrat, sans-serif";

const VARIANT_BACKGROUNDS = { default: "white", light: COLORS.background, subtle: "transparent" };

/** Each palette has one shade, so the tints and hover colours that Mantine derives are set here. */
function resolveVariantColors(input) {
  const defaults = defaultVariantColorsResolver(input);
  const { variant, color } = input;
  if (variant === "filled") {
    return { ...defaults, hover: `color-mix(in srgb, ${defaults.background}, white 12%)` };
  }
  if (!(variant in VARIANT_BACKGROUNDS)) return defaults;
  const tint = COLORS[`${color}-tint`];
  return {
    background: variant === "light" && tint ? tint : VARIANT_BACKGROUNDS[variant],
    hover: tint ? `color-mix(in srgb, ${tint}, black 3%)` : COLORS.border,
    color: COLORS[`${color}-text`] ?? COLORS.text,
    border: "1px solid transparent",
  };
}

export const theme = createTheme({
  black: COLORS.text,
  primaryColor: "primary",
  colors: {
    primary: colorsTuple(COLORS.text),
    brand: colorsTuple(COLORS["brand-text"]),
    success: colorsTuple(COLORS["success-text"]),
    warning: colorsTuple(COLORS["warning-text"]),
    danger: colorsTuple(COLORS["danger-text"]),
  },
  variantColorResolver: resolveVariantColors,
  fontFamily: FONT_FAMILY,
  fontSizes: { xs: rem(12), sm: rem(13), md: rem(14), lg: rem(16), xl: rem(18) },
  fontWeights: { regular: "500", medium: "600", bold: "700" },
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: "800",
    sizes: {
      h1: { fontSize: rem(24), lineHeight: "1.25" },
      h2: { fontSize: rem(18), lineHeight: "1.3" },
      h3: { fontSize: rem(15), lineHeight: "1.4", fontWeight: "700" },
    },
  },
  radius: { xs: rem(4), sm: rem(8), md: rem(14), lg: rem(22), xl: rem(999) },
  defaultRadius: "md",
  cursorType: "pointer",
  respectReducedMotion: true,
  components: {
    ActionIcon: { defaultProps: { radius: "xl", variant: "subtle", size: "lg" } },
    Anchor: { defaultProps: { fw: 600 } },
    Button: { defaultProps: { radius: "xl", size: "md" }, classNames: { root: classes.button } },
    Checkbox: { defaultProps: { radius: "xs" }, classNames: { input: classes.choice } },
    Input: { classNames: { input: classes.input } },
    InputWrapper: { classNames: { label: classes.inputLabel, error: classes.inputError } },
    Menu: { defaultProps: { shadow: "md" }, classNames: { item: classes.menuItem } },
    Modal: {
      defaultProps: { centered: true, radius: "lg", padding: 24 },
      classNames: { content: classes.modal, title: classes.modalTitle },
    },
    NativeSelect: { defaultProps: { size: "md", radius: "xl" } },
    Notification: { classNames: { root: classes.toast, description: classes.toastText } },
    Paper: { defaultProps: { radius: "lg" }, classNames: { root: classes.card } },
    PasswordInput: { defaultProps: { size: "md", radius: "xl" } },
    Radio: { classNames: { radio: classes.choice } },
    Skeleton: { defaultProps: { radius: "md" } },
    Textarea: { defaultProps: { size: "md" } },
    TextInput: { defaultProps: { size: "md", radius: "xl" } },
    Tooltip: { defaultProps: { radius: "sm", events: { hover: true, focus: true, touch: true } } },
  },
});

/** Exposes each colour as --kolikry-NAME, and replaces Mantine's greys that lack contrast. */
export function resolveCssVariables() {
  const entries = Object.entries(COLORS).map(([name, value]) => [`--kolikry-${name}`, value]);
  return {
    variables: Object.fromEntries(entries),
    light: {
      "--mantine-color-anchor": COLORS["brand-text"],
      "--mantine-color-default-border": COLORS.border,
      "--mantine-color-dimmed": COLORS["text-muted"],
      "--mantine-color-disabled": COLORS.border,
      "--mantine-color-disabled-color": COLORS["border-strong"],
      "--mantine-color-error": COLORS["danger-text"],
      "--mantine-color-placeholder": COLORS["text-muted"],
    },
    dark: {},
  };
}
