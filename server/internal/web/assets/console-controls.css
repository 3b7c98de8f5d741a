/* Surfaces and small controls of the console. */

.icon {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
}

.card {
  border: 1px solid var(--border);
  border-radius: var(--radius-card);
  background: var(--card);
}

.card-body {
  padding: 16px;
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 4px 16px;
  padding: 14px 16px;
  border-bottom: 1px solid var(--border);
}

.card h2 {
  font-size: 1rem;
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.workspace .button {
  padding-inline: 1em;
  font-size: 0.875rem;
  white-space: nowrap;
}

.button-destructive {
  color: var(--destructive);
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

/* Extends the touch target of a small link without moving its text. */
.breadcrumb a,
.card-header > a,
.chart-legend a {
  position: relative;
  display: inline-block;
  min-width: 2.75rem;
  margin-block: -1em;
  padding-block: 1em;
}

.notice,
.workspace .alert {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: var(--radius-card);
  font-size: var(--text-body);
  overflow-wrap: anywhere;
}

.workspace .alert svg {
  width: 1.125rem;
}

.notice {
  background: var(--tint);
  color: var(--link);
}

.notice ul {
  display: grid;
  gap: 4px;
  margin: 4px 0 0;
  padding: 0;
  list-style: none;
}

.notice .icon {
  margin-top: 0.125rem;
}

.badge {
  display: inline-block;
  padding: 1px 7px;
  border: 1px solid color-mix(in srgb, currentColor 22%, transparent);
  border-radius: 999px;
  background: var(--surface);
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 600;
  white-space: nowrap;
}

.badge-info {
  background: var(--tint);
  color: var(--link);
}

.badge-success,
.notice-success {
  background: var(--success-fill);
  color: var(--success);
}

.badge-warning,
.notice-warning {
  background: var(--warning-fill);
  color: var(--warning);
}

.secret {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 8px 8px 8px 14px;
  border-radius: var(--radius);
  background: var(--surface);
  font-size: var(--text-small);
  overflow-wrap: anywhere;
}

.secret code {
  user-select: all;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 56px 20px;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

.empty-state > .icon {
  width: 52px;
  height: 52px;
  margin-bottom: 8px;
  padding: 14px;
  border-radius: 16px;
  background: var(--tint);
  color: var(--link);
}

.empty-state > p {
  max-width: 30rem;
  margin-bottom: 10px;
  color: var(--muted);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 clamp(12px, 3.25vw, 1.5rem);
  box-shadow: inset 0 -1px var(--border);
}

.tabs a,
.segments a {
  display: flex;
  align-items: center;
  justify-content: center;
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}

.tabs a:hover,
.segments a:hover {
  color: var(--foreground);
}

.tabs a {
  min-width: 2.75rem;
  min-height: 2.75rem;
}

.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--primary);
  color: var(--link);
}

.segments {
  display: flex;
  min-height: var(--control-height);
  border-radius: var(--radius);
  background: var(--surface);
}

.segments a {
  flex: auto;
  padding: 0 min(1em, 4vw);
  border-radius: var(--radius);
}

.segments a[aria-current] {
  background: var(--tint);
  box-shadow: inset 0 0 0 1px var(--primary);
  color: var(--link);
}

/* Labels wrap, so that five tabs stay on one row. */
@media (20rem <= width < 26.5rem) {
  .tabs {
    flex-wrap: nowrap;
    column-gap: 8px;
  }

  .tabs a {
    flex: 1 1 min-content;
    line-height: 1.15;
    text-align: center;
    white-space: normal;
  }
}

/* A phone is narrower than 20rem when its text is enlarged. */
@media (width < 20rem) {
  .workspace .button {
    white-space: normal;
  }
}
