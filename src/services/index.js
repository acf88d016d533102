import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { browser } from "./browser";
import { imageCache } from "./imageCache";
import { network } from "./network";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

/** Returns the phone's implementation of everything that the app needs from outside JavaScript. */
export function createServices({ apiUrl }) {
  return {
    apiUrl,
    browser,
    fetch: (...args) => fetch(...args),
    imageCache,
    network,
    secureStore: SecureStore,
    sharing,
    storage: AsyncStorage,
    systemSettings,
  };
}
