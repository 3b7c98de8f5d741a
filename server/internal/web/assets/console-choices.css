/* Checkboxes and radio buttons: alone, in lists and in tables. */

.choice {
  display: flex;
  gap: 10px;
  font-size: 0.875rem;
  overflow-wrap: anywhere;
  cursor: pointer;
}

/* The padding makes a one-line choice a 44px touch target. */
.stack > .choice {
  margin-block: -8px;
  padding-block: 12px;
}

.workspace :is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin: 0.0625rem 0 0;
  accent-color: var(--primary);
}

.choice + .field-error {
  margin: -14px 0 0 calc(1.125rem + 10px);
}

.choice small {
  display: block;
  color: var(--muted);
  font-size: var(--text-small);
}

.choice-list,
.scroll-box {
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.choice-list:not(:has(.choice)) {
  display: none;
}

.choice-list .choice {
  padding: 12px;
}

.choice-list .choice + .choice {
  border-top: 1px solid var(--border);
}

.choice-list .choice:has(:checked) {
  background: var(--tint);
}

.inline-choices .choice-list {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  border: 0;
}

.weekday-choices .choice-list {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5.25rem, 1fr));
}

.inline-choices .choice-list .choice {
  border: 1px solid var(--border);
  border-radius: var(--radius);
}

.scroll-box {
  position: relative;
  /* The header and 7.5 rows: the partial row shows that the table scrolls. */
  max-height: calc(2rem + 7.5 * (var(--control-height) + 17px));
}

.scroll-box.unbounded {
  max-height: none;
}

/* Wrapped rows differ in height, so no height is sure to show a partial row. */
@media (width < 26.5rem) {
  .scroll-box {
    max-height: none;
  }
}

.cell-choice {
  display: grid;
  place-items: center;
  min-height: var(--control-height);
  cursor: pointer;
}

.scroll-box thead th {
  position: sticky;
  top: 0;
  z-index: 1;
  background: var(--surface);
}

.scroll-box .field-error {
  margin-top: 6px;
}

.scroll-box .input {
  min-width: 5rem;
  max-width: 8rem;
}

@media (width < 24rem) {
  .scroll-box .table :is(th, td) {
    padding-right: 8px;
  }

  .scroll-box .table tr > :first-child {
    padding-left: 8px;
  }

  .scroll-box .input {
    min-width: 4rem;
  }
}
