import { fireEvent, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { buildMe } from "../../test/builders";
import { refuse } from "../../test/fakeApi";
import { TEST_TOKEN } from "../../test/prepareDevice";
import { pressButton } from "../../test/press";
import { renderApp } from "../../test/renderApp";
import { PALETTES } from "../theme/tokens";

function renderSettings(options) {
  return renderApp({ route: ["Settings"], ...options });
}

// An awaited press would wait for the dialog's answer.
function openSignOutDialog() {
  fireEvent.press(screen.getByRole("button", { name: "Sign out" }));
}

test("a member sees no Moderation row", async () => {
  await renderSettings();

  expect(screen.queryByRole("button", { name: "Moderation" })).not.toBeOnTheScreen();
});

test("a moderator sees the Moderation row", async () => {
  await renderSettings({ user: buildMe({ role: "moderator" }) });

  expect(screen.getByRole("button", { name: "Moderation" })).toBeOnTheScreen();
});

test("an active subscription shows its expiry", async () => {
  const entitlement = { premium: true, product_id: "premium_12_months", expires_at: "2099-01-10T12:00:00" };

  await renderSettings({ routes: { "GET /me/entitlement": entitlement } });

  expect(await screen.findByText("Until Jan 10, 2099")).toBeOnTheScreen();
});

test("choosing a theme recolours the screen", async () => {
  await renderSettings({ state: { preferences: { theme: "light" } } });

  await pressButton(/^Theme/);
  await pressButton("Dark");

  expect(await screen.findByRole("heading", { name: "Settings" })).toHaveStyle({ color: PALETTES.dark.text });
});

test("choosing a language translates the screen", async () => {
  await renderSettings();

  await pressButton(/^Language/);
  await pressButton("日本語");

  expect(await screen.findByRole("heading", { name: "設定" })).toBeOnTheScreen();
});

test("a legal page opens in the browser", async () => {
  const { services } = await renderSettings();

  await fireEventAsync.press(screen.getByRole("link", { name: "Privacy policy" }));

  expect(services.browser.open).toHaveBeenCalledWith(`${services.apiUrl}/legal/privacy?locale=en`);
});

test("the export opens the share sheet with the ZIP file", async () => {
  const { services } = await renderSettings({ routes: { "GET /me/export": "archive" } });

  await pressButton(/^Export my data/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      "file:///cache/koyoi-export.zip",
      expect.objectContaining({ mimeType: "application/zip" }),
    ),
  );
});

test("a refused export shows the reason and shares nothing", async () => {
  const { services } = await renderSettings({ routes: { "GET /me/export": refuse(429, "rate_limited") } });

  await pressButton(/^Export my data/);

  expect(await screen.findByText("Too many attempts. Wait a little and try again.")).toBeOnTheScreen();
  expect(services.sharing.shareFile).not.toHaveBeenCalled();
});

test("signing out returns to the welcome screen and revokes the token", async () => {
  const { api } = await renderSettings();

  openSignOutDialog();
  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
  await waitFor(() => expect(api.getRequests("POST /auth/sign-out")).toMatchObject([{ token: TEST_TOKEN }]));
});

test("signing out works offline", async () => {
  await renderSettings({ isConnected: false });

  openSignOutDialog();
  await pressButton("Sign out");

  expect(await screen.findByRole("button", { name: "Continue with email" })).toBeOnTheScreen();
});

test("signing out with a draft warns that it will be erased", async () => {
  await renderSettings({ state: { draft: { body: "Unsent words" } } });

  openSignOutDialog();

  expect(await screen.findByText("Some things haven't been sent")).toBeOnTheScreen();
});

test("a setting that cannot be saved is reported", async () => {
  const { services } = await renderSettings();
  services.storage.multiSet.mockRejectedValue(new Error("Disk full"));

  await pressButton(/^Theme/);
  await pressButton("Dark");

  expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});
