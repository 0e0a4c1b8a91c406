.preview {
  position: relative;
  display: flex;
  width: 100%;
  max-height: 30dvh;
  aspect-ratio: 4 / 3;
  overflow: hidden;
  border-radius: var(--mantine-radius-md);
  background: var(--kolikry-background);
}

.preview img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: contain;
  cursor: zoom-in;
}

.zoomIcon {
  position: absolute;
  right: 8px;
  bottom: 8px;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: white;
  box-shadow: var(--mantine-shadow-xs);
}
