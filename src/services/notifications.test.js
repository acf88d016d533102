import * as Notifications from "expo-notifications";
import { notifications } from "./notifications";

const mockScheduledRequests = new Map();

jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [...mockScheduledRequests.values()],
  scheduleNotificationAsync: jest.fn(async (request) => mockScheduledRequests.set(request.identifier, request)),
  cancelScheduledNotificationAsync: async (identifier) => mockScheduledRequests.delete(identifier),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

beforeEach(() => mockScheduledRequests.clear());

function buildReminders(...identifiers) {
  const instant = new Date("2098-02-14T09:00:00Z");
  return identifiers.map((identifier) => ({ identifier, instant, title: "Reminder", body: "Today", data: {} }));
}

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true, status: "denied" }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the permission %j as %s", async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expectedPermission);
});

test("replacing the reminders cancels those that are no longer planned", async () => {
  await notifications.replaceReminders(buildReminders("a", "b"));

  await notifications.replaceReminders(buildReminders("b", "c"));

  expect([...mockScheduledRequests.keys()]).toEqual(["b", "c"]);
});

test("clearing during a replacement leaves no reminder", async () => {
  let clearing;
  Notifications.scheduleNotificationAsync.mockImplementationOnce(async () => {
    clearing = notifications.clear();
  });

  await notifications.replaceReminders(buildReminders("a", "b", "c"));
  await clearing;

  expect(mockScheduledRequests.size).toBe(0);
});

test("a failed replacement does not block the next one", async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Scheduling failed."));
  await expect(notifications.replaceReminders(buildReminders("a"))).rejects.toThrow();

  await notifications.replaceReminders(buildReminders("b"));

  expect([...mockScheduledRequests.keys()]).toEqual(["b"]);
});

test("the tap that started the app is reported and then forgotten", () => {
  const data = { type: "reminder", date: "2098-02-14" };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  notifications.onTap(listener);

  expect(listener).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
