import { createMember, getDemoMember } from "../support/api";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

async function openNotifications({ openApp, t }, member, { permission = "granted", beforeLoad } = {}) {
  const page = await openApp(member, {
    async beforeLoad(newPage) {
      await newPage.addInitScript((value) => localStorage.setItem("dev:notificationPermission", value), permission);
      // The seeded notifications stay unread for the other scenes.
      await stubRequests(newPage, "/notifications/read", {});
      await beforeLoad?.(newPage);
    },
  });
  await page.getByRole("button", { name: t("navigation.Notifications") }).click();
  return page;
}

scene("notifications", async ({ openApp, capture, t }) => {
  const page = await openNotifications({ openApp, t }, await getDemoMember());
  await capture(page, "notifications");

  await setOffline(page, true);
  await capture(page, "notifications-offline");
});

scene("notifications denied", async ({ openApp, capture, t }) => {
  const member = await getDemoMember();
  const page = await openNotifications({ openApp, t }, member, { permission: "denied" });
  await capture(page, "notifications-denied");

  await page.getByRole("button", { name: t("notifications:openPreferences") }).click();
  await capture(page, "notification-settings");
});

scene("notifications empty", async ({ openApp, capture, t }) => {
  const page = await openNotifications({ openApp, t }, await createMember(), { permission: "undetermined" });
  await capture(page, "notifications-empty");

  await page.getByRole("button", { name: t("notifications:permission.turnOn") }).click();
  await capture(page, "notification-primer");
});

scene("notifications loading", async ({ openApp, capture, t }) => {
  const beforeLoad = (page) => stallRequests(page, "/notifications");
  await capture(await openNotifications({ openApp, t }, await createMember(), { beforeLoad }), "notifications-loading");
});

scene("notifications error", async ({ openApp, capture, t }) => {
  const beforeLoad = (page) => failRequests(page, "/notifications");
  await capture(await openNotifications({ openApp, t }, await createMember(), { beforeLoad }), "notifications-error");
});
