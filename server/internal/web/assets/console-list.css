/* A list page: a totals strip, a filter line and a ruled table. */

.totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(8.5rem, 1fr));
  margin: 0;
  overflow: hidden;
}

.totals > div {
  padding: 14px 16px;
  box-shadow:
    1px 0 var(--border),
    0 1px var(--border);
}

.totals dt {
  color: var(--muted);
  font-size: var(--text-small);
}

.totals dd {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.25em;
  margin: 0;
  font-size: 1.375rem;
  font-weight: 600;
}

.text-warning {
  color: var(--warning);
}

.text-destructive {
  color: var(--destructive);
}

.filter-line {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
  padding: 12px 16px;
  border-bottom: 1px solid var(--border);
}

.filter-line .field {
  flex: 1 1 8.75rem;
}

.filter-line:has(.field-error) {
  align-items: start;
}

/* The margin is on the control before the search field, so that a wrapped field aligns left. */
.filter-line:has(.search-field) > :is(.segments, .button) {
  margin-right: auto;
}

.search-field {
  position: relative;
  flex: 0 1 20rem;
}

.search-field .input {
  padding-left: var(--control-height);
  text-overflow: ellipsis;
}

.search-field .input::placeholder {
  color: var(--muted);
}

.search-field button {
  position: absolute;
  inset: 0 auto 0 0;
  display: grid;
  place-items: center;
  width: var(--control-height);
  border: 0;
  background: none;
  color: var(--muted);
  cursor: pointer;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

.table th,
.table td {
  padding: 8px 16px;
  text-align: left;
}

.table thead th {
  color: var(--muted);
  font-size: var(--text-caption);
  font-weight: 600;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  height: 46px;
  border-top: 1px solid var(--border);
}

.table small {
  display: block;
  color: var(--muted);
  font-size: var(--text-small);
}

.table .numeric {
  text-align: right;
  white-space: nowrap;
}

.table .compact {
  width: 1px;
  white-space: nowrap;
}

.table .wrap {
  overflow-wrap: anywhere;
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}

/* The link's hit area is its whole row. */
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.table tr:has(.row-link):is(:hover, :active) {
  background: var(--workspace);
}

.bar {
  display: block;
  width: 100%;
  height: 8px;
  border: 0;
  background: none;
  appearance: none;
}

.bar::-webkit-progress-bar {
  background: none;
}

.bar::-webkit-progress-value {
  border-radius: 4px;
  background: var(--primary);
}

.bar::-moz-progress-bar {
  border-radius: 4px;
  background: var(--primary);
}

.pager {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  border-top: 1px solid var(--border);
}

.pager p {
  flex: 1;
  color: var(--muted);
  font-size: var(--text-small);
}

@media (width >= 40rem) {
  .filter-line:has(.field-error) > :not(.field) {
    margin-top: var(--label-offset);
  }

  .filter-line-compact .field {
    flex: 0 1 10.5rem;
  }

  .workspace .narrow-only {
    display: none;
  }
}

@media (width < 40rem) {
  .totals:has(> :nth-child(3):last-child) {
    grid-template-columns: repeat(3, auto);
  }

  .workspace .wide-only {
    display: none;
  }

  .filter-line .segments,
  .filter-line-compact > .button:last-child,
  .search-field {
    flex: 1 1 100%;
  }

  .table tr > :not(.wide-only) ~ * {
    padding-left: 0;
  }
}
