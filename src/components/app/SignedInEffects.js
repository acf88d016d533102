import { useGetMeQuery } from "../../api/users";
import useBillingSession from "../../hooks/useBillingSession";
import useCalendarSync from "../../hooks/useCalendarSync";
import useNotificationSetup from "../../hooks/useNotificationSetup";
import useNotificationTaps from "../../hooks/useNotificationTaps";
import useOutboxDelivery from "../../hooks/useOutboxDelivery";
import usePushRegistration from "../../hooks/usePushRegistration";
import useRealtime from "../../hooks/useRealtime";
import useReminders from "../../hooks/useReminders";
import useStorageWarning from "../../hooks/useStorageWarning";

/** Runs the background work of a signed-in session. It has no children, so its updates re-render no screen. */
export default function SignedInEffects() {
  useGetMeQuery();
  useStorageWarning();
  useOutboxDelivery();
  useBillingSession();
  useCalendarSync();
  useReminders();
  useRealtime();
  useNotificationSetup();
  usePushRegistration();
  useNotificationTaps();
  return null;
}
