import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { selectCalendar, selectSendableEntries } from "../store/calendar/calendarSlice";
import { syncCalendar } from "../store/calendar/calendarThunks";
import { selectIsOnlineInForeground } from "../store/deviceSlice";
import useOnResume from "./useOnResume";

const RETRY_DELAY_MS = 30_000;

function selectNeedsRetry(state) {
  const isIdle = selectIsOnlineInForeground(state) && !selectCalendar(state).isSyncing;
  return isIdle && selectSendableEntries(state).length > 0;
}

/** Syncs the calendar on launch, reconnect and foreground, and again while a sync leaves entries unsent. */
export default function useCalendarSync() {
  const dispatch = useDispatch();
  const needsRetry = useSelector(selectNeedsRetry);

  useOnResume(() => dispatch(syncCalendar()));

  useEffect(() => {
    if (!needsRetry) return undefined;
    const timer = setTimeout(() => dispatch(syncCalendar()), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsRetry, dispatch]);
}
