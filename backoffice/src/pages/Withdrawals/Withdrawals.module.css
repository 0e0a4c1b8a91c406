.list {
  max-height: 210px;
  margin: 0;
  padding: 0 16px;
  overflow-y: auto;
  border: 1px solid var(--kolikry-border);
  border-radius: var(--mantine-radius-md);
  list-style: none;
}

.list li {
  padding-block: 10px;
}

.list li + li {
  border-top: 1px solid var(--kolikry-border);
}

/* The batch actions stay in reach while a long page scrolls. */
.header {
  position: sticky;
  top: 0;
  z-index: 3;
  margin-block: -12px;
  padding-block: 12px;
  background: var(--kolikry-background);
}

.rowCheckbox {
  scroll-margin-top: 140px;
}

/* On a tablet the actions have their own line. Wrapping on a selection would shift the rows. */
@media (width < 62em) {
  .header > * {
    flex-direction: column;
    align-items: start;
  }
}
