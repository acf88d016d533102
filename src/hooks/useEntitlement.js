import { useSelector } from "react-redux";

import { selectEntitlement } from "../store/entitlementSlice";

/** Returns the member's premium status, which is also known offline. */
export default function useEntitlement() {
  const { premium, productId, expiresAt } = useSelector(selectEntitlement);
  return { isPremium: premium, productId, expiresAt };
}
