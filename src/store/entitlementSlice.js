import { createSlice, isRejectedWithValue } from "@reduxjs/toolkit";

import { generatedApi } from "../api/generated/endpoints";

/**
 * @typedef {object} Entitlement
 * @property {boolean} premium
 * @property {string | null} productId
 * @property {string | null} expiresAt
 */

/** @type {Entitlement} */
const NO_ENTITLEMENT = { premium: false, productId: null, expiresAt: null };

/** @returns {Entitlement} */
export function parseEntitlement({ premium, product_id: productId, expires_at: expiresAt }) {
  return { premium, productId, expiresAt };
}

/** The server's last answer. It is stored, so that the backgrounds stay unlocked after an offline launch. */
export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: NO_ENTITLEMENT,
  reducers: {
    entitlementChanged: (_state, { payload: entitlement }) => entitlement,
  },
  extraReducers: (builder) => {
    builder.addMatcher(generatedApi.endpoints.getEntitlement.matchFulfilled, (_state, { payload }) =>
      parseEntitlement(payload),
    );
    // The subscription lapsed after the last answer.
    builder.addMatcher(
      (action) => isRejectedWithValue(action) && action.payload.code === "premium_required",
      () => NO_ENTITLEMENT,
    );
  },
  selectors: {
    selectEntitlement: (state) => state,
  },
});

export const entitlementPersistence = { slice: entitlementSlice };

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
