import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { billing } from "./billing";
import { browser } from "./browser";
import { datePicker } from "./datePicker";
import { fileCache } from "./fileCache";
import { localAuthentication } from "./localAuthentication";
import { network } from "./network";
import { notifications } from "./notifications";
import { passkeyBrowser } from "./passkeyBrowser";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";
import { push } from "./push";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

/** Returns the phone's implementation of everything that the app needs from outside JavaScript. */
export function createServices({ apiUrl }) {
  return {
    apiUrl,
    billing,
    browser,
    datePicker,
    fetch: (...args) => fetch(...args),
    fileCache,
    localAuthentication,
    network,
    notifications,
    passkeyBrowser,
    photoFiles,
    photoPicker,
    push,
    secureStore: SecureStore,
    sharing,
    storage: AsyncStorage,
    systemSettings,
    WebSocket,
  };
}
