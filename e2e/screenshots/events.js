import { getDemoMember } from "../support/api";
import { setOffline } from "../support/fixtures";
import { failRequests, scene, stallRequests, stubRequests } from "../support/scenes";

const EMPTY_PAGE = { items: [], next_cursor: null };

const LIST_STATES = {
  loading: (page) => stallRequests(page, "/events"),
  empty: (page) => stubRequests(page, "/events", EMPTY_PAGE),
  error: (page) => failRequests(page, "/events"),
};

async function openEvents({ openApp, t }, beforeLoad) {
  const page = await openApp(await getDemoMember(), { beforeLoad });
  await page.getByRole("button", { name: t("navigation.Events"), exact: true }).click();
  return page;
}

scene("events", async ({ openApp, capture, t }) => {
  const page = await openEvents({ openApp, t });
  await capture(page, "events");

  await page.getByRole("button", { name: "#MidnightConfessions" }).click();
  await capture(page, "event");

  await setOffline(page, true);
  await capture(page, "event-offline");
});

for (const [state, beforeLoad] of Object.entries(LIST_STATES)) {
  scene(`events ${state}`, async ({ openApp, capture, t }) => {
    await capture(await openEvents({ openApp, t }, beforeLoad), `events-${state}`);
  });
}
