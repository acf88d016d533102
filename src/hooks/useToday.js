import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { toDateString } from "../utils/calendar/wallClock";

const CHECK_INTERVAL_MS = 60_000;

/** Returns the device's date, and follows it past midnight and into another time zone. */
export default function useToday() {
  const [today, setToday] = useState(() => toDateString(new Date()));

  useEffect(() => {
    const updateToday = () => setToday(toDateString(new Date()));
    const timer = setInterval(updateToday, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return today;
}
