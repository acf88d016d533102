import { createAppStore } from "./appStore";

const TRANSACTION = { id: "2000000001", receipt: "signed" };

function openAppStore({ isSynchronized }) {
  return createAppStore({
    synchronizeAccount: async () => isSynchronized,
    getCurrentEntitlements: async () => [TRANSACTION],
  });
}

test("restoring returns the account's current entitlements", async () => {
  expect(await openAppStore({ isSynchronized: true }).restoreTransactions()).toEqual([TRANSACTION]);
});

test("restoring returns null when the sign-in prompt is cancelled", async () => {
  expect(await openAppStore({ isSynchronized: false }).restoreTransactions()).toBeNull();
});
