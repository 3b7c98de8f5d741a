/* The console's frame: a navy sidebar around an inset workspace. */

.shell {
  --control-height: 2.5rem;
  /* The height of a field's label, by which a button is offset to align with the input. */
  --label-offset: calc(var(--text-small) * 1.45 + 6px);
  --radius: 8px;
  --radius-card: 12px;
  --shell: light-dark(#0d2450, #0b1a38);
  --shell-active: #26478a;
  --workspace: light-dark(#f5f8fc, var(--background));

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: auto 1fr;
  min-height: 100dvh;
  background: var(--shell);
}

.sidebar {
  color: var(--hero-foreground);
}

.sidebar :focus-visible {
  outline-color: var(--hero-foreground);
  outline-offset: -2px;
}

.skip-link {
  position: absolute;
  z-index: 1;
  margin: 12px;
  color: var(--foreground);
}

.skip-link:not(:focus) {
  clip-path: inset(50%);
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  height: 4rem;
  padding: 0 12px 0 16px;
}

.brand p,
.account p {
  display: grid;
  flex: 1;
  min-width: 0;
  line-height: 1.3;
}

.brand p > *,
.account p > * {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.brand span,
.account span,
.menu nav p {
  color: var(--hero-muted);
  font-size: var(--text-caption);
}

.menu {
  inset: 4rem 0 0;
  width: auto;
  height: auto;
  padding: 0 12px 12px;
  border: 0;
  background: var(--shell);
  color: inherit;
}

.menu nav p {
  padding: 16px 12px 6px;
}

.menu a,
.sidebar button {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: var(--hero-muted);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
  transition: background var(--motion-duration);
}

.menu a:hover,
.sidebar button:hover {
  background: color-mix(in srgb, var(--shell-active) 50%, transparent);
}

.menu a[aria-current] {
  background: var(--shell-active);
  color: var(--hero-foreground);
  font-weight: 600;
}

.account {
  display: grid;
  margin-top: 16px;
  border-top: 1px solid var(--shell-active);
}

.account p {
  padding: 14px 12px 8px;
}

.workspace {
  display: grid;
  grid-template-columns: minmax(0, 90rem);
  align-content: start;
  gap: 16px;
  padding: 20px 16px 32px;
  border-radius: var(--radius-hero) var(--radius-hero) 0 0;
  background: var(--workspace);
  overflow-wrap: break-word;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header > :first-child {
  display: grid;
  flex: 1 1 18rem;
  gap: 4px;
  overflow-wrap: anywhere;
}

.page-header :is(p, div):empty {
  display: none;
}

.breadcrumb {
  margin-bottom: 4px;
}

.breadcrumb a {
  font-size: var(--text-small);
  font-weight: 600;
  text-decoration: none;
}

.breadcrumb a::before {
  content: '‹ ' / '';
}

@media (pointer: coarse), (width < 56rem) {
  .shell {
    --control-height: 2.75rem;
  }
}

@media (width < 56rem) {
  /* Scrolling the page would move the button that closes the menu out of view. */
  html:has(.menu:popover-open) {
    overflow: hidden;
  }

  .sidebar:has(.menu:popover-open) .menu-button {
    background: var(--shell-active);
    color: var(--hero-foreground);
  }
}

@media (width >= 56rem) {
  .shell {
    grid-template-columns: 14.5rem minmax(0, 1fr);
    grid-template-rows: auto;
  }

  .sidebar {
    position: sticky;
    top: 0;
    display: grid;
    grid-template: auto 1fr / minmax(0, 1fr);
    height: 100dvh;
    padding-top: 12px;
  }

  .sidebar .menu-button {
    display: none;
  }

  /* The popover is shown in place, without being opened. */
  .menu {
    position: static;
    display: flex;
    flex-direction: column;
    justify-content: space-between;
    margin: 0;
  }

  /* The popover stays open if the window widens, as when a tablet is turned. */
  .menu:popover-open {
    top: calc(4rem + 12px);
    width: 14.5rem;
  }

  .workspace {
    margin: 8px 8px 8px 0;
    padding: 28px 28px 40px;
    border-radius: var(--radius-hero);
  }
}
