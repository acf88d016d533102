import { useNavigation } from "@react-navigation/native";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import useConfirm from "../../hooks/useConfirm";
import { selectHasUnsentWork } from "../../store/persistedSlices";
import { sessionEnded } from "../../store/sessionSlice";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import ExportRow from "./ExportRow";

export default function AccountSettings() {
  const { t } = useTranslation("settings");
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const hasUnsentWork = useSelector(selectHasUnsentWork);

  async function signOut() {
    const question = hasUnsentWork
      ? { icon: CloudOff, destructive: true, ...t("signOut.unsentDialog", { returnObjects: true }) }
      : { icon: LogOut, ...t("signOut.dialog", { returnObjects: true }) };
    if (await confirm(question)) dispatch(sessionEnded("signed_out"));
  }

  return (
    <RowGroup title={t("account")}>
      <ExportRow />
      <Row icon={LogOut} title={t("signOut.title")} showChevron={false} onPress={signOut} />
      <Row
        destructive
        icon={Trash}
        title={t("deleteAccount.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </RowGroup>
  );
}
