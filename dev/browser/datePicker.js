import { isValid } from "date-fns/isValid";
import DateInputSheet from "../../src/components/datePicker/DateInputSheet";
import { useTheme } from "../../src/context/ThemeContext";
import { RADIUS, SPACING } from "../../src/theme/tokens";
import { toDateString, toInstant, toTimeString } from "../../src/utils/calendar/wallClock";

function BrowserDateInput({ label, mode, value, onChange }) {
  const { colors, scheme } = useTheme();
  const parts = { date: toDateString(value), time: toTimeString(value) };

  function handleChange(event) {
    const { date, time } = { ...parts, [mode]: event.target.value };
    const instant = toInstant(date, time);
    if (event.target.value && isValid(instant)) onChange(instant);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={parts[mode]}
      onChange={handleChange}
      style={{
        padding: SPACING.gutter,
        border: `1px solid ${colors.border}`,
        borderRadius: RADIUS.control,
        background: colors.surfaceRaised,
        color: colors.text,
        colorScheme: scheme,
        font: "18px system-ui",
      }}
    />
  );
}

function BrowserDateDialog({ mode, ...sheetProps }) {
  return (
    <DateInputSheet
      {...sheetProps}
      renderInput={(value, onChange) => (
        <BrowserDateInput label={sheetProps.title} mode={mode} value={value} onChange={onChange} />
      )}
    />
  );
}

export const datePicker = { Dialog: BrowserDateDialog };
