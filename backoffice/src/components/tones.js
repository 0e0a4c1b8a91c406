/** Returns the style props of `tone`: "neutral", "brand", "success", "warning" or "danger". */
export function getToneProps(tone) {
  return { c: `var(--kolikry-${tone}-text)`, bg: `var(--kolikry-${tone}-tint)` };
}
