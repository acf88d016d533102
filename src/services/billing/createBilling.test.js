import { createFakeStorefront } from "../../../test/fakes/storefront";
import { NETWORK_ERROR } from "../../api/errors";
import { createBilling } from "./createBilling";

const ENTITLEMENT = { premium: true, productId: "premium_monthly", expiresAt: "2027-02-10T00:00:00Z" };
const BOUND_ERROR = { status: 409, code: "purchase_already_bound" };
const TRANSACTION = { id: "1", receipt: "signed" };

function connectBilling({ verification = { entitlement: ENTITLEMENT }, ...storefrontOverrides } = {}) {
  const storefront = createFakeStorefront(storefrontOverrides);
  const billing = createBilling(storefront);
  const verifyReceipt = jest.fn().mockResolvedValue(verification);
  const listener = jest.fn();
  billing.addListener(listener);
  const disconnect = billing.connect(verifyReceipt);
  return { billing, storefront, verifyReceipt, listener, disconnect };
}

describe("getProducts", () => {
  test("orders the terms by length, with their saving", async () => {
    const { billing } = connectBilling();

    expect(await billing.getProducts()).toMatchObject([
      { monthCount: 12, savingPercent: 37 },
      { monthCount: 6, savingPercent: 24 },
      { monthCount: 1, savingPercent: 0 },
    ]);
  });

  test("has none without the native module", async () => {
    expect(await createBilling(null).getProducts()).toEqual([]);
  });
});

describe("purchase", () => {
  test("gives the listener the server's entitlement", async () => {
    const { billing, listener } = connectBilling();

    await billing.purchase("premium_monthly");

    expect(listener).toHaveBeenCalledWith(ENTITLEMENT);
  });

  test("finishes the transaction that the server accepts", async () => {
    const { billing, storefront } = connectBilling();

    await billing.purchase("premium_monthly");

    expect(storefront.unfinishedTransactions).toEqual([]);
  });

  test.each([
    ["unconfirmed", NETWORK_ERROR],
    ["refused", BOUND_ERROR],
  ])("leaves a transaction unfinished when it is %s", async (expectedStatus, error) => {
    const { billing, storefront } = connectBilling({ verification: { error } });

    const { status } = await billing.purchase("premium_monthly");

    expect(status).toBe(expectedStatus);
    expect(storefront.unfinishedTransactions).toHaveLength(1);
  });

  test.each(["pending", "cancelled"])("submits nothing when the store reports %s", async (status) => {
    const { billing, verifyReceipt } = connectBilling({ purchase: async () => ({ status }) });

    expect(await billing.purchase("premium_monthly")).toEqual({ status });
    expect(verifyReceipt).not.toHaveBeenCalled();
  });

  test("reports a store error as failed", async () => {
    const { billing } = connectBilling({ purchase: () => Promise.reject(new Error("Store error")) });

    expect(await billing.purchase("premium_monthly")).toEqual({ status: "failed" });
  });

  test("is active even when the store cannot finish the transaction", async () => {
    const { billing } = connectBilling({ finishTransaction: () => Promise.reject(new Error("Store error")) });

    expect(await billing.purchase("premium_monthly")).toEqual({ status: "active" });
  });

  test("is not submitted for a session that has ended", async () => {
    const { billing, disconnect, verifyReceipt } = connectBilling();

    const outcome = billing.purchase("premium_monthly");
    disconnect();

    expect(await outcome).toEqual({ status: "unconfirmed" });
    expect(verifyReceipt).not.toHaveBeenCalled();
  });
});

describe("restore", () => {
  test("is inactive without a transaction", async () => {
    expect(await connectBilling().billing.restore()).toEqual({ status: "inactive" });
  });

  test("is inactive when the subscription has expired", async () => {
    const verification = { entitlement: { ...ENTITLEMENT, premium: false } };
    const { billing } = connectBilling({ verification, restoreTransactions: async () => [TRANSACTION] });

    expect(await billing.restore()).toEqual({ status: "inactive" });
  });

  test("is active when one of several transactions is accepted", async () => {
    const { billing, verifyReceipt } = connectBilling({ restoreTransactions: async () => [TRANSACTION, TRANSACTION] });
    verifyReceipt.mockResolvedValueOnce({ error: BOUND_ERROR });

    expect(await billing.restore()).toEqual({ status: "active" });
  });

  test("is cancelled with the store's sign-in prompt", async () => {
    const { billing } = connectBilling({ restoreTransactions: async () => null });

    expect(await billing.restore()).toEqual({ status: "cancelled" });
  });
});

test("a transaction that arrives by itself is submitted", async () => {
  const { storefront, verifyReceipt } = connectBilling();

  await storefront.emitTransaction(TRANSACTION);

  expect(verifyReceipt).toHaveBeenCalledWith({ platform: "ios", receipt: "signed" });
});
