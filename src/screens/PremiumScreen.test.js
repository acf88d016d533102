import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { getBodyInput, pressButton, renderCompose, writeStory } from "../../test/compose";
import { dropConnection, neverRespond, refuse } from "../../test/fakeApi";
import { createFakeStorefront } from "../../test/fakes/storefront";
import { renderApp } from "../../test/renderApp";
import { createBilling } from "../services/billing/createBilling";

const ENTITLEMENT = { premium: true, product_id: "premium_monthly", expires_at: "2027-02-10T12:00:00Z" };

function renderPremium({ storefront, routes } = {}) {
  return renderApp({
    route: ["Premium"],
    services: { storefront: createFakeStorefront(storefront) },
    routes: { "POST /purchases": ENTITLEMENT, ...routes },
  });
}

async function pressWhenEnabled(name) {
  await userEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

test("the three terms show the store's prices", async () => {
  await renderPremium();

  expect(await screen.findByRole("radio", { name: "12 months" })).toHaveTextContent(
    /Save 37%.*\$2\.50 a month.*\$29\.99/,
  );
  expect(screen.getByRole("radio", { name: "6 months" })).toHaveTextContent(/\$17\.99/);
  expect(screen.getByRole("radio", { name: "Monthly" })).toHaveTextContent(/\$3\.99/);
});

test("Purchase is disabled while the prices load", async () => {
  await renderPremium({ storefront: { getProducts: neverRespond } });

  expect(screen.getByRole("button", { name: "Purchase" })).toBeDisabled();
});

test("a build without the native module says that purchases are unavailable", async () => {
  await renderApp({ route: ["Premium"], services: { billing: createBilling(null) } });

  expect(await screen.findByText("Purchases are unavailable")).toBeOnTheScreen();
});

test("the chosen term is bought", async () => {
  const { api } = await renderPremium();
  await userEvent.press(await screen.findByRole("radio", { name: /Monthly/ }));

  await pressButton("Purchase");

  await screen.findByText("Premium is yours");
  expect(api.getRequests("POST /purchases")).toMatchObject([{ body: { receipt: "receipt-premium_monthly" } }]);
});

test("a slow purchase shows a spinner", async () => {
  await renderPremium({ storefront: { purchase: neverRespond } });

  await pressWhenEnabled("Purchase");

  expect(screen.getByRole("button", { name: "Purchase" })).toBeBusy();
});

test.each([
  ["pending", { storefront: { purchase: async () => ({ status: "pending" }) } }, /waiting for approval/],
  ["cancelled", { storefront: { purchase: async () => ({ status: "cancelled" }) } }, /haven't been charged/],
  ["failed", { storefront: { purchase: () => Promise.reject(new Error("Store error")) } }, /couldn't complete/],
  ["refused", { routes: { "POST /purchases": refuse(409, "purchase_already_bound") } }, /another Koyoi account/],
  ["unconfirmed", { routes: { "POST /purchases": refuse(503, "service_unavailable") } }, /couldn't confirm/],
])("a %s purchase is explained", async (_status, options, expectedMessage) => {
  await renderPremium(options);

  await pressWhenEnabled("Purchase");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("an approved purchase unlocks the open screen", async () => {
  const { services } = await renderPremium();

  await act(() => services.storefront.emitTransaction({ id: "1", receipt: "approved" }));

  expect(await screen.findByText("Premium is yours")).toBeOnTheScreen();
});

test("a purchase that the server missed is submitted and finished at the next launch", async () => {
  const { api, services, restart } = await renderPremium({ routes: { "POST /purchases": dropConnection } });
  await pressWhenEnabled("Purchase");
  await screen.findByText(/couldn't confirm/);
  api.on("POST /purchases", ENTITLEMENT);

  await restart(["Premium"]);

  await screen.findByText("Premium is yours");
  await waitFor(() => expect(services.storefront.unfinishedTransactions).toEqual([]));
});

test("Restore without a purchase says so", async () => {
  await renderPremium();

  await pressWhenEnabled("Restore");

  expect(await screen.findByText(/no active subscription to restore/)).toBeOnTheScreen();
});

test("a subscriber sees the expiry", async () => {
  await renderPremium({ routes: { "GET /me/entitlement": ENTITLEMENT } });

  expect(await screen.findByText(/^Until Feb 1[01], 2027$/)).toBeOnTheScreen();
});

test("a subscriber can open the store's subscription page", async () => {
  const { services } = await renderPremium({ routes: { "GET /me/entitlement": ENTITLEMENT } });

  await userEvent.press(await screen.findByRole("link", { name: "Manage subscription" }));

  expect(services.storefront.openManagement).toHaveBeenCalled();
});

test("a purchase from a locked background returns to the draft, unlocked", async () => {
  await renderCompose({ routes: { "POST /purchases": ENTITLEMENT } });
  await writeStory("Under the stars");
  await userEvent.press(screen.getByRole("radio", { name: "Starlight, needs Premium" }));
  await pressWhenEnabled("Purchase");

  await pressWhenEnabled("Done");

  expect(getBodyInput()).toHaveDisplayValue("Under the stars");
  expect(screen.getByRole("radio", { name: "Starlight" })).toBeOnTheScreen();
});
