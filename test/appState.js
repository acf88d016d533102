import { act } from "@testing-library/react-native";
import { appStateChanged } from "../src/store/deviceSlice";

export function setAppState(store, appState) {
  return act(async () => store.dispatch(appStateChanged(appState)));
}

/** Sends the app to the background and brings it back. */
export async function leaveAndReturn(store) {
  await setAppState(store, "background");
  await setAppState(store, "active");
}
