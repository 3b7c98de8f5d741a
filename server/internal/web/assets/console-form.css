/* A form page: sections with their explanation on the left and their fields on the right. */

.form-section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px 40px;
  padding: 24px 20px;
}

.form-section + .form-section {
  border-top: 1px solid var(--border);
}

.form-section > header p {
  margin-top: 4px;
  color: var(--muted);
  font-size: var(--text-small);
}

.form-footer {
  position: sticky;
  bottom: 0;
  z-index: 2;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  border-radius: 0 0 var(--radius-card) var(--radius-card);
  background: var(--card);
}

.form-footer .align-end {
  margin-left: auto;
}

/* A focused field scrolls clear of the sticky footer. */
html:has(.form-footer) {
  scroll-padding-bottom: 8rem;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
  gap: 16px;
}

.field-row-dense {
  grid-template-columns: repeat(auto-fill, minmax(min(12rem, 100%), 1fr));
}

form:not(:has([value='code']:checked)) .code-type-only {
  display: none;
}

.workspace .field {
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}

.input:disabled {
  opacity: 0.6;
  cursor: not-allowed;
}

.workspace fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field legend {
  margin-bottom: 6px;
  padding: 0;
  color: var(--muted);
  font-size: var(--text-small);
  font-weight: 600;
}

textarea.input {
  padding-block: 9px;
  resize: vertical;
}

select.input {
  padding-right: 2rem;
  background: var(--card) url('chevron.svg') no-repeat right 0.625rem center / 1rem;
  text-overflow: ellipsis;
  appearance: none;
}

.input[readonly] {
  border-color: var(--border);
  background: var(--surface);
}

.input[type='file'] {
  padding: 24px 16px;
  border-style: dashed;
  background: var(--workspace);
  font-size: 0.875rem;
  cursor: pointer;
}

.input::file-selector-button {
  min-height: var(--control-height);
  margin-right: 12px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: var(--radius);
  background: var(--card);
  color: inherit;
  font: inherit;
  font-weight: 600;
}

.action-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 24px;
}

.action-row > div {
  flex: 1 1 16rem;
}

.action-row + .action-row {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

@media (pointer: fine) {
  .workspace .input {
    font-size: 0.875rem;
  }
}

@media (width < 24rem) {
  .form-footer .button {
    flex-grow: 1;
  }
}

@media (width >= 68rem) {
  .form-section {
    grid-template-columns: 15rem minmax(0, 1fr);
  }
}
