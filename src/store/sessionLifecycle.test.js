import { buildMe, buildPost } from "../../test/builders";
import { buildPage } from "../../test/fakeApi";
import { openTestStore } from "../../test/openTestStore";
import { TEST_TOKEN } from "../../test/prepareDevice";
import { feedsApi } from "../api/feeds";
import { generatedApi } from "../api/generated/endpoints";
import { selectDraft } from "./draftSlice";
import { selectThemePreference } from "./preferencesSlice";
import { selectCurrentUser, selectToken, sessionEnded, signedIn } from "./sessionSlice";

const DRAFT_STATE = { draft: { body: "Unsent words" } };

function listAccountKeys(services) {
  return [...services.storage.items.keys()].filter((key) => key.startsWith("account/"));
}

test("a saved session opens without a request", async () => {
  const user = buildMe();

  const { store } = await openTestStore({ user, isConnected: false });

  expect(selectCurrentUser(store.getState())).toEqual(user);
  expect(selectToken(store.getState())).toBe(TEST_TOKEN);
});

test("a token left in the keychain by an earlier installation is discarded", async () => {
  const device = await openTestStore();
  device.services.storage.items.clear();

  const { store, services } = await device.restart();

  expect(selectToken(store.getState())).toBeNull();
  expect(services.secureStore.items.size).toBe(0);
});

test("a sign-in survives a restart", async () => {
  const user = buildMe();
  const device = await openTestStore({ user: null });
  const signedInDevice = await device.changeSession(signedIn({ token: "new-token", user }));

  const { store } = await signedInDevice.restart();

  expect(store.getState().session).toMatchObject({ token: "new-token", user });
});

test.each(["signed_out", "deleted"])(
  "ending as %s erases the account's storage, unsent work included",
  async (reason) => {
    const device = await openTestStore({ state: { ...DRAFT_STATE, recentSearches: { queries: ["デート"] } } });

    const { services } = await device.changeSession(sessionEnded(reason));

    expect(listAccountKeys(services)).toEqual([]);
  },
);

test("signing out erases the account's photos, reminders and cached files", async () => {
  const user = buildMe();
  const device = await openTestStore({ user });
  await device.services.photoFiles.save(user.id);
  await device.services.notifications.replaceReminders([{ title: "Anniversary" }]);

  const { services } = await device.changeSession(sessionEnded("signed_out"));

  expect(services.photoFiles.paths.size).toBe(0);
  expect(services.notifications.reminders).toEqual([]);
  expect(services.fileCache.clear).toHaveBeenCalled();
});

test("signing out keeps the device's preferences", async () => {
  const device = await openTestStore({ state: { preferences: { theme: "light" } } });

  const { store } = await device.changeSession(sessionEnded("signed_out"));

  expect(selectThemePreference(store.getState())).toBe("light");
});

test("an expired token keeps unsent work for the same account", async () => {
  const user = buildMe();
  const device = await openTestStore({ user, state: DRAFT_STATE });
  const signedOutDevice = await device.changeSession(sessionEnded("expired"));

  const { store } = await signedOutDevice.changeSession(signedIn({ token: "new-token", user }));

  expect(selectDraft(store.getState()).body).toBe("Unsent words");
});

test("another account does not see the unsent work that an expired token left", async () => {
  const device = await openTestStore({ state: DRAFT_STATE });
  const signedOutDevice = await device.changeSession(sessionEnded("expired"));

  const { store } = await signedOutDevice.changeSession(signedIn({ token: "new-token", user: buildMe() }));

  expect(selectDraft(store.getState()).body).toBe("");
});

test("an expired token cancels reminders even when unsent work stays", async () => {
  const device = await openTestStore({ state: DRAFT_STATE });
  await device.services.notifications.replaceReminders([{ title: "Our anniversary" }]);

  const { services } = await device.changeSession(sessionEnded("expired"));

  expect(services.notifications.reminders).toEqual([]);
});

test("an expired token clears cached files even when unsent work stays", async () => {
  const device = await openTestStore({ state: DRAFT_STATE });

  const { services } = await device.changeSession(sessionEnded("expired"));

  expect(services.fileCache.clear).toHaveBeenCalled();
});

test("an expired token with nothing unsent erases the account's storage", async () => {
  const device = await openTestStore();

  const { services } = await device.changeSession(sessionEnded("expired"));

  expect(listAccountKeys(services)).toEqual([]);
});

test("a response that arrives after sign-out is neither shown nor stored", async () => {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  const device = await openTestStore({ routes: { "GET /feeds/following": () => response } });
  const { listFollowingFeed } = feedsApi.endpoints;
  const request = device.store.dispatch(listFollowingFeed.initiate());
  const { store, services } = await device.changeSession(sessionEnded("signed_out"));

  respond(buildPage([buildPost()]));
  await request;

  expect(listFollowingFeed.select()(store.getState()).data).toBeUndefined();
  expect(listAccountKeys(services)).toEqual([]);
});

test("work that outlives its session is not sent with the next account's token", async () => {
  const device = await openTestStore();
  const signedOutDevice = await device.changeSession(sessionEnded("signed_out"));
  await signedOutDevice.changeSession(signedIn({ token: "next-token", user: buildMe() }));

  await device.store.dispatch(generatedApi.endpoints.createPost.initiate({ postCreation: { body: "Late" } }));

  expect(device.api.getRequests("POST /posts")[0].token).toBeUndefined();
});
