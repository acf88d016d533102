import { createPlayStore } from "./playStore";

const PURCHASE = { purchaseToken: "token", isPurchased: true, isAcknowledged: false };
const TRANSACTION = { id: "token", receipt: "token" };

const PRICE = { formattedPrice: "¥600", priceAmountMicros: 600_000_000, priceCurrencyCode: "JPY" };
const OFFERS = [
  { ...PRICE, basePlanId: "monthly", offerId: "free-trial", offerToken: "trial-token" },
  { ...PRICE, basePlanId: "monthly", offerId: null, offerToken: "base-token" },
];

/** The flow ends with `flowResult`, unless `launchCode` says that it did not start. */
function openPlayStore({ flowResult, launchCode = 0, purchases = [] } = {}) {
  const playBilling = {
    addListener: (_eventName, listener) => (playBilling.emitUpdate = listener),
    getOffers: async () => OFFERS,
    getPurchases: async () => purchases,
    launchPurchaseFlow: jest.fn(async () => {
      if (flowResult) playBilling.emitUpdate(flowResult);
      return launchCode;
    }),
  };
  return { playBilling, storefront: createPlayStore(playBilling) };
}

test("a base plan becomes a product with its price in currency units", async () => {
  const { storefront } = openPlayStore();

  expect(await storefront.getProducts()).toEqual([
    { id: "premium_monthly", displayPrice: "¥600", price: 600, currencyCode: "JPY" },
  ]);
});

test("a purchase uses the offer whose price was shown", async () => {
  const { playBilling, storefront } = openPlayStore({ flowResult: { responseCode: 0, purchases: [PURCHASE] } });

  await storefront.purchase("premium_monthly");

  expect(playBilling.launchPurchaseFlow).toHaveBeenCalledWith("premium", "base-token");
});

test.each([
  ["purchased", { responseCode: 0, purchases: [PURCHASE] }],
  ["pending", { responseCode: 0, purchases: [{ ...PURCHASE, isPurchased: false }] }],
  ["cancelled", { responseCode: 1, purchases: [] }],
])("a flow can end as %s", async (status, flowResult) => {
  const { storefront } = openPlayStore({ flowResult });

  expect(await storefront.purchase("premium_monthly")).toMatchObject({ status });
});

test("a flow that does not start rejects", async () => {
  const { storefront } = openPlayStore({ launchCode: 3 });

  await expect(storefront.purchase("premium_monthly")).rejects.toThrow("response code 3");
});

test("buying an owned subscription returns its transaction", async () => {
  const { storefront } = openPlayStore({ launchCode: 7, purchases: [PURCHASE] });

  expect(await storefront.purchase("premium_monthly")).toEqual({ status: "purchased", transaction: TRANSACTION });
});

test("a purchase outside a flow reaches the listeners", () => {
  const { playBilling, storefront } = openPlayStore();
  const listener = jest.fn();
  storefront.addTransactionListener(listener);

  playBilling.emitUpdate({ responseCode: 0, purchases: [PURCHASE] });

  expect(listener).toHaveBeenCalledWith(TRANSACTION);
});

test("only paid and unacknowledged purchases are unfinished", async () => {
  const purchases = [PURCHASE, { ...PURCHASE, isAcknowledged: true }, { ...PURCHASE, isPurchased: false }];
  const { storefront } = openPlayStore({ purchases });

  expect(await storefront.getUnfinishedTransactions()).toEqual([TRANSACTION]);
});
