import { existsSync } from "node:fs";
import path from "node:path";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const API_PORT = Number(process.env.E2E_PORT ?? 8190);
export const APP_PORT = API_PORT + 1;
export const API_URL = `http://localhost:${API_PORT}`;
export const APP_URL = `http://localhost:${APP_PORT}`;

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  return executablePath;
}
