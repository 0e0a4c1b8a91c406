.viewport {
  height: calc(100dvh - 260px);
  min-height: 240px;
  overflow: auto;
  border-radius: var(--mantine-radius-md);
  background: var(--kolikry-text);
}

/* Zoom changes the layout size, not a transform, so that every edge can be scrolled into view. */
.canvas {
  position: relative;
  width: calc(100% * var(--scale));
  height: calc(100% * var(--scale));
  overflow: hidden;
  container-type: size;
}

.canvas img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
}

.canvas img[data-sideways="true"] {
  width: 100cqh;
  height: 100cqw;
}
