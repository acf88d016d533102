import { defineConfig } from "@playwright/test";

import testConfig from "../../playwright.config";

const DEVICES = [
  { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 } },
  { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
];

// One project per variant, named like "dark-en-390".
const projects = ["dark", "light"].flatMap((colorScheme) =>
  ["en", "ja"].flatMap((locale) =>
    DEVICES.map((device) => ({
      name: `${colorScheme}-${locale}-${device.viewport.width}`,
      use: { ...device, colorScheme, locale, deviceScaleFactor: 2, reducedMotion: "reduce" },
    })),
  ),
);

export default defineConfig({
  ...testConfig,
  testDir: ".",
  testMatch: "*.js",
  testIgnore: "playwright.config.js",
  outputDir: "../../test-results",
  projects,
});
