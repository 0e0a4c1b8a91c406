.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 24px;
  width: 232px;
  height: 100dvh;
  padding: 26px 14px 14px;
  overflow-y: auto;
  background: var(--kolikry-text);
  color: white;
}

.sidebar :focus-visible {
  outline: 2px solid white;
  outline-offset: -2px;
}

.logo {
  padding-inline: 10px;
}

.links {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
}

.link,
.account {
  position: relative;
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 46px;
  padding: 8px 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--kolikry-text-muted-on-dark);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  color: white;
}

/* NavLink adds "pending" while the script of its page downloads. */
.link:global(.pending),
.link[aria-current="page"],
.account:hover {
  background: var(--kolikry-surface-on-dark);
  color: white;
}

.count {
  min-width: 28px;
  margin-left: auto;
  padding: 3px 8px;
  border-radius: var(--mantine-radius-xl);
  background: var(--kolikry-brand-tint);
  color: var(--kolikry-brand-text);
  font-size: var(--mantine-font-size-xs);
  font-weight: 700;
  text-align: center;
}

/* On a tablet, the sidebar collapses to a rail with the labels under the icons. */
@media (width < 75em) {
  .sidebar {
    width: 94px;
    padding-inline: 5px;
  }

  .wideOnly {
    display: none;
  }

  .logo,
  .account {
    align-self: center;
  }

  .link {
    flex-direction: column;
    gap: 4px;
    padding: 10px 0;
    font-size: 11px;
    line-height: 1.2;
    text-align: center;
  }

  .count {
    position: absolute;
    top: 4px;
    left: 58%;
    min-width: 18px;
    padding: 2px 5px;
    font-size: 11px;
  }
}
