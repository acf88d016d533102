import { act, render, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Provider } from "react-redux";

import App from "../App";
import { baseApi } from "../src/api/baseApi";
import { navigationRef } from "../src/navigation/navigationRef";
import { prepareDevice } from "./prepareDevice";

/** Returns the current session's store, which is replaced at sign-in and sign-out. */
export function getStore() {
  return screen.UNSAFE_getByType(Provider).props.store;
}

export function navigate(name, params) {
  return act(async () => navigationRef.navigate(name, params));
}

/** Emits "active", "inactive" or "background" to the listeners that are registered with React Native's mock. */
export function changeAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;
  const listeners = calls.filter(
    ([type], index) => type === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  return act(async () => listeners.forEach(([, listener]) => listener(appState)));
}

const launchedStores = [];

// The query cache's expiry timers would keep the process, and every rendered app, alive.
afterEach(() => launchedStores.splice(0).forEach((store) => store.dispatch(baseApi.util.resetApiState())));

async function launchApp(services, route) {
  render(<App services={services} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (route) await navigate(...route);

  const store = getStore();
  launchedStores.push(store);
  async function restart(nextRoute) {
    screen.unmount();
    await store.close();
    return launchApp(services, nextRoute);
  }
  return { api: services.api, services, store, restart };
}

/**
 * Renders the whole app on a fake device. Takes the options of `prepareDevice`, and `route` as `[name, params]`.
 * `restart` launches the app again on the same device.
 */
export async function renderApp({ route, ...options } = {}) {
  return launchApp(await prepareDevice(options), route);
}
