/* Makes text inputs behave as on a phone: no focus ring, and a height that follows the text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
}
