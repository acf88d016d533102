import { changeAppState } from "./renderApp";

/** Sends the app to the background and brings it back. */
export async function leaveAndReturn() {
  await changeAppState("background");
  await changeAppState("active");
}
