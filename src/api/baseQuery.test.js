import { dropConnection, refuse } from "../../test/fakeApi";
import { openTestStore } from "../../test/openTestStore";
import { TEST_TOKEN } from "../../test/prepareDevice";
import { connectionChanged, selectIsOnline } from "../store/deviceSlice";
import { selectEndReason } from "../store/sessionSlice";
import { NETWORK_ERROR } from "./errors";
import { generatedApi } from "./generated/endpoints";

function requestProfile(store) {
  return store.dispatch(generatedApi.endpoints.getMe.initiate());
}

function waitForAbort(request) {
  return new Promise((_resolve, reject) =>
    request.signal.addEventListener("abort", () => reject(request.signal.reason)),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a request carries the session's token", async () => {
  const { store, api } = await openTestStore();

  await requestProfile(store);

  expect(api.getRequests("GET /me")[0].token).toBe(TEST_TOKEN);
});

test("a refusal has its status, code and field", async () => {
  const { store } = await openTestStore({ routes: { "GET /me": refuse(400, "invalid_request", "bio") } });

  const { error } = await requestProfile(store);

  expect(error).toMatchObject({ status: 400, code: "invalid_request", field: "bio" });
});

test.each([
  ["a dropped connection", dropConnection],
  ["a proxy's error page", async () => new Response("<h1>Bad Gateway</h1>", { status: 502 })],
  ["a captive portal's sign-in page", async () => new Response("<h1>Welcome</h1>")],
  ["a proxy's 401", async () => new Response("", { status: 401 })],
])("%s is a network error that keeps the session", async (_name, fetch) => {
  const { store } = await openTestStore({ services: { fetch } });

  const { error } = await requestProfile(store);

  expect(error).toEqual(NETWORK_ERROR);
  expect(selectEndReason(store.getState())).toBeNull();
});

test("a request without an answer times out after 15 seconds", async () => {
  const { store } = await openTestStore({ services: { fetch: waitForAbort } });
  const request = requestProfile(store);

  await jest.advanceTimersByTimeAsync(15_000);

  expect((await request).error).toEqual(NETWORK_ERROR);
});

test("a cancelled request leaves the app online", async () => {
  const { store } = await openTestStore({ services: { fetch: waitForAbort } });
  const request = requestProfile(store);
  await jest.advanceTimersByTimeAsync(0);

  request.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(selectIsOnline(store.getState())).toBe(true);
});

test.each([
  [401, "unauthorized", "expired"],
  [403, "account_banned", "banned"],
])("%i %s ends the session as %s", async (status, code, expectedReason) => {
  const { store } = await openTestStore({ routes: { "GET /me": refuse(status, code) } });

  await requestProfile(store);

  expect(selectEndReason(store.getState())).toBe(expectedReason);
});

test("an unreachable server is polled at growing intervals", async () => {
  const { store, api } = await openTestStore({ routes: { "GET /me": dropConnection, "GET /healthz": dropConnection } });
  await requestProfile(store);

  await jest.advanceTimersByTimeAsync(1000 + 2000 + 4000 + 8000 + 15_000);

  expect(api.getRequests("GET /healthz")).toHaveLength(5);
  expect(selectIsOnline(store.getState())).toBe(false);
});

test("a failed query is repeated once the server answers again", async () => {
  const { store, api } = await openTestStore({ routes: { "GET /me": dropConnection } });
  await requestProfile(store);

  api.on("GET /me", { handle: "hana_22" });
  await jest.advanceTimersByTimeAsync(1500);

  expect(generatedApi.endpoints.getMe.select()(store.getState()).data).toEqual({ handle: "hana_22" });
});

test("a device without a connection does not poll", async () => {
  const { store, api } = await openTestStore({ routes: { "GET /me": dropConnection } });
  store.dispatch(connectionChanged(false));
  await requestProfile(store);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.getRequests("GET /healthz")).toEqual([]);
});
