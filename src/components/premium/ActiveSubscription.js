import { useNavigation } from "@react-navigation/native";
import Crown from "lucide-react-native/icons/crown";
import ExternalLink from "lucide-react-native/icons/external-link";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import useEntitlement from "../../hooks/useEntitlement";
import useFormat from "../../hooks/useFormat";
import Badge from "../ui/Badge";
import Button from "../ui/Button";
import Row from "../ui/Row";
import RowGroup from "../ui/RowGroup";
import LegalLinks from "./LegalLinks";
import PremiumLayout from "./PremiumLayout";

/** The Premium screen of a subscriber. */
export default function ActiveSubscription() {
  const { t } = useTranslation("premium");
  const navigation = useNavigation();
  const { billing } = useServices();
  const { formatDate } = useFormat();
  const { productId, expiresAt } = useEntitlement();

  return (
    <PremiumLayout
      headline={t("active.headline")}
      footer={<Button variant="premium" label={t("common:done")} onPress={() => navigation.goBack()} />}
    >
      <RowGroup footer={t("active.renewalHint")}>
        <Row
          icon={Crown}
          iconColor="premium"
          title={t([`terms.${productId}`, "title"])}
          titleVariant="name"
          subtitle={expiresAt && t("active.expiry", { date: formatDate(expiresAt) })}
          trailing={<Badge color="success" label={t("active.badge")} />}
        />
        {billing.canManage ? (
          <Row role="link" icon={ExternalLink} title={t("active.manage")} onPress={() => billing.openManagement()} />
        ) : null}
      </RowGroup>
      <LegalLinks />
    </PremiumLayout>
  );
}
