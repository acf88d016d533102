import { isRetryable } from "../../api/errors";
import { describeProducts, TERMS } from "./products";

/**
 * @typedef {{id: string, receipt: string}} Transaction
 *
 * @typedef {object} Storefront One app store. Each method rejects when the store fails.
 * @property {import("../../api/generated/types").Platform} platform
 * @property {(ids: string[]) => Promise<import("./products").StoreProduct[]>} getProducts
 * @property {(id: string) => Promise<{status: "purchased" | "pending" | "cancelled", transaction?: Transaction}>} purchase
 * @property {() => Promise<Transaction[] | null>} restoreTransactions Null when the member cancels the store's sign-in.
 * @property {() => Promise<Transaction[]>} getUnfinishedTransactions
 * @property {(transaction: Transaction) => Promise<void>} finishTransaction
 * @property {(listener: (transaction: Transaction) => void) => () => void} addTransactionListener
 * @property {() => Promise<void>} openManagement
 *
 * @typedef {object} Outcome
 * @property {"active" | "inactive" | "pending" | "cancelled" | "failed" | "unconfirmed" | "refused"} status "failed"
 *   comes from the store and "refused" from the server. "unconfirmed" means that the server could not be asked.
 * @property {import("../../api/errors").ApiError} [error] Why the server refused.
 */

// When several transactions are restored, the first of these that occurred describes the result.
const RESTORE_STATUS_PRECEDENCE = ["active", "unconfirmed", "refused"];

/**
 * Creates the app's `Billing`. Only the server grants premium: every transaction is submitted to it, and is finished
 * only once it is accepted, so that the store presents it again after a failure.
 * @param {Storefront | null} storefront Null in a build without the native module, where there are no products.
 */
export function createBilling(storefront) {
  const listeners = new Set();
  let verifyReceipt = null;

  /** @returns {Promise<Outcome>} */
  async function submitTransaction(transaction) {
    // The session ended while the store's sheet was open.
    if (!verifyReceipt) return { status: "unconfirmed" };
    const { entitlement, error } = await verifyReceipt({ platform: storefront.platform, receipt: transaction.receipt });
    if (error) return { status: isRetryable(error) ? "unconfirmed" : "refused", error };

    listeners.forEach((listener) => listener(entitlement));
    // A transaction that cannot be finished now is submitted and finished again later.
    await Promise.allSettled([storefront.finishTransaction(transaction)]);
    return { status: entitlement.premium ? "active" : "inactive" };
  }

  async function submitTransactions(transactions) {
    const outcomes = [];
    for (const transaction of transactions) outcomes.push(await submitTransaction(transaction));
    return outcomes;
  }

  return {
    canManage: Boolean(storefront),
    openManagement: () => storefront.openManagement(),

    async getProducts() {
      return storefront ? describeProducts(await storefront.getProducts(TERMS.map((term) => term.id))) : [];
    },

    /** @returns {Promise<Outcome>} */
    async purchase(productId) {
      const { status, transaction } = await storefront.purchase(productId).catch(() => ({ status: "failed" }));
      return status === "purchased" ? submitTransaction(transaction) : { status };
    },

    /** @returns {Promise<Outcome>} */
    async restore() {
      const [{ status, value: transactions }] = await Promise.allSettled([storefront.restoreTransactions()]);
      if (status === "rejected") return { status: "failed" };
      if (!transactions) return { status: "cancelled" };

      const outcomes = await submitTransactions(transactions);
      const ranked = RESTORE_STATUS_PRECEDENCE.flatMap((rank) => outcomes.filter((outcome) => outcome.status === rank));
      return ranked[0] ?? { status: "inactive" };
    },

    /** Calls `listener({premium, productId, expiresAt})` for each accepted transaction. Returns its removal. */
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    /**
     * Starts a session, in which renewals and approved purchases are submitted as they arrive. Returns its end.
     * @param {(submission: object) => Promise<{entitlement?: object, error?: object}>} verifySessionReceipt
     */
    connect(verifySessionReceipt) {
      verifyReceipt = verifySessionReceipt;
      const removeTransactionListener = storefront?.addTransactionListener(submitTransaction);
      return () => {
        removeTransactionListener?.();
        verifyReceipt = null;
      };
    },

    /** Submits the transactions that the server has not accepted yet. An unreachable store has none to give. */
    async submitUnfinishedTransactions() {
      if (storefront) await submitTransactions(await storefront.getUnfinishedTransactions().catch(() => []));
    },
  };
}
