import { fireEventAsync, screen } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { refuse } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

const PASSKEY_GRANT = { code: "one-time", code_verifier: "verifier", redirect_uri: "koyoi://passkey" };

async function startPasskeySignIn() {
  await fireEventAsync.press(screen.getByRole("checkbox", { name: "I am 17 or older" }));
  await fireEventAsync.press(screen.getByRole("button", { name: "Use a passkey" }));
}

test.each(["Continue with email", "Use a passkey"])("%s requires the age confirmation", async (name) => {
  const { services } = await renderApp({ user: null });

  await fireEventAsync.press(screen.getByRole("button", { name }));

  expect(await screen.findByText(/Confirm your age to continue/)).toBeOnTheScreen();
  expect(screen.queryByText("What's your email?")).not.toBeOnTheScreen();
  expect(services.passkeyBrowser.authorize).not.toHaveBeenCalled();
});

test("the terms open in the app's language", async () => {
  const { services } = await renderApp({ user: null, state: { preferences: { language: "ja" } } });

  await fireEventAsync.press(screen.getByRole("link", { name: "利用規約" }));

  expect(services.browser.open).toHaveBeenCalledWith(`${services.apiUrl}/legal/terms?locale=ja`);
});

test("a passkey signs the member in", async () => {
  const routes = { "POST /auth/passkeys/token": { token: "passkey-token", user: buildMe() } };
  const { api, services } = await renderApp({ user: null, routes });
  services.passkeyBrowser.authorize.mockResolvedValue(PASSKEY_GRANT);

  await startPasskeySignIn();

  expect(await screen.findByText("Follow people to fill your timeline")).toBeOnTheScreen();
  expect(api.getRequests("POST /auth/passkeys/token")[0].body).toEqual(PASSKEY_GRANT);
});

test("a banned member's passkey is refused with the reason", async () => {
  const routes = { "POST /auth/passkeys/token": refuse(403, "account_banned") };
  const { services } = await renderApp({ user: null, routes });
  services.passkeyBrowser.authorize.mockResolvedValue(PASSKEY_GRANT);

  await startPasskeySignIn();

  expect(await screen.findByText(/This account was suspended/)).toBeOnTheScreen();
});

test("an unreachable server shows the retry banner instead of the passkey page", async () => {
  const { services } = await renderApp({ user: null, isConnected: false });

  await startPasskeySignIn();

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(services.passkeyBrowser.authorize).not.toHaveBeenCalled();
});

test("an expired token leads here with an explanation", async () => {
  await renderApp({ routes: { "GET /me": refuse(401, "unauthorized") } });

  expect(await screen.findByText("You've been signed out. Sign in again to continue.")).toBeOnTheScreen();
});
