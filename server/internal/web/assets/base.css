/* Elements and controls that every server-rendered page shares. */

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--foreground);
  font:
    var(--text-body) / 1.45 'IBM Plex Sans',
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: 100%;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: var(--text-title);
  font-weight: 600;
  line-height: 1.2;
}

h2 {
  font-size: var(--text-heading);
  font-weight: 600;
}

strong {
  font-weight: 600;
}

a {
  color: var(--link);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

/* A firm identifier wraps as a whole, because a hyphen at the end of a line reads as hyphenation. */
.identifier {
  display: inline-block;
}

.muted {
  color: var(--muted);
}

.small {
  font-size: var(--text-small);
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}

.field {
  display: grid;
  gap: 6px;
}

.field > label {
  color: var(--muted);
  font-size: var(--text-small);
  font-weight: 600;
}

.field-error {
  color: var(--destructive);
  font-size: var(--text-small);
}

.input {
  width: 100%;
  min-height: var(--control-height);
  padding: 0 12px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius);
  background: var(--card);
  color: inherit;
  font: inherit;
  /* iOS Safari zooms the page when a focused input's text is smaller than 16px. */
  font-size: 1rem;
}

.input:focus-visible {
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--destructive);
  outline-color: var(--destructive);
}

.password-input {
  position: relative;
}

.password-input .input {
  padding-right: 4rem;
}

.password-input button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 4rem;
  padding: 0;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: var(--link);
  font: inherit;
  font-size: var(--text-small);
  font-weight: 600;
  cursor: pointer;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0.25em 16px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
  transition: filter var(--motion-duration);
}

.button-primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--primary-foreground);
}

.button:hover {
  filter: brightness(0.95);
}

.button:active,
.password-input button:active {
  filter: brightness(0.85);
}

.text-link {
  display: inline-flex;
  align-items: center;
  min-height: 2.75rem;
  font-weight: 600;
  text-decoration: none;
}

.text-link:hover,
.text-link:active {
  text-decoration: underline;
}

.divider {
  display: flex;
  align-items: center;
  gap: 12px;
}

.divider::before,
.divider::after {
  flex: 1;
  border-top: 1px solid var(--border);
  content: '';
}

.alert {
  display: flex;
  gap: 10px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--destructive-fill);
  color: var(--destructive);
  font-size: var(--text-small);
}

.alert svg {
  flex: none;
  width: 1.45em;
  height: 1.45em;
}

.panel {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  max-width: 26.5rem;
  margin: 0 auto;
  padding: clamp(24px, 8vh, 72px) 16px 24px;
  overflow-wrap: anywhere;
}

.panel header,
.panel footer {
  display: grid;
  justify-items: center;
  gap: 8px;
  text-align: center;
  text-wrap: balance;
}

/* A link's touch target already provides the spacing. */
.panel footer:has(.text-link) {
  margin-block: -12px;
}

.panel header img {
  margin-bottom: 8px;
}

@media (min-width: 40rem) {
  body:has(.panel) {
    background: light-dark(var(--surface), var(--background));
  }

  .panel {
    margin-block: 12vh 32px;
    padding: 40px 32px 32px;
    border: 1px solid var(--border);
    border-radius: var(--radius-hero);
    background: var(--card);
  }
}
