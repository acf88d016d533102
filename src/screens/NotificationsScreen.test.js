import { screen, waitFor } from "@testing-library/react-native";
import { buildPage, refuse } from "../../test/fakeApi";
import { createFakeNotifications } from "../../test/fakes/notifications";
import { leaveAndReturn } from "../../test/appState";
import { buildNotification } from "../../test/notificationBuilders";
import { pressButton } from "../../test/press";
import { renderApp } from "../../test/renderApp";
import { navigationRef } from "../navigation/navigationRef";

function renderNotifications({ items = [], permission, routes } = {}) {
  return renderApp({
    route: ["Notifications"],
    routes: { "GET /notifications": buildPage(items), "POST /notifications/read": null, ...routes },
    services: { notifications: createFakeNotifications({ permission }) },
  });
}

describe("the list", () => {
  test("separates today's notifications from earlier ones", async () => {
    await renderNotifications({
      items: [buildNotification(), buildNotification({ created_at: "2021-02-14T12:00:00Z" })],
    });

    expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
    expect(screen.getByRole("heading", { name: "Earlier" })).toBeOnTheScreen();
  });

  test.each([
    ["like", /Maple liked your story/, "PostDetail", "postId"],
    ["comment", /Maple commented/, "PostDetail", "postId"],
    ["follow", /Maple followed you/, "UserProfile", "userId"],
    ["event", /Winter has started/, "Event", "eventId"],
  ])("opens the target of a notification of type %s", async (type, label, routeName, parameterName) => {
    const notification = buildNotification({ type, preview: "Winter" });
    await renderNotifications({ items: [notification] });

    await pressButton(label);

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: routeName,
      params: { [parameterName]: notification.target_id },
    });
  });

  test("explains an empty list", async () => {
    await renderNotifications();

    expect(await screen.findByText("All quiet tonight")).toBeOnTheScreen();
  });

  test("offers a retry when loading fails", async () => {
    await renderNotifications({ routes: { "GET /notifications": refuse(500, "internal_error") } });

    expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("links to the push toggles", async () => {
    await renderNotifications();

    await pressButton("Notification settings");

    expect(screen.getByRole("switch", { name: "Likes" })).toBeOnTheScreen();
  });
});

describe("unread notifications", () => {
  test("are counted on the bell", async () => {
    await renderApp({ routes: { "GET /notifications/unread-count": { unread_count: 3 } } });

    expect(await screen.findByRole("button", { name: "Notifications, 3 unread" })).toBeOnTheScreen();
  });

  test("are marked as read up to the newest one on screen", async () => {
    const items = [buildNotification(), buildNotification({ created_at: "2021-02-14T12:00:00Z" })];

    const { api } = await renderNotifications({ items });

    await waitFor(() =>
      expect(api.getRequests("POST /notifications/read")).toMatchObject([{ body: { until: items[0].created_at } }]),
    );
  });

  test("keep their dot while the member reads the list", async () => {
    const { api } = await renderNotifications({ items: [buildNotification(), buildNotification({ read: true })] });

    await waitFor(() => expect(api.getRequests("POST /notifications/read")).toHaveLength(1));

    expect(screen.getAllByRole("button", { name: /^Unread, / })).toHaveLength(1);
  });
});

describe("the permission", () => {
  test("when denied, links to system settings", async () => {
    const { services } = await renderNotifications({ permission: "denied" });

    await pressButton("Settings");

    expect(services.systemSettings.open).toHaveBeenCalled();
  });

  test("is read again on return from system settings", async () => {
    const { services } = await renderNotifications({ permission: "denied" });
    await screen.findByText(/^Notifications are off/);
    services.notifications.permission = "granted";

    await leaveAndReturn();

    expect(screen.queryByText(/^Notifications are off/)).not.toBeOnTheScreen();
  });

  test.each([
    ["Turn on notifications", 1],
    ["Not now", 0],
  ])("after %j in the primer, is requested %i times", async (answer, expectedCallCount) => {
    const { services } = await renderNotifications({ permission: "undetermined" });

    await pressButton("Turn on");
    await pressButton(answer);

    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(expectedCallCount);
  });
});
