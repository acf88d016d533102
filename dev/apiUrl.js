import Constants from "expo-constants";

import { parseApiUrl } from "../src/utils/apiUrl";

const DEFAULT_PORT = 8080;

/** The development server runs on the computer that serves this bundle, unless a setting names another address. */
export function findApiUrl() {
  // The browser tests define KOYOI_API_URL, so that one export serves any port.
  const configuredUrl = globalThis.KOYOI_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return parseApiUrl(configuredUrl);

  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri ?? globalThis.location.host}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_PORT}`;
}
