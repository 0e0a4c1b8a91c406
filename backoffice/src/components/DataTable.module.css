.viewport {
  position: relative;
  overflow-x: auto;
}

.table th {
  height: 42px;
  color: var(--kolikry-text-muted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  white-space: nowrap;
}

.table td {
  height: 52px;
}

.table tr:has(.rowLink) {
  position: relative;
}

.table tr:has(.rowLink):hover {
  background: color-mix(in srgb, var(--kolikry-background), white 40%);
}

.rowLink {
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}

/* Stretches the link over its row, under the row's other controls. */
.rowLink::after {
  content: "";
  position: absolute;
  inset: 0;
}

.table td :is(a, button):not(.rowLink) {
  position: relative;
  z-index: 1;
}
