import "./styles.css";

import { maybeCompleteAuthSession } from "expo-web-browser";

import { datePicker } from "./datePicker";
import { fileCache } from "./fileCache";
import { localAuthentication } from "./localAuthentication";
import { network } from "./network";
import { notifications } from "./notifications";
import { photoFiles } from "./photoFiles";
import { photoPicker } from "./photoPicker";
import { secureStore } from "./secureStore";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

// In the passkey popup, this hands the redirect back to the window that opened it.
maybeCompleteAuthSession();

/** Stand-ins for the services that a browser lacks. */
export const browserServices = {
  datePicker,
  fileCache,
  localAuthentication,
  network,
  notifications,
  photoFiles,
  photoPicker,
  secureStore,
  sharing,
  systemSettings,
};
