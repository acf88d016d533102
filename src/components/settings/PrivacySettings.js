import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import VolumeX from "lucide-react-native/icons/volume-x";
import { useTranslation } from "react-i18next";

import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import AppLockRow from "./AppLockRow";

export default function PrivacySettings() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();

  return (
    <RowGroup title={t("privacy")}>
      <AppLockRow />
      <Row icon={VolumeX} title={t("muteList")} onPress={() => navigation.navigate("MuteList")} />
      <Row icon={KeyRound} title={t("passkeys.title")} onPress={() => navigation.navigate("Passkeys")} />
    </RowGroup>
  );
}
