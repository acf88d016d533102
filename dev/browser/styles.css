/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* The field around an input shows its focus, as on a phone. */
input,
textarea {
  outline: none;
}
