import { useNavigation } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { getRefusalMessage } from "../../i18n/refusalMessages";
import Notice from "../ui/Notice";

export default function RefusalNotice({ error, style }) {
  const { t } = useTranslation("compose");
  const navigation = useNavigation();
  const premiumAction = { label: t("refusals.seePremium"), onPress: () => navigation.navigate("Premium") };

  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      message={getRefusalMessage(error)}
      action={error.code === "premium_required" ? premiumAction : undefined}
      style={style}
    />
  );
}
