import { refuse } from "../../test/fakeApi";
import { openTestStore } from "../../test/openTestStore";
import { generatedApi } from "../api/generated/endpoints";
import { selectEntitlement } from "./entitlementSlice";

test("a premium_required refusal ends the stored premium status", async () => {
  const { store } = await openTestStore({
    state: { entitlement: { premium: true, productId: "premium_monthly", expiresAt: "2027-01-01T00:00:00Z" } },
    routes: { "POST /posts": refuse(403, "premium_required") },
  });

  await store.dispatch(generatedApi.endpoints.createPost.initiate({ postCreation: {} }));

  expect(selectEntitlement(store.getState()).premium).toBe(false);
});
