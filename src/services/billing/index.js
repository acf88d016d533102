import { Platform } from "react-native";

import { StoreBilling } from "../../../modules/store-billing";
import { createAppStore } from "./appStore";
import { createBilling } from "./createBilling";
import { createPlayStore } from "./playStore";

const createStorefront = Platform.select({ ios: createAppStore, android: createPlayStore });

export const billing = createBilling(StoreBilling && createStorefront(StoreBilling));
