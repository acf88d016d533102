// The development entry point. On a phone it fakes only Billing and Push; the browser preview also gets stand-ins.

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../App";
import { createServices } from "../src/services";
import { createBilling } from "../src/services/billing/createBilling";
import { loadCredentials } from "../src/store/sessionLifecycle";
import { findApiUrl } from "./apiUrl";
import PurchaseControl from "./fakes/PurchaseControl";
import { createFakePush } from "./fakes/push";
import { createFakeStorefront } from "./fakes/storefront";

const apiUrl = findApiUrl();

const deviceServices = {
  ...createServices({ apiUrl }),
  // Loaded conditionally, because the stand-ins use browser globals.
  ...(Platform.OS === "web" && require("./browser").browserServices),
};

const storefront = createFakeStorefront({
  apiUrl,
  storage: deviceServices.storage,
  getStoreAccount: async () => (await loadCredentials(deviceServices)).userId,
});

const services = { ...deviceServices, billing: createBilling(storefront), push: createFakePush() };

function DevelopmentApp() {
  return (
    <>
      <App services={services} />
      <PurchaseControl storefront={storefront} />
    </>
  );
}

registerRootComponent(DevelopmentApp);
