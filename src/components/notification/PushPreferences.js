import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Eye from "lucide-react-native/icons/eye";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { accountPreferencesChanged, selectShowsReminderTitles } from "../../store/accountPreferencesSlice";
import {
  pushPreferenceChanged,
  selectHasRegistrationFailed,
  selectPushPreferences,
} from "../../store/notificationSlice";
import { registerPushToken } from "../../store/pushRegistration";
import Notice from "../ui/Notice";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import { NOTIFICATION_TYPES } from "./notificationTypes";
import PermissionNotice from "./PermissionNotice";

/** The notification sections of Settings. */
export default function PushPreferences() {
  const { t, i18n } = useTranslation("notifications");
  const dispatch = useDispatch();
  const prefs = useSelector(selectPushPreferences);
  const hasRegistrationFailed = useSelector(selectHasRegistrationFailed);
  const showsReminderTitles = useSelector(selectShowsReminderTitles);

  return (
    <>
      <RowGroup title={t("preferences.title")}>
        {Object.entries(NOTIFICATION_TYPES).map(([type, { icon }]) => (
          <SwitchRow
            key={type}
            icon={icon}
            title={t(`preferences.${type}`)}
            value={prefs[type]}
            onValueChange={(isEnabled) => dispatch(pushPreferenceChanged({ type, isEnabled }))}
          />
        ))}
      </RowGroup>
      <PermissionNotice />
      {hasRegistrationFailed ? (
        <Notice
          icon={CloudAlert}
          message={t("preferences.registrationFailed")}
          action={{
            label: t("common:retry"),
            onPress: () => dispatch(registerPushToken({ prefs, locale: i18n.language })),
          }}
        />
      ) : null}
      <RowGroup footer={t("preferences.reminderTitlesDetail")}>
        <SwitchRow
          icon={Eye}
          title={t("preferences.reminderTitles")}
          value={showsReminderTitles}
          onValueChange={(value) => dispatch(accountPreferencesChanged({ showsReminderTitles: value }))}
        />
      </RowGroup>
    </>
  );
}
