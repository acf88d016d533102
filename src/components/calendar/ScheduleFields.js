import CalendarDays from "lucide-react-native/icons/calendar-days";
import Repeat from "lucide-react-native/icons/repeat";
import Sun from "lucide-react-native/icons/sun";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { toDateString, toInstant } from "../../utils/calendar/wallClock";
import DateTimeButton from "../datePicker/DateTimeButton";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import TimeRow from "./TimeRow";

const DEFAULT_TIME = "19:00";

/** The entry form's date, optional time and yearly repetition. */
export default function ScheduleFields({ control }) {
  const { t } = useTranslation("calendar", { keyPrefix: "editor" });
  const { field: date } = useController({ control, name: "date" });
  const { field: time } = useController({ control, name: "time" });
  const { field: repeatsYearly } = useController({ control, name: "repeatsYearly" });

  return (
    <RowGroup>
      <Row
        icon={CalendarDays}
        title={t("date")}
        trailing={
          <DateTimeButton
            label={t("date")}
            mode="date"
            value={toInstant(date.value)}
            onChange={(instant) => date.onChange(toDateString(instant))}
          />
        }
      />
      <SwitchRow
        icon={Sun}
        title={t("allDay")}
        value={time.value === null}
        onValueChange={(isAllDay) => time.onChange(isAllDay ? null : DEFAULT_TIME)}
      />
      {time.value === null ? null : <TimeRow title={t("time")} value={time.value} onChange={time.onChange} />}
      <SwitchRow
        icon={Repeat}
        title={t("repeatsYearly")}
        value={repeatsYearly.value}
        onValueChange={repeatsYearly.onChange}
      />
    </RowGroup>
  );
}
