body {
  background: var(--kolikry-background);
  font-weight: 500;
  overflow-wrap: break-word;
}
