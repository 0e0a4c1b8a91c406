/** Draws a decorative icon from a `path` of @mdi/js, in the current text colour. */
export function Icon({ path, size = 20 }) {
  return (
    <svg viewBox="0 0 24 24" width={size} height={size} aria-hidden style={{ flexShrink: 0 }}>
      <path d={path} fill="currentColor" />
    </svg>
  );
}
