import { useEffect } from "react";
import { useDispatch } from "react-redux";

import { generatedApi } from "../api/generated/endpoints";
import { useServices } from "../context/ServicesContext";
import { entitlementChanged, parseEntitlement } from "../store/entitlementSlice";
import useOnResume from "./useOnResume";

const { getEntitlement, submitPurchase } = generatedApi.endpoints;

/** Connects `Billing` to the member's account and keeps the entitlement current. Mounted once per session. */
export default function useBillingSession() {
  const dispatch = useDispatch();
  const { billing } = useServices();

  useEffect(() => billing.addListener((entitlement) => dispatch(entitlementChanged(entitlement))), [billing, dispatch]);

  useEffect(
    () =>
      billing.connect(async (purchaseSubmission) => {
        const { data, error } = await dispatch(submitPurchase.initiate({ purchaseSubmission }, { track: false }));
        return error ? { error } : { entitlement: parseEntitlement(data) };
      }),
    [billing, dispatch],
  );

  useOnResume(async () => {
    // In this order, the entitlement from before a submission cannot overwrite the one after it.
    await dispatch(getEntitlement.initiate(undefined, { subscribe: false, forceRefetch: true }));
    await billing.submitUnfinishedTransactions();
  });
}
