import { Alert } from "react-native";

const PRODUCTS = [
  { id: "premium_monthly", displayPrice: "$3.99", price: 3.99, currencyCode: "USD" },
  { id: "premium_6_months", displayPrice: "$17.99", price: 17.99, currencyCode: "USD" },
  { id: "premium_12_months", displayPrice: "$29.99", price: 29.99, currencyCode: "USD" },
];

const UNFINISHED_KEY = "dev/unfinished-transactions";
const DELAY_MS = 5000;

/** "slow" succeeds after a delay. "defer" is pending, and is approved after the same delay. */
export const PURCHASE_OUTCOMES = ["succeed", "fail", "cancel", "slow", "defer"];

function waitForDelay() {
  return new Promise((resolve) => setTimeout(resolve, DELAY_MS));
}

/**
 * A store that sells for free. The development server remembers its purchases, so Restore works on another device.
 * @param {object} options
 * @param {() => Promise<string>} options.getStoreAccount Stands for the Apple or Google account of the device.
 */
export function createFakeStorefront({ apiUrl, storage, getStoreAccount }) {
  const purchasesUrl = `${apiUrl}/dev/store/purchases`;
  const listeners = new Set();
  let nextOutcome = PURCHASE_OUTCOMES[0];

  async function fetchJson(url, options) {
    const response = await fetch(url, options);
    if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
    return response.json();
  }

  async function getUnfinishedTransactions() {
    return JSON.parse(await storage.getItem(UNFINISHED_KEY)) ?? [];
  }

  async function updateUnfinishedTransactions(update) {
    await storage.setItem(UNFINISHED_KEY, JSON.stringify(update(await getUnfinishedTransactions())));
  }

  async function createTransaction(productId) {
    const { receipt } = await fetchJson(purchasesUrl, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ store_account: await getStoreAccount(), product_id: productId }),
    });
    const transaction = { id: receipt, receipt };
    await updateUnfinishedTransactions((transactions) => [...transactions, transaction]);
    return transaction;
  }

  async function restoreTransactions() {
    const { items } = await fetchJson(`${purchasesUrl}?store_account=${await getStoreAccount()}`);
    return items.map(({ receipt }) => ({ id: receipt, receipt }));
  }

  async function approveLater(productId) {
    await waitForDelay();
    const transaction = await createTransaction(productId);
    listeners.forEach((listener) => listener(transaction));
  }

  return {
    platform: "ios",
    getUnfinishedTransactions,
    restoreTransactions,
    finishTransaction: ({ id }) => updateUnfinishedTransactions((all) => all.filter((other) => other.id !== id)),
    openManagement: async () => Alert.alert("The fake store has no subscription page."),

    setNextOutcome(outcome) {
      nextOutcome = outcome;
    },

    async getProducts() {
      // Like a real store, this one has no prices without a connection.
      await restoreTransactions();
      return PRODUCTS;
    },

    async purchase(productId) {
      if (nextOutcome === "fail") throw new Error(`The fake store failed the purchase of ${productId}.`);
      if (nextOutcome === "cancel") return { status: "cancelled" };
      if (nextOutcome === "defer") {
        approveLater(productId);
        return { status: "pending" };
      }
      if (nextOutcome === "slow") await waitForDelay();
      return { status: "purchased", transaction: await createTransaction(productId) };
    },

    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
