// The button is rendered hidden, so that the form also works with scripts disabled.
for (const button of document.querySelectorAll('.password-input button')) {
  const input = button.parentElement.querySelector('input')
  const label = button.querySelector('[data-toggle-label]')
  button.hidden = false
  button.addEventListener('click', () => {
    const wasMasked = input.type === 'password'
    input.type = wasMasked ? 'text' : 'password'
    label.textContent = wasMasked ? 'Hide' : 'Show'
    input.focus()
  })
}
