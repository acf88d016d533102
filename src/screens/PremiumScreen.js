import ActiveSubscription from "../components/premium/ActiveSubscription";
import SubscriptionOffer from "../components/premium/SubscriptionOffer";
import useEntitlement from "../hooks/useEntitlement";

export default function PremiumScreen() {
  const { isPremium } = useEntitlement();
  return isPremium ? <ActiveSubscription /> : <SubscriptionOffer />;
}
