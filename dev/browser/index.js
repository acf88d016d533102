import { network } from "./network";
import { secureStore } from "./secureStore";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

/** Stand-ins for the services that a browser lacks. */
export const browserServices = {
  network,
  secureStore,
  sharing,
  systemSettings,
};
