import { Linking } from "react-native";

const MANAGEMENT_URL = "https://apps.apple.com/account/subscriptions";

/**
 * @param {object} storeKit The module of modules/store-billing/ios.
 * @returns {import("./createBilling").Storefront}
 */
export function createAppStore(storeKit) {
  return {
    platform: "ios",
    getProducts: (ids) => storeKit.getProducts(ids),
    purchase: (id) => storeKit.purchase(id),
    getUnfinishedTransactions: () => storeKit.getUnfinishedTransactions(),
    finishTransaction: (transaction) => storeKit.finishTransaction(transaction.id),
    openManagement: () => Linking.openURL(MANAGEMENT_URL),

    async restoreTransactions() {
      const isSynchronized = await storeKit.synchronizeAccount();
      return isSynchronized ? storeKit.getCurrentEntitlements() : null;
    },

    addTransactionListener(listener) {
      const subscription = storeKit.addListener("onTransaction", listener);
      return () => subscription.remove();
    },
  };
}
