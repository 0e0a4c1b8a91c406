.layout {
  display: grid;
  grid-template-columns: 300px minmax(0, 1fr);
  min-height: 100dvh;
}

.queue {
  position: sticky;
  top: 0;
  height: 100dvh;
  padding: 24px 12px;
  overflow-y: auto;
  border-right: 1px solid var(--kolikry-border);
  background: white;
}

.queueLinks {
  display: flex;
  flex-direction: column;
  gap: 2px;
}

.queueLink {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px;
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.queueLink:hover {
  background: var(--kolikry-background);
}

.queueLink[aria-current] {
  background: var(--kolikry-brand-tint);
}

.verdictBar {
  position: sticky;
  bottom: 0;
  z-index: 1;
  margin-top: auto;
  padding-block: 12px 16px;
  background: var(--kolikry-background);
}

/* Keeps the focused control clear of the verdict bar. */
.layout :is(button, textarea) {
  scroll-margin-bottom: 80px;
}

/* On a tablet the queue is a strip above the application, so that the documents keep their width. */
@media (width < 75em) {
  .layout {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .queue {
    position: static;
    height: auto;
    padding-bottom: 12px;
    border-right: 0;
    border-bottom: 1px solid var(--kolikry-border);
  }

  .queueLinks {
    flex-direction: row;
    overflow-x: auto;
  }

  .queueLink {
    flex: 0 0 270px;
  }
}
