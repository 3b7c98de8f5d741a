/* The Review, Export and API keys pages. */

.section-header {
  align-items: center;
  row-gap: 12px;
}

.card-note {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px 16px;
  color: var(--muted);
}

.totals small {
  color: var(--muted);
  font-size: var(--text-small);
  font-weight: 400;
}

.pending-totals {
  border-bottom: 1px solid var(--border);
}

.row-actions {
  justify-content: end;
}

.row-actions .button {
  min-width: 4rem;
}

.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: 12px;
  padding: 16px;
}

.inline-form .field {
  flex: 1 1 22rem;
}

.review-filters {
  column-gap: 8px;
}

.review-filters .field:has(select) {
  min-width: max-content;
}

.review-filters input {
  padding-inline: 8px 6px;
}

.review-filters select {
  padding-inline: 8px 1.5rem;
  background-position: right 0.375rem center;
}

.review-filters .input::placeholder {
  color: var(--muted);
}

.review-filters .button-row {
  flex-basis: 100%;
}

.review-filters a {
  min-width: var(--control-height);
  font-size: var(--text-small);
  line-height: var(--control-height);
  text-align: center;
}

.selection {
  container-type: inline-size;
}

.selection:not(:has(tbody :checked)) .selection-footer,
.selection:not(:has([data-deactivated]:checked)) .deactivated-warning {
  display: none;
}

.deactivated-warning {
  flex-basis: 100%;
}

.entry-table td {
  padding-block: 12px;
  vertical-align: top;
  overflow-wrap: anywhere;
}

.entry-table tbody tr:has(:checked) {
  background: var(--tint);
}

.entry-table .select-cell {
  width: 3rem;
  padding: 0;
}

.entry-table .select-cell + * {
  padding-left: 0;
}

.select-cell label {
  display: grid;
  place-items: center;
  width: 3rem;
  height: 2.75rem;
  cursor: pointer;
}

.narrative {
  white-space: pre-line;
}

.entry-details span {
  display: inline-block;
}

.entry-details span:not(:last-child)::after {
  content: ' ·';
}

.badges:has(*) {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 6px;
}

/* A wrapping row would reserve the width of both buttons in its table column. */
@media (width < 28rem) {
  .row-actions {
    display: grid;
  }
}

@media (width >= 40rem) {
  .inline-form:not(.selection-footer) .field {
    flex-grow: 0;
  }

  .review-filters .button-row {
    flex-basis: auto;
  }

  .inline-form > .button {
    margin-top: var(--label-offset);
  }
}

/* With the smaller input text, the filters and both actions fit on one line in a 1280px window. */
@media (width >= 40rem) and (pointer: fine) {
  .review-filters .field {
    flex-basis: 7.875rem;
  }
}

@container (width >= 52rem) {
  .date-cell {
    width: 9.5rem;
  }

  .matter-cell {
    width: 25%;
  }
}

/* Each row becomes a block: the checkbox, then the text, then the hours. */
@container (width < 52rem) {
  .entry-table :is(thead, tbody) tr {
    display: grid;
    grid-template-columns: 3rem minmax(0, 1fr) auto;
    height: auto;
  }

  .entry-table thead th:not(.select-cell) {
    position: absolute;
    clip-path: inset(50%);
  }

  .entry-table thead label {
    grid-template-columns: 3rem max-content;
  }

  .entry-table thead label::after {
    content: 'Select all' / '';
  }

  .entry-table td:not(.select-cell) {
    grid-column: 2 / -1;
    padding: 0 16px 10px 0;
  }

  .entry-table td:is(.matter-cell, .numeric) {
    grid-area: 1 / 2;
    padding-top: 12px;
  }

  .entry-table td.numeric {
    grid-column: 3;
  }

  .entry-table .date-cell small {
    display: inline;
    margin-left: 4px;
  }
}
