import { useNavigation } from "@react-navigation/native";
import AlarmClock from "lucide-react-native/icons/alarm-clock";
import KeyRound from "lucide-react-native/icons/key-round";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { accountPreferencesChanged, selectShowsReminderTitles } from "../../store/accountPreferencesSlice";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import SwitchRow from "../ui/SwitchRow";
import AppLockRow from "./AppLockRow";

export default function PrivacySettings() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const showsReminderTitles = useSelector(selectShowsReminderTitles);

  return (
    <RowGroup title={t("privacy")}>
      <AppLockRow />
      <SwitchRow
        icon={AlarmClock}
        title={t("reminderTitles.title")}
        subtitle={t("reminderTitles.subtitle")}
        value={showsReminderTitles}
        onValueChange={(value) => dispatch(accountPreferencesChanged({ showsReminderTitles: value }))}
      />
      <Row icon={VolumeX} title={t("muteList")} onPress={() => navigation.navigate("MuteList")} />
      <Row icon={KeyRound} title={t("passkeys.title")} onPress={() => navigation.navigate("Passkeys")} />
    </RowGroup>
  );
}
