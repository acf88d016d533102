import path from "node:path";

import { test as baseTest, expect } from "@playwright/test";

import { API_URL, APP_URL, EXPORT_DIRECTORY } from "./environment";

export { expect };

function buildStorageState({ token, user }) {
  const localStorage = [
    { name: "secure/credentials", value: JSON.stringify({ token, userId: user.id }) },
    { name: `account/${user.id}/session`, value: JSON.stringify({ version: 0, data: { user } }) },
  ];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

function fulfillFromExport(route) {
  const { pathname } = new URL(route.request().url());
  return route.fulfill({ path: path.join(EXPORT_DIRECTORY, pathname === "/" ? "index.html" : decodeURI(pathname)) });
}

/** Switches airplane mode. The app's own files stay available, as on a phone, so the page can be reloaded. */
export async function setOffline(page, isOffline) {
  const context = page.context();
  // Chromium treats a page that a route served as public, and would block its requests to localhost.
  await context.grantPermissions(["local-network-access"]);
  if (isOffline) await context.route(`${APP_URL}/**`, fulfillFromExport);
  await context.setOffline(isOffline);
  if (!isOffline) await context.unroute(`${APP_URL}/**`);
}

export const test = baseTest.extend({
  /**
   * `openApp(member, options)` opens the app on a new device and resolves to its page. Without `member` it is a fresh
   * installation. `options` are browser context options, plus `beforeLoad(page)`. An uncaught error fails the test.
   */
  openApp: async ({ browser }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (member, { beforeLoad, ...contextOptions } = {}) => {
      const storageState = member ? buildStorageState(member) : undefined;
      const context = await browser.newContext({ storageState, ...contextOptions });
      contexts.push(context);
      context.on("weberror", (webError) => pageErrors.push(webError.error().stack));
      await context.addInitScript((url) => (globalThis.KOYOI_API_URL = url), API_URL);

      const page = await context.newPage();
      await beforeLoad?.(page);
      await page.goto("/");
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, "uncaught errors in the app").toEqual([]);
  },
});
