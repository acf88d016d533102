import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** Returns the device capabilities that the entry point passed to `App`. `src/services/index.js` lists them. */
export function useServices() {
  return use(ServicesContext);
}
