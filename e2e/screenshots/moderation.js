import { createMember, getDemoMember } from "../support/api";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

const QUEUE_PATH = "/moderation/reports";

const QUEUE_STATES = {
  loading: (page) => stallRequests(page, QUEUE_PATH),
  empty: (page) => stubRequests(page, QUEUE_PATH, { items: [], next_cursor: null, open_count: 0 }),
  error: (page) => failRequests(page, QUEUE_PATH),
};

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).first().click();
}

async function openModeration({ openApp, t }, beforeLoad) {
  const page = await openApp(await createMember({ handle: "koyoi_moderator" }), { beforeLoad });
  await page.getByRole("tab", { name: t("navigation.Profile") }).click();
  await pressButton(page, t("profile:settings"));
  await pressButton(page, t("settings:moderation"));
  return page;
}

scene("moderation", async ({ openApp, capture, t }) => {
  const page = await openModeration({ openApp, t });
  await capture(page, "moderation");

  await pressButton(page, t("moderation:actions.ban"));
  await capture(page, "moderation-confirm");
  await pressButton(page, t("cancel"));

  await page.getByRole("tab", { name: t("moderation:tabs.history") }).click();
  await capture(page, "moderation-history");

  await page.getByRole("tab", { name: t("moderation:tabs.events") }).click();
  await capture(page, "moderation-events");

  await pressButton(page, t("events:editor.createTitle"));
  await capture(page, "event-editor");
  await pressButton(page, t("events:editor.publish"));
  await capture(page, "event-editor-invalid");
});

for (const [state, beforeLoad] of Object.entries(QUEUE_STATES)) {
  scene(`moderation ${state}`, async ({ openApp, capture, t }) => {
    await capture(await openModeration({ openApp, t }, beforeLoad), `moderation-${state}`);
  });
}

scene("report", async ({ openApp, capture, t }) => {
  const page = await openApp(await getDemoMember());
  await pressButton(page, t("post:card.menu"));
  await pressButton(page, t("post:menu.report"));
  await page.getByRole("radio", { name: t("moderation:reasons.personal_info") }).click();
  await capture(page, "report");

  await failRequests(page, "/reports");
  await pressButton(page, t("moderation:report.send"));
  await capture(page, "report-error");

  await stubRequests(page, "/reports", {});
  await pressButton(page, t("moderation:report.send"));
  await capture(page, "report-sent");
});
