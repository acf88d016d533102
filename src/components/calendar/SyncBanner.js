import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import useIsOnline from "../../hooks/useIsOnline";
import { selectCalendar } from "../../store/calendar/calendarSlice";
import { syncCalendar } from "../../store/calendar/calendarThunks";
import OfflineBanner from "../ui/OfflineBanner";

/** Says when the calendar on screen may be behind the server's. */
export default function SyncBanner() {
  const { t } = useTranslation("calendar", { keyPrefix: "sync" });
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const hasSyncFailed = useSelector((state) => selectCalendar(state).hasSyncFailed);

  if (!isOnline) return <OfflineBanner message={t("offline")} />;
  if (hasSyncFailed) {
    return <OfflineBanner icon={CloudAlert} message={t("failed")} onRetry={() => dispatch(syncCalendar())} />;
  }
  return null;
}
