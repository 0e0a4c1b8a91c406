.layout {
  display: flex;
  min-height: 100dvh;
}

.content {
  flex: 1;
  min-width: 0;
  outline: none;
}

.skipLink {
  position: fixed;
  top: 12px;
  left: 12px;
  z-index: var(--mantine-z-index-max);
  padding: 12px 20px;
  border-radius: var(--mantine-radius-xl);
  background: white;
  color: var(--kolikry-text);
  font-weight: 700;
}

.skipLink:not(:focus) {
  translate: 0 -200%;
}

.staleNotice {
  position: fixed;
  top: 12px;
  left: 50%;
  z-index: var(--mantine-z-index-app);
  translate: -50%;
  box-shadow: var(--mantine-shadow-md);
  pointer-events: none;
}
