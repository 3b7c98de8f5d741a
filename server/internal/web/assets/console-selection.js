// Adds Select all and a count to the Review form, which also works without them.

for (const form of document.querySelectorAll('.selection')) {
  const selectAll = form.querySelector('[data-select-all]')
  const submitButton = form.querySelector('[data-selection-submit]')
  const checkboxes = [...form.querySelectorAll('tbody [type="checkbox"]')]

  const updateSummary = () => {
    const selectedCount = checkboxes.filter((checkbox) => checkbox.checked).length
    selectAll.checked = selectedCount === checkboxes.length
    selectAll.indeterminate = selectedCount > 0 && !selectAll.checked
    submitButton.textContent = `Reject ${selectedCount} ${selectedCount === 1 ? 'entry' : 'entries'}`
  }

  selectAll.parentElement.hidden = false
  selectAll.addEventListener('change', () => {
    for (const checkbox of checkboxes) checkbox.checked = selectAll.checked
  })
  form.addEventListener('change', updateSummary)
  // By this event, the browser has restored the checkboxes of a page reached with Back.
  window.addEventListener('pageshow', updateSummary)
}
