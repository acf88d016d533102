import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { browser } from "./browser";
import { fileCache } from "./fileCache";
import { localAuthentication } from "./localAuthentication";
import { network } from "./network";
import { passkeyBrowser } from "./passkeyBrowser";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";
import { screenProtection } from "./screenProtection";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

/** Returns the phone's implementation of everything that the app needs from outside JavaScript. */
export function createServices({ apiUrl }) {
  return {
    apiUrl,
    browser,
    fetch: (...args) => fetch(...args),
    fileCache,
    localAuthentication,
    network,
    passkeyBrowser,
    photoFiles,
    photoPicker,
    screenProtection,
    secureStore: SecureStore,
    sharing,
    storage: AsyncStorage,
    systemSettings,
  };
}
