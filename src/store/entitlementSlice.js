import { createSlice } from "@reduxjs/toolkit";

import { generatedApi } from "../api/generated/endpoints";

/**
 * @typedef {object} Entitlement
 * @property {boolean} premium
 * @property {string | null} productId
 * @property {string | null} expiresAt
 */

/** @returns {Entitlement} */
export function parseEntitlement({ premium, product_id: productId, expires_at: expiresAt }) {
  return { premium, productId, expiresAt };
}

/** The server's last answer. It is stored, so that the backgrounds stay unlocked after an offline launch. */
export const entitlementSlice = createSlice({
  name: "entitlement",
  initialState: { premium: false, productId: null, expiresAt: null },
  reducers: {
    entitlementChanged: (_state, { payload: entitlement }) => entitlement,
  },
  extraReducers: (builder) => {
    builder.addMatcher(generatedApi.endpoints.getEntitlement.matchFulfilled, (_state, { payload }) =>
      parseEntitlement(payload),
    );
  },
  selectors: {
    selectEntitlement: (state) => state,
  },
});

export const entitlementPersistence = { slice: entitlementSlice };

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectEntitlement } = entitlementSlice.selectors;
