import { accountPreferencesPersistence } from "./accountPreferencesSlice";
import { calendarPersistence } from "./calendar/calendarSlice";
import { draftPersistence } from "./draftSlice";
import { entitlementPersistence } from "./entitlementSlice";
import { feedCachePersistence } from "./feedCacheSlice";
import { notificationPersistence } from "./notificationSlice";
import { outboxPersistence } from "./outboxSlice";
import { preferencesPersistence } from "./preferencesSlice";
import { recentSearchesPersistence } from "./recentSearchesSlice";
import { sessionPersistence } from "./sessionSlice";

/** @type {import("./persistence/records").Persistence[]} */
export const DEVICE_SLICES = [preferencesPersistence];

/** @type {import("./persistence/records").Persistence[]} */
export const ACCOUNT_SLICES = [
  sessionPersistence,
  accountPreferencesPersistence,
  recentSearchesPersistence,
  entitlementPersistence,
  outboxPersistence,
  draftPersistence,
  calendarPersistence,
  notificationPersistence,
  feedCachePersistence,
];

/** Whether signing out would erase something that the server does not have. */
export function selectHasUnsentWork(state) {
  return ACCOUNT_SLICES.some((persistence) => persistence.selectHasUnsentWork?.(state));
}
