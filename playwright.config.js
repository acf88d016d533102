import { defineConfig } from "@playwright/test";

import { API_PORT, API_URL, APP_PORT, APP_URL, findChromium, ROOT_DIRECTORY } from "./e2e/support/environment";

const STARTUP_TIMEOUT_MS = 10 * 60_000;

const EXPORT_COMMAND = "expo export --platform web --no-minify";
const SERVE_COMMAND = `expo serve --port ${APP_PORT}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.js",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Tokyo",
    colorScheme: "dark",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
      ],
    },
  },
  webServer: [
    {
      name: "server",
      command: "go -C server run ./dev/devserver -ephemeral",
      cwd: ROOT_DIRECTORY,
      env: { LISTEN_ADDRESS: `localhost:${API_PORT}` },
      url: `${API_URL}/readyz`,
      timeout: STARTUP_TIMEOUT_MS,
      // The server drops its temporary database on this signal.
      gracefulShutdown: { signal: "SIGINT", timeout: 15_000 },
    },
    {
      name: "app",
      command: process.env.E2E_REUSE_EXPORT ? SERVE_COMMAND : `${EXPORT_COMMAND} && ${SERVE_COMMAND}`,
      cwd: `${ROOT_DIRECTORY}/dev`,
      url: APP_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
