/* Makes text inputs in the browser preview behave as they do on a phone. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

input::-webkit-search-cancel-button {
  display: none;
}

/* Tailwind's reset gives an empty input a light grey caret. */
:placeholder-shown {
  color: rgb(var(--color-foreground)) !important;
}
