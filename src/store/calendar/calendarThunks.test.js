import { acceptEntry, buildCalendarState, buildEntry, buildRemoteEntry } from "../../../test/calendarBuilders";
import { buildMe } from "../../../test/builders";
import { refuse } from "../../../test/fakeApi";
import { openTestStore } from "../../../test/openTestStore";
import { selectHasUnsentWork } from "../persistedSlices";
import { sessionEnded, signedIn } from "../sessionSlice";
import { selectCalendar, selectEntries, selectEntry } from "./calendarSlice";
import { saveEntry, syncCalendar } from "./calendarThunks";

function openStoreWithEntries(entries, routes) {
  return openTestStore({ state: { calendar: buildCalendarState(entries) }, routes });
}

test("an entry saved offline is still pending after a restart", async () => {
  const { store, restart } = await openTestStore({ isConnected: false });
  const values = buildEntry({ note: "written on the train" });
  await store.dispatch(saveEntry({ id: values.id, values }));

  const { store: restartedStore } = await restart();

  expect(selectEntries(restartedStore.getState())).toMatchObject([{ note: values.note, sync_state: "pending" }]);
});

test("a sync with no changes is one request, from the last version", async () => {
  const entries = Array.from({ length: 5000 }, () => buildEntry());
  const { store, api } = await openTestStore({ state: { calendar: { ...buildCalendarState(entries), cursor: 5000 } } });

  await store.dispatch(syncCalendar());

  expect(api.getRequests(".*")).toMatchObject([{ path: "/calendar/entries", query: { since_version: "5000" } }]);
});

test("the pulled entries and their version survive a restart", async () => {
  const remoteEntry = buildRemoteEntry({ version: 7 });
  const { store, restart } = await openTestStore({
    routes: { "GET /calendar/entries": { items: [remoteEntry], has_more: false } },
  });
  await store.dispatch(syncCalendar());

  const { store: restartedStore } = await restart();

  expect(selectCalendar(restartedStore.getState())).toMatchObject({
    cursor: 7,
    entries: { [remoteEntry.id]: remoteEntry },
  });
});

test("overlapping syncs send a pending entry once", async () => {
  const { store, api } = await openStoreWithEntries([buildEntry({ sync_state: "pending" })], {
    "PUT /calendar/entries/:id": acceptEntry,
  });

  await Promise.all([store.dispatch(syncCalendar()), store.dispatch(syncCalendar())]);

  expect(api.getRequests("PUT /calendar/entries/:id")).toHaveLength(1);
});

test("a server error leaves the entry for the next sync", async () => {
  const entry = buildEntry({ sync_state: "pending" });
  const { store, api } = await openStoreWithEntries([entry], {
    "PUT /calendar/entries/:id": refuse(503, "service_unavailable"),
  });
  await store.dispatch(syncCalendar());

  api.on("PUT /calendar/entries/:id", acceptEntry);
  await store.dispatch(syncCalendar());

  expect(selectEntry(store.getState(), entry.id).sync_state).toBe("synced");
});

test("a photo whose file is gone is a refusal, which the member can fix", async () => {
  const entry = buildEntry({ sync_state: "pending", photo_path: "user/gone.jpg" });
  const { store } = await openStoreWithEntries([entry]);

  await store.dispatch(syncCalendar());

  expect(selectEntry(store.getState(), entry.id).refusal_code).toBe("photo_missing");
});

test.each([
  ["pending", true],
  ["synced", false],
])("a %s entry counts as unsent work: %s", async (syncState, expectedResult) => {
  const { store } = await openStoreWithEntries([buildEntry({ sync_state: syncState })]);

  expect(selectHasUnsentWork(store.getState())).toBe(expectedResult);
});

test.each(["signed_out", "expired"])("after a session ends as %s, the next account sees no entry", async (reason) => {
  const device = await openStoreWithEntries([buildEntry(), buildEntry({ sync_state: "pending" })]);
  const signedOutDevice = await device.changeSession(sessionEnded(reason));

  const { store } = await signedOutDevice.changeSession(signedIn({ token: "next-token", user: buildMe() }));

  expect(selectEntries(store.getState())).toEqual([]);
});

test("signing out erases the entries from storage", async () => {
  const entry = buildEntry({ sync_state: "pending" });
  const device = await openStoreWithEntries([entry]);

  const { services } = await device.changeSession(sessionEnded("signed_out"));

  expect([...services.storage.items.values()].join()).not.toContain(entry.title);
});
