/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* The field around an input shows its focus, as on a phone. */
input,
textarea {
  outline: none;
}

/* A screen below the top one keeps its layout, as on a phone. Without a layout, its list loses the scroll position. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
