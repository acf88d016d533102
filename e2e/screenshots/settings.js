import { createMember } from "../support/api";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

const PASSKEYS = [
  { id: "1", is_synced: true, created_at: "2027-01-04T12:00:00Z", last_used_at: "2027-01-09T12:00:00Z" },
  { id: "2", is_synced: false, created_at: "2026-11-20T12:00:00Z", last_used_at: null },
];

async function openSettings({ openApp, t }, handle) {
  const page = await openApp(await createMember({ handle }));
  await page.getByRole("tab", { name: t("navigation.Profile") }).click();
  await page.getByRole("button", { name: t("settings:title") }).click();
  return page;
}

scene("settings", async ({ openApp, capture, t }) => {
  const page = await openSettings({ openApp, t }, "koyoi_premium");
  const getButton = (key) => page.getByRole("button", { name: t(key) });
  await capture(page, "settings");

  await getButton("settings:display.theme").click();
  await capture(page, "settings-theme");
  await getButton("cancel").click();
  await getButton("settings:signOut.title").click();
  await capture(page, "settings-sign-out");
  await getButton("cancel").click();
  await capture(page, "settings-end");

  await getButton("settings:deleteAccount.title").click();
  await capture(page, "delete-account");
  await getButton("settings:deleteAccount.submit").click();
  await capture(page, "delete-account-confirmation");
});

scene("passkeys", async ({ openApp, capture, t }) => {
  const page = await openSettings({ openApp, t }, "koyoi_demo");
  const getButton = (key) => page.getByRole("button", { name: t(key) });

  await failRequests(page, "/auth/passkeys");
  await getButton("settings:passkeys.title").click();
  await capture(page, "passkeys-error");
  await page.unrouteAll();
  await getButton("retry").click();
  await capture(page, "passkeys-empty");

  await getButton("back").click();
  await stubRequests(page, "/auth/passkeys", { items: PASSKEYS, next_cursor: null });
  await getButton("settings:passkeys.title").click();
  await capture(page, "passkeys");
  await setOffline(page, true);
  await capture(page, "passkeys-offline");
});

scene("passkeys loading", async ({ openApp, capture, t }) => {
  const page = await openSettings({ openApp, t }, "koyoi_demo");
  await stallRequests(page, "/auth/passkeys");
  await page.getByRole("button", { name: t("settings:passkeys.title") }).click();
  await capture(page, "passkeys-loading");
});

scene("app lock", async ({ openApp, capture, t }) => {
  const page = await openSettings({ openApp, t }, "koyoi_demo");
  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: t("settings:appLock.title") }).click();
  await page.getByRole("switch", { name: t("settings:appLock.title"), checked: true }).waitFor();

  await page.reload();
  await page.getByText(t("settings:appLock.locked")).waitFor();
  await capture(page, "app-lock");
});

scene("session expired", async ({ openApp, capture, t }) => {
  const member = await createMember();
  await member.api.post("/auth/sign-out");
  const page = await openApp(member);
  await page.getByText(t("errors:unauthorized")).waitFor();
  await capture(page, "welcome-session-expired");
});
