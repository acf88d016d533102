// The development entry point. On a phone it fakes only Billing and Push; the browser preview also gets stand-ins.

import { registerRootComponent } from "expo";
import { Platform } from "react-native";

import App from "../App";
import { createServices } from "../src/services";
import { findApiUrl } from "./apiUrl";

const apiUrl = findApiUrl();

const services = {
  ...createServices({ apiUrl }),
  // Loaded conditionally, because the stand-ins use browser globals.
  ...(Platform.OS === "web" && require("./browser").browserServices),
};

registerRootComponent(() => <App services={services} />);
