import Bell from "lucide-react-native/icons/bell";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useState } from "react";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import useNotificationPrimer from "../../hooks/useNotificationPrimer";
import { selectNotificationPermission } from "../../store/notificationSlice";
import { getReminderInstant } from "../../utils/calendar/reminders";
import PermissionNotice from "../notification/PermissionNotice";
import ActionMenu from "../ui/ActionMenu";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import TimeRow from "./TimeRow";

const DEFAULT_RULE = { daysBefore: 0, time: "09:00" };
const DAYS_BEFORE_OPTIONS = [0, 1, 3, 7, 14, 30];

/** A reminder that was set in another time zone can fall on the day after its entry. */
function describeDay(daysBefore, t) {
  return t(daysBefore < 0 ? "daysAfter" : "daysBefore", { count: Math.abs(daysBefore) });
}

/** The entry form's optional reminder. */
export default function ReminderFields({ control }) {
  const { t } = useTranslation("calendar", { keyPrefix: "reminder" });
  const permission = useSelector(selectNotificationPermission);
  const openPrimer = useNotificationPrimer();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [date, repeatsYearly] = useWatch({ control, name: ["date", "repeatsYearly"] });
  const { value: rule, onChange: setRule } = useController({ control, name: "reminderRule" }).field;

  const isDenied = permission === "denied";
  const isPast = rule && !repeatsYearly && getReminderInstant(date, rule) < new Date();

  function toggleReminder(isEnabled) {
    setRule(isEnabled ? DEFAULT_RULE : null);
    if (isEnabled && permission === "undetermined") openPrimer();
  }

  return (
    <>
      <RowGroup footer={isPast ? t("isPast") : undefined}>
        <SwitchRow
          icon={Bell}
          title={t("toggle")}
          value={rule !== null}
          disabled={isDenied && rule === null}
          onValueChange={toggleReminder}
        />
        {rule ? (
          <Row
            icon={CalendarClock}
            title={t("day")}
            value={describeDay(rule.daysBefore, t)}
            onPress={() => setIsMenuVisible(true)}
          />
        ) : null}
        {rule ? <TimeRow title={t("time")} value={rule.time} onChange={(time) => setRule({ ...rule, time })} /> : null}
      </RowGroup>
      {rule || isDenied ? <PermissionNotice subject="reminders" /> : null}
      <ActionMenu
        visible={isMenuVisible}
        title={t("toggle")}
        onClose={() => setIsMenuVisible(false)}
        actions={DAYS_BEFORE_OPTIONS.map((daysBefore) => ({
          label: describeDay(daysBefore, t),
          selected: daysBefore === rule?.daysBefore,
          onPress: () => setRule({ ...rule, daysBefore }),
        }))}
      />
    </>
  );
}
