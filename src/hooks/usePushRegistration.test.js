import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { refuse } from "../../test/fakeApi";
import { createFakeNotifications } from "../../test/fakes/notifications";
import { renderApp } from "../../test/renderApp";

const ROUTE = "PUT /push-token";

function waitForRegistration(api, expectedFields) {
  return waitFor(() => expect(api.getRequests(ROUTE).at(-1)?.body).toMatchObject(expectedFields));
}

const turnOffLikes = () => act(async () => fireEvent.press(screen.getByRole("switch", { name: "Likes" })));

test("registers the device token with every toggle on", async () => {
  const { api } = await renderApp();

  await waitForRegistration(api, {
    token: "device-token",
    platform: "ios",
    prefs: { like: true, comment: true, follow: true, event: true },
  });
});

test("registers the member's language", async () => {
  const { api } = await renderApp({ state: { preferences: { language: "ja" } } });

  await waitForRegistration(api, { locale: "ja" });
});

test("registers nothing without permission", async () => {
  const { api } = await renderApp({
    route: ["NotificationSettings"],
    services: { notifications: createFakeNotifications({ permission: "denied" }) },
  });

  await screen.findByText(/^Notifications are off/);

  expect(api.getRequests(ROUTE)).toEqual([]);
});

test("sends a changed toggle", async () => {
  const { api } = await renderApp({ route: ["NotificationSettings"] });

  await turnOffLikes();

  await waitForRegistration(api, { prefs: { like: false, comment: true } });
});

test("sends a toggle that was changed offline when the network returns", async () => {
  const { api, services } = await renderApp({ route: ["NotificationSettings"], isConnected: false });
  await turnOffLikes();

  await act(async () => services.network.setConnected(true));

  await waitForRegistration(api, { prefs: { like: false } });
});

test("says so when the server refuses the registration", async () => {
  await renderApp({ route: ["NotificationSettings"], routes: { [ROUTE]: refuse(503, "service_unavailable") } });

  expect(await screen.findByText(/^Couldn't set up notifications/)).toBeOnTheScreen();
});

test("updates the bell when a push arrives in the foreground", async () => {
  const { api, services } = await renderApp();
  api.on("GET /notifications/unread-count", { unread_count: 1 });

  await act(async () => services.push.receive({ type: "like" }));

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});
