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

/* A covered screen keeps its layout, as on a phone. Under the navigator's `display: none`,
   FlashList measures each row as 0 px high, mounts thousands of rows and loses its position. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
