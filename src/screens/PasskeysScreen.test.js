import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

import { buildPage, refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

const PASSKEY = { id: "passkey-1", is_synced: true, created_at: "2027-01-04T12:00:00", last_used_at: null };

function renderPasskeys(listReply, routes) {
  const defaultRoutes = { "GET /auth/passkeys": listReply, "POST /auth/passkeys/tickets": { ticket: "single-use" } };
  return renderApp({ route: ["Passkeys"], routes: { ...defaultRoutes, ...routes } });
}

async function removePasskey() {
  fireEvent.press(await screen.findByRole("button", { name: "Remove the passkey added Jan 4, 2027" }));
  await fireEventAsync.press(await screen.findByRole("button", { name: "Remove" }));
}

test("a failed load does not look like an empty list", async () => {
  await renderPasskeys(refuse(500, "internal_error"));

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText("No passkeys yet")).not.toBeOnTheScreen();
});

test("adding a passkey opens the hosted page with a ticket and lists the result", async () => {
  const { api, services } = await renderPasskeys(buildPage());
  await screen.findByText("No passkeys yet");
  services.passkeyBrowser.authorize.mockResolvedValue({ redirect_uri: "koyoi://passkey" });
  api.on("GET /auth/passkeys", buildPage([PASSKEY]));

  await fireEventAsync.press(screen.getByRole("button", { name: "Add a passkey" }));

  expect(await screen.findByText("Synced passkey")).toBeOnTheScreen();
  expect(services.passkeyBrowser.authorize).toHaveBeenCalledWith(`${services.apiUrl}/auth/passkeys/authorize`, {
    locale: "en",
    ticket: "single-use",
  });
});

test("a failure on the hosted page is shown", async () => {
  const { services } = await renderPasskeys(buildPage());
  services.passkeyBrowser.authorize.mockRejectedValue(new Error("state_mismatch"));

  await fireEventAsync.press(screen.getByRole("button", { name: "Add a passkey" }));

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
});

test("a removed passkey leaves the list", async () => {
  const { api } = await renderPasskeys(buildPage([PASSKEY]), { "DELETE /auth/passkeys/passkey-1": null });
  await screen.findByText("Synced passkey");
  api.on("GET /auth/passkeys", buildPage());

  await removePasskey();

  expect(await screen.findByText("No passkeys yet")).toBeOnTheScreen();
});

test("a failed removal keeps the passkey and gives the reason", async () => {
  await renderPasskeys(buildPage([PASSKEY]), { "DELETE /auth/passkeys/:id": refuse(503, "service_unavailable") });

  await removePasskey();

  expect(await screen.findByText(/Koyoi is unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByText("Synced passkey")).toBeOnTheScreen();
});
