import path from "node:path";

import { createInstance } from "i18next";

import en from "../../src/i18n/en";
import ja from "../../src/i18n/ja";
import { API_URL, ROOT_DIRECTORY } from "./environment";
import { test } from "./fixtures";

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "screenshots");

// Longer than the slowest transition. A capture asserts nothing, so a fixed delay cannot make a test flaky.
const SETTLE_DELAY_MS = 600;

function matchPath(pathname) {
  return (url) => url.origin === API_URL && url.pathname === pathname;
}

/** Leaves the requests to `pathname` unanswered, for a loading state. */
export function stallRequests(page, pathname) {
  return page.route(matchPath(pathname), () => {});
}

/** Answers the requests to `pathname` with `json`, for an empty or extreme state. */
export function stubRequests(page, pathname, json, status = 200) {
  return page.route(matchPath(pathname), (route) => route.fulfill({ status, json }));
}

export function failRequests(page, pathname, { status = 500, code = "internal_error" } = {}) {
  return stubRequests(page, pathname, { code, message: "Failed for a screenshot." }, status);
}

/** Declares a scene, which runs once per variant. */
export const scene = test.extend({
  safeAreaInsets: [{}, { option: true }],

  openApp: async ({ openApp, safeAreaInsets }, use) => {
    await use((member, { beforeLoad, ...options } = {}) =>
      openApp(member, {
        ...options,
        async beforeLoad(page) {
          const session = await page.context().newCDPSession(page);
          await session.send("Emulation.setSafeAreaInsetsOverride", { insets: safeAreaInsets });
          await beforeLoad?.(page);
        },
      }),
    );
  },

  /** Translates a key such as "settings:title" into the variant's language. */
  t: async ({ locale }, use) => {
    const options = { resources: { en, ja }, lng: locale, defaultNS: "common", interpolation: { escapeValue: false } };
    await use(await createInstance().init(options));
  },

  /** `capture(page, name)` writes screenshots/<variant>/<name>.png. */
  capture: async ({ openApp: _openApp }, use, { project }) => {
    await use(async (page, name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        style: "[data-testid=dev-control] { display: none !important }",
      });
    });
  },
});
