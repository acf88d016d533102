const STORE_PRODUCTS = [
  { id: "premium_monthly", displayPrice: "$3.99", price: 3.99, currencyCode: "USD" },
  { id: "premium_6_months", displayPrice: "$17.99", price: 17.99, currencyCode: "USD" },
  { id: "premium_12_months", displayPrice: "$29.99", price: 29.99, currencyCode: "USD" },
];

/** A store in which every purchase succeeds, and stays in `unfinishedTransactions` until it is finished. */
export function createFakeStorefront(overrides) {
  const listeners = new Set();
  const storefront = {
    platform: "ios",
    unfinishedTransactions: [],
    getProducts: async () => STORE_PRODUCTS,
    getUnfinishedTransactions: async () => storefront.unfinishedTransactions,
    restoreTransactions: async () => [],
    openManagement: jest.fn(),
    emitTransaction: (transaction) => Promise.all([...listeners].map((listener) => listener(transaction))),

    async purchase(productId) {
      const transaction = { id: productId, receipt: `receipt-${productId}` };
      storefront.unfinishedTransactions.push(transaction);
      return { status: "purchased", transaction };
    },

    async finishTransaction({ id }) {
      storefront.unfinishedTransactions = storefront.unfinishedTransactions.filter((other) => other.id !== id);
    },

    addTransactionListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    ...overrides,
  };
  return storefront;
}
