import { COLORS, RADII, SHADOWS } from "@kolikry/mobile/constants/theme.js";

/** Loads this page again in a phone-sized iframe, because sheets and toasts fill their window. */
export function PhoneFrame() {
  return <iframe title="Kolikry" src={window.location.href} style={frameStyle} />;
}

const frameStyle = {
  width: 360,
  height: "min(780px, 100vh - 48px)",
  margin: "auto",
  border: `10px solid ${COLORS.backdrop}`,
  borderRadius: RADII.header,
  ...SHADOWS.floating,
};
