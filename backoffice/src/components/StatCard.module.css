.link {
  color: inherit;
}

.link:hover {
  box-shadow: var(--mantine-shadow-sm);
}
