/** The subscription terms, longest first. `id` is the App Store's product id, and the server's name for the term. */
export const TERMS = [
  { id: "premium_12_months", monthCount: 12, playBasePlanId: "twelve-months" },
  { id: "premium_6_months", monthCount: 6, playBasePlanId: "six-months" },
  { id: "premium_monthly", monthCount: 1, playBasePlanId: "monthly" },
];

/** On Google Play the terms are base plans of this one product. */
export const PLAY_PRODUCT_ID = "premium";

/**
 * @typedef {object} StoreProduct
 * @property {string} id
 * @property {string} displayPrice Formatted by the store.
 * @property {number} price
 * @property {string} currencyCode
 *
 * @typedef {StoreProduct & {monthCount: number, monthlyPrice: number, savingPercent: number}} Product
 */

/**
 * Orders the store's products by term, and compares each with the monthly price.
 * @param {StoreProduct[]} storeProducts
 * @returns {Product[]}
 */
export function describeProducts(storeProducts) {
  const products = TERMS.flatMap(({ id, monthCount }) => {
    const product = storeProducts.find((storeProduct) => storeProduct.id === id);
    return product ? [{ ...product, monthCount, monthlyPrice: product.price / monthCount }] : [];
  });
  const basePrice = products.find((product) => product.monthCount === 1)?.price;

  // Rounding down never overstates the saving.
  return products.map((product) => ({
    ...product,
    savingPercent: basePrice ? Math.max(0, Math.floor((1 - product.monthlyPrice / basePrice) * 100)) : 0,
  }));
}
