import Clock from "lucide-react-native/icons/clock";
import { toInstant, toTimeString } from "../../utils/calendar/wallClock";
import DateTimeButton from "../datePicker/DateTimeButton";
import Row from "../ui/Row";

// The picker needs a date. No time zone changes its clocks on this one, so every time exists on it.
const PICKER_DATE = "2025-01-15";

/** Edits a wall-clock time. */
export default function TimeRow({ title, value, onChange }) {
  return (
    <Row
      icon={Clock}
      title={title}
      trailing={
        <DateTimeButton
          label={title}
          mode="time"
          value={toInstant(PICKER_DATE, value)}
          onChange={(instant) => onChange(toTimeString(instant))}
        />
      }
    />
  );
}
