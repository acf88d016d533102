/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
