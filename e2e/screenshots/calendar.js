import { randomUUID } from "node:crypto";
import { createMember, getDemoMember } from "../support/api";
import { pickPhotos } from "../support/compose";
import { API_URL } from "../support/environment";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests } from "../support/scenes";

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).click();

async function openCalendar({ openApp, t }, member, options) {
  const page = await openApp(member, options);
  await pressButton(page, t("navigation.Calendar"));
  return page;
}

async function attachPhoto(page, t) {
  const artwork = await fetch(`${API_URL}/media/background-fireworks.jpg`);
  const buffer = Buffer.from(await artwork.arrayBuffer());
  const addButton = page.getByRole("button", { name: t("calendar:editor.addPhoto"), exact: true });
  await pickPhotos(page, addButton, { name: "photo.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("button", { name: t("calendar:editor.removePhoto") }).waitFor();
}

scene("calendar", async ({ openApp, capture, t }) => {
  const page = await openCalendar({ openApp, t }, await getDemoMember());
  const countdown = page.getByRole("button", { name: t("calendar:countdown.elapsedUnit", { count: 2 }) }).first();
  await countdown.waitFor();
  await capture(page, "calendar");

  await countdown.click();
  await capture(page, "calendar-anniversaries");
  await page.getByRole("dialog").getByRole("button", { name: /·/ }).first().click();
  await capture(page, "calendar-anniversary-day");

  await page.getByRole("button", { name: t("calendar:grid.chooseMonth") }).click();
  await capture(page, "calendar-month-picker");
});

scene("calendar editor", async ({ openApp, capture, t }) => {
  const page = await openCalendar({ openApp, t }, await createMember());
  await capture(page, "calendar-empty");
  await setOffline(page, true);

  await pressButton(page, t("calendar:addEntry"));
  await capture(page, "calendar-editor");
  await pressButton(page, t("save"));
  await capture(page, "calendar-editor-invalid");

  await page.getByRole("textbox", { name: t("calendar:editor.title") }).fill(t("calendar:editor.titlePlaceholder"));
  await page.getByRole("switch", { name: t("calendar:editor.allDay") }).click();
  await page.getByRole("switch", { name: t("calendar:reminder.toggle") }).click();
  await pressButton(page, t("notifications:primer.decline"));
  await capture(page, "calendar-editor-reminder");

  await page.getByRole("textbox", { name: t("calendar:editor.note") }).fill(t("calendar:day.emptyMessage"));
  await attachPhoto(page, t);
  await page.getByRole("button", { name: t("calendar:day.photo"), exact: true }).scrollIntoViewIfNeeded();
  await capture(page, "calendar-editor-photo");

  await pressButton(page, t("save"));
  await capture(page, "calendar-offline");
});

scene("calendar editor without permission", async ({ openApp, capture, t }) => {
  const beforeLoad = (page) => page.addInitScript(() => localStorage.setItem("dev:notificationPermission", "denied"));
  const page = await openCalendar({ openApp, t }, await createMember(), { beforeLoad });
  await pressButton(page, t("calendar:addEntry"));
  await page.getByText(t("notifications:permission.denied.reminders")).scrollIntoViewIfNeeded();
  await capture(page, "calendar-editor-denied");
});

scene("calendar with long text", async ({ openApp, capture, t }) => {
  const member = await createMember();
  await member.api.put(`/calendar/entries/${randomUUID()}`, {
    base_version: 0,
    title: t("calendar:editor.titlePlaceholder").padEnd(60, ` ${t("calendar:editor.titlePlaceholder")}`),
    note: "".padEnd(2000, t("calendar:day.emptyMessage")),
    date: "1987-09-30",
    tag: "anniversary",
    repeats_yearly: true,
  });
  const page = await openCalendar({ openApp, t }, member);
  await page.getByRole("button", { name: /·/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: /·/ }).click();
  await capture(page, "calendar-long-text");
});

scene("calendar loading", async ({ openApp, capture, t }) => {
  const beforeLoad = (page) => stallRequests(page, "/calendar/entries");
  await capture(await openCalendar({ openApp, t }, await createMember(), { beforeLoad }), "calendar-loading");
});

scene("calendar error", async ({ openApp, capture, t }) => {
  const beforeLoad = (page) => failRequests(page, "/calendar/entries");
  await capture(await openCalendar({ openApp, t }, await createMember(), { beforeLoad }), "calendar-error");
});
