import AppText from "./AppText";

export default function FieldError({ message, style }) {
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="footnote" color="danger" style={style}>
      {message}
    </AppText>
  );
}
