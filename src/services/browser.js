import { openBrowserAsync } from "expo-web-browser";

export const browser = {
  open: (url) => openBrowserAsync(url),
};
