import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";

import useCurrentMinute from "./useCurrentMinute";
import useFormat from "./useFormat";

/** Returns the formatters for an event's period and for how long it still runs. */
export default function useEventLabels() {
  const { t } = useTranslation("events");
  const { formatDate } = useFormat();
  const now = useCurrentMinute();

  function formatPeriod(event) {
    return t("period.range", {
      start: formatDate(event.starts_at, t("period.startPattern")),
      end: formatDate(event.ends_at, t("period.endPattern")),
    });
  }

  function formatStatus(event) {
    if (event.status !== "active") {
      return t(`status.${event.status}`);
    }
    const dayCount = differenceInCalendarDays(event.ends_at, now);
    return dayCount > 0 ? t("status.daysLeft", { count: dayCount }) : t("status.lastDay");
  }

  return { formatPeriod, formatStatus };
}
