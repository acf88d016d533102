import Constants from "expo-constants";
import Gavel from "lucide-react-native/icons/gavel";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import PushPreferences from "../components/notification/PushPreferences";
import AboutSettings from "../components/settings/AboutSettings";
import AccountSettings from "../components/settings/AccountSettings";
import DisplaySettings from "../components/settings/DisplaySettings";
import PremiumStatusRow from "../components/settings/PremiumStatusRow";
import PrivacySettings from "../components/settings/PrivacySettings";
import AppText from "../components/ui/AppText";
import Row from "../components/ui/Row";
import RowGroup from "../components/ui/RowGroup";
import Screen from "../components/ui/Screen";
import StackHeader from "../components/ui/StackHeader";
import { selectCurrentUser } from "../store/sessionSlice";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation("settings");
  const { role } = useSelector(selectCurrentUser);

  return (
    <Screen scroll header={<StackHeader title={t("title")} />}>
      <RowGroup>
        <PremiumStatusRow />
        {role === "moderator" ? (
          <Row icon={Gavel} title={t("moderation")} onPress={() => navigation.navigate("Moderation")} />
        ) : null}
      </RowGroup>
      <PrivacySettings />
      <PushPreferences />
      <DisplaySettings />
      <AboutSettings />
      <AccountSettings />
      <AppText variant="caption" color="textMuted" align="center">
        {t("version", { version: Constants.expoConfig?.version })}
      </AppText>
    </Screen>
  );
}
