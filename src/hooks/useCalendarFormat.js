import { useTranslation } from "react-i18next";
import useFormat from "./useFormat";
import { toInstant } from "../utils/calendar/wallClock";

/** Returns a function that formats a wall-clock date with one of the language's `calendar:patterns`. */
export default function useCalendarFormat() {
  const { t } = useTranslation("calendar");
  const { formatDate } = useFormat();
  return (date, patternName) => formatDate(toInstant(date), t(`patterns.${patternName}`));
}
