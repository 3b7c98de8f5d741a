// Enhancements only: every console page also works with scripts disabled.

document.addEventListener('submit', (event) => {
  const question = event.submitter?.dataset.confirm
  if (question && !window.confirm(question)) event.preventDefault()
})

for (const button of document.querySelectorAll('[data-copy]')) {
  button.hidden = !navigator.clipboard
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy)
    button.textContent = 'Copied'
  })
}

// The size is checked here too, so that an oversized file is refused before it is sent.
for (const input of document.querySelectorAll('[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes)
    input.setCustomValidity(isTooLarge ? input.dataset.sizeError : '')
    input.reportValidity()
  })
}

document.querySelector('[aria-invalid="true"]')?.focus()

for (const form of document.querySelectorAll('[data-submit-on-change]')) {
  form.addEventListener('change', () => form.requestSubmit())
}

for (const list of document.querySelectorAll('datalist[data-intl-values]')) {
  list.append(...Intl.supportedValuesOf(list.dataset.intlValues).map((value) => new Option(value)))
  document.getElementById(list.dataset.intlValues).setAttribute('list', list.id)
}
