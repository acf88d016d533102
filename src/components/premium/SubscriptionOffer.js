import Crown from "lucide-react-native/icons/crown";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useServices } from "../../context/ServicesContext";
import useProducts from "../../hooks/useProducts";
import { SPACING } from "../../theme/tokens";
import { playSuccessHaptic } from "../../utils/haptics";
import AppText from "../ui/AppText";
import Button from "../ui/Button";
import LegalLinks from "./LegalLinks";
import OutcomeNotice from "./OutcomeNotice";
import PremiumLayout from "./PremiumLayout";
import TermList from "./TermList";

/** The Premium screen of a member without a subscription. */
export default function SubscriptionOffer() {
  const { t } = useTranslation("premium");
  const { billing } = useServices();
  const { products, reloadProducts } = useProducts();
  const [chosenId, setChosenId] = useState(null);
  const [runningAction, setRunningAction] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const product = products?.find(({ id }) => id === chosenId) ?? products?.[0];
  const selectedId = product?.id;
  const isStoreUnavailable = products?.length === 0;
  const isDisabled = !product || runningAction !== null;

  async function runAction(action, startRequest) {
    setRunningAction(action);
    setOutcome(null);
    const result = await startRequest();
    setRunningAction(null);
    if (result.status === "active") playSuccessHaptic();
    else setOutcome(result);
  }

  const restoreButton = (
    <Button
      variant="secondary"
      size="small"
      label={t("restore")}
      loading={runningAction === "restore"}
      disabled={isDisabled}
      onPress={() => runAction("restore", billing.restore)}
    />
  );

  const footer = (
    <>
      {outcome ? <OutcomeNotice outcome={outcome} /> : null}
      <Button
        variant="premium"
        icon={Crown}
        label={t("purchase")}
        loading={runningAction === "purchase"}
        disabled={isDisabled}
        onPress={() => runAction("purchase", () => billing.purchase(selectedId))}
      />
    </>
  );

  return (
    <PremiumLayout
      headline={t("headline")}
      headerAction={isStoreUnavailable ? null : restoreButton}
      footer={isStoreUnavailable ? null : footer}
    >
      <TermList
        products={products}
        selectedId={selectedId}
        disabled={runningAction !== null}
        onSelect={setChosenId}
        onRetry={reloadProducts}
      />
      {product ? (
        <AppText variant="caption" color="textMuted" align="center" style={styles.renewalTerms}>
          {t("renewalTerms", { price: product.displayPrice, count: product.monthCount })}
        </AppText>
      ) : null}
      <LegalLinks />
    </PremiumLayout>
  );
}

const styles = StyleSheet.create({
  renewalTerms: { paddingHorizontal: SPACING.sm },
});
