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
