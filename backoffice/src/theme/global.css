body {
  background: var(--kolikry-background);
  font-weight: 500;
  overflow-wrap: break-word;
}

/* Mantine's own setting leaves skeletons, loaders and colour transitions animated. */
@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none;
    transition: none;
  }
}
