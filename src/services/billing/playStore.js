import { Linking } from "react-native";

import { PLAY_PRODUCT_ID, TERMS } from "./products";

const MANAGEMENT_URL = "https://play.google.com/store/account/subscriptions";
const MICROS_PER_UNIT = 1_000_000;

// Values of BillingClient.BillingResponseCode.
const RESPONSE_OK = 0;
const RESPONSE_USER_CANCELED = 1;
const RESPONSE_ITEM_ALREADY_OWNED = 7;

function convertToTransactions(purchases) {
  return purchases
    .filter((purchase) => purchase.isPurchased)
    .map(({ purchaseToken }) => ({ id: purchaseToken, receipt: purchaseToken }));
}

/**
 * @param {object} playBilling The module of modules/store-billing/android.
 * @returns {import("./createBilling").Storefront}
 */
export function createPlayStore(playBilling) {
  const listeners = new Set();
  // Play reports the result of a purchase flow through the same event as purchases made elsewhere.
  let resolvePurchaseFlow = null;

  playBilling.addListener("onPurchasesUpdated", (update) => {
    if (resolvePurchaseFlow) return resolvePurchaseFlow(update);
    for (const transaction of convertToTransactions(update.purchases)) {
      listeners.forEach((listener) => listener(transaction));
    }
  });

  /** An offer without an `offerId` is its base plan at the regular price. */
  async function getBasePlans() {
    const offers = await playBilling.getOffers(PLAY_PRODUCT_ID);
    return TERMS.flatMap(({ id, playBasePlanId }) =>
      offers
        .filter((offer) => offer.basePlanId === playBasePlanId && !offer.offerId)
        .map((offer) => ({ ...offer, id })),
    );
  }

  function runPurchaseFlow(offerToken) {
    return new Promise((resolve, reject) => {
      resolvePurchaseFlow = resolve;
      playBilling.launchPurchaseFlow(PLAY_PRODUCT_ID, offerToken).then((responseCode) => {
        if (responseCode !== RESPONSE_OK) resolve({ responseCode, purchases: [] });
      }, reject);
    }).finally(() => {
      resolvePurchaseFlow = null;
    });
  }

  return {
    platform: "android",
    restoreTransactions: async () => convertToTransactions(await playBilling.getPurchases()),
    // The server acknowledges a purchase when it accepts it.
    finishTransaction: async () => {},
    openManagement: () => Linking.openURL(MANAGEMENT_URL),

    async getProducts() {
      const basePlans = await getBasePlans();
      return basePlans.map(({ id, formattedPrice, priceAmountMicros, priceCurrencyCode }) => ({
        id,
        displayPrice: formattedPrice,
        price: priceAmountMicros / MICROS_PER_UNIT,
        currencyCode: priceCurrencyCode,
      }));
    },

    async purchase(id) {
      const basePlan = (await getBasePlans()).find((plan) => plan.id === id);
      if (!basePlan) throw new Error(`Google Play offers no base plan for product ${id}.`);

      const { responseCode, purchases } = await runPurchaseFlow(basePlan.offerToken);
      if (responseCode === RESPONSE_USER_CANCELED) return { status: "cancelled" };
      if (![RESPONSE_OK, RESPONSE_ITEM_ALREADY_OWNED].includes(responseCode)) {
        throw new Error(`The purchase flow for product ${id} ended with response code ${responseCode}.`);
      }
      // A subscription that the store account already owns is submitted as if it had just been bought.
      const ownedPurchases = responseCode === RESPONSE_OK ? purchases : await playBilling.getPurchases();
      const [transaction] = convertToTransactions(ownedPurchases);
      return transaction ? { status: "purchased", transaction } : { status: "pending" };
    },

    async getUnfinishedTransactions() {
      const purchases = await playBilling.getPurchases();
      return convertToTransactions(purchases.filter((purchase) => !purchase.isAcknowledged));
    },

    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
