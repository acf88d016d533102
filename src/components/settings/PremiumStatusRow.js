import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import { useTranslation } from "react-i18next";

import useEntitlement from "../../hooks/useEntitlement";
import useFormat from "../../hooks/useFormat";
import Row from "../ui/Row";

export default function PremiumStatusRow() {
  const { t } = useTranslation("settings");
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const { isPremium, expiresAt } = useEntitlement();

  return (
    <Row
      icon={Crown}
      iconColor="premium"
      title={t("premium.title")}
      subtitle={isPremium ? t("premium.until", { date: formatDate(expiresAt) }) : t("premium.inactive")}
      onPress={() => navigation.navigate("Premium")}
    />
  );
}
