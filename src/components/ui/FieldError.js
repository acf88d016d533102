import useAnnouncement from "../../hooks/useAnnouncement";
import AppText from "./AppText";

export default function FieldError({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" aria-live="polite" variant="footnote" color="danger" style={style}>
      {message}
    </AppText>
  );
}
