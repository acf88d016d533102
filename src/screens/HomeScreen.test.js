import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { FlashList } from "@shopify/flash-list";
import { RefreshControl } from "react-native";

import { buildPost } from "../../test/builders";
import { buildPage, neverRespond, refuse } from "../../test/fakeApi";
import { changeAppState, renderApp } from "../../test/renderApp";
import { TAB_ROLE } from "../components/ui/Touchable";

const FOLLOWING = "GET /feeds/following";
const EMPTY_TITLE = "Follow people to fill your timeline";

function buildFeed(body, nextCursor) {
  return buildPage([buildPost({ body })], nextCursor);
}

function pullToRefresh() {
  return act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
}

test("an empty Following feed leads to New", async () => {
  await renderApp({ routes: { "GET /feeds/new": buildFeed("A new story") } });
  await screen.findByText(EMPTY_TITLE);

  await userEvent.press(screen.getByRole("button", { name: "See new stories" }));

  expect(await screen.findByText("A new story")).toBeOnTheScreen();
});

test("a loading feed shows skeletons", async () => {
  await renderApp({ routes: { [FOLLOWING]: neverRespond } });

  expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("a failed feed does not look empty", async () => {
  await renderApp({ routes: { [FOLLOWING]: refuse(500, "internal_error") } });

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText(EMPTY_TITLE)).toBeNull();
});

test("Retry loads a failed feed", async () => {
  const { api } = await renderApp({ routes: { [FOLLOWING]: refuse(500, "internal_error") } });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.on(FOLLOWING, buildFeed("A story"));

  await userEvent.press(retryButton);

  expect(await screen.findByText("A story")).toBeOnTheScreen();
});

test("pulling down loads newer stories", async () => {
  const { api } = await renderApp({ routes: { [FOLLOWING]: buildFeed("An old story") } });
  await screen.findByText("An old story");
  api.on(FOLLOWING, buildFeed("A newer story"));

  await pullToRefresh();

  expect(await screen.findByText("A newer story")).toBeOnTheScreen();
});

test("pulling down reloads the event banner", async () => {
  const { api } = await renderApp();
  await screen.findByText(EMPTY_TITLE);

  await pullToRefresh();

  await waitFor(() => expect(api.getRequests("GET /events")).toHaveLength(2));
});

test("a failed refresh keeps the stories under a banner", async () => {
  const { api } = await renderApp({ routes: { [FOLLOWING]: buildFeed("A story") } });
  await screen.findByText("A story");
  api.on(FOLLOWING, refuse(503, "service_unavailable"));

  await pullToRefresh();

  expect(await screen.findByText("Couldn't refresh.")).toBeOnTheScreen();
  expect(screen.getByText("A story")).toBeOnTheScreen();
});

test("going offline keeps the stories under a banner", async () => {
  const { services } = await renderApp({ routes: { [FOLLOWING]: buildFeed("A story") } });
  await screen.findByText("A story");

  await act(async () => services.network.setConnected(false));

  expect(await screen.findByText("You're offline. Showing saved stories.")).toBeOnTheScreen();
  expect(screen.getByText("A story")).toBeOnTheScreen();
});

test("reaching the end loads the next page", async () => {
  const pages = { first: buildFeed("Page one", "second"), second: buildFeed("Page two") };

  await renderApp({ routes: { [FOLLOWING]: ({ query }) => pages[query.cursor ?? "first"] } });

  expect(await screen.findByText("Page two")).toBeOnTheScreen();
});

test("a failed next page can be retried", async () => {
  const firstPage = buildFeed("Page one", "second");
  const { api } = await renderApp({
    routes: { [FOLLOWING]: ({ query }) => (query.cursor ? refuse(500, "internal_error") : firstPage) },
  });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  api.on(FOLLOWING, buildFeed("Page two"));

  await userEvent.press(retryButton);

  expect(await screen.findByText("Page two")).toBeOnTheScreen();
});

test("pressing the Home tab again scrolls to the top", async () => {
  await renderApp({ routes: { [FOLLOWING]: buildFeed("A story") } });
  await screen.findByText("A story");
  const scrollToTop = jest.spyOn(screen.UNSAFE_getByType(FlashList).props.ref.current, "scrollToTop");

  fireEvent.press(screen.getByRole(TAB_ROLE, { name: "Home" }));

  await waitFor(() => expect(scrollToTop).toHaveBeenCalled());
});

describe("returning from the background", () => {
  afterEach(() => jest.spyOn(Date, "now").mockRestore());

  async function returnAfter(minuteCount) {
    await changeAppState("background");
    jest.spyOn(Date, "now").mockReturnValue(Date.now() + minuteCount * 60_000);
    await changeAppState("active");
  }

  test("reloads the feed after an hour", async () => {
    const { api } = await renderApp({ routes: { [FOLLOWING]: buildFeed("An old story") } });
    await screen.findByText("An old story");
    api.on(FOLLOWING, buildFeed("A new story"));

    await returnAfter(60);

    expect(await screen.findByText("A new story")).toBeOnTheScreen();
  });

  test("keeps the feed after a minute", async () => {
    const { api } = await renderApp({ routes: { [FOLLOWING]: buildFeed("An old story") } });
    await screen.findByText("An old story");

    await returnAfter(1);

    expect(api.getRequests(FOLLOWING)).toHaveLength(1);
  });
});

test("refreshing Following also refreshes the stored New feed", async () => {
  const { api, store } = await renderApp({ routes: { "GET /feeds/new": buildFeed("By a member banned since") } });
  const getStoredPosts = () => store.getState().feedCache.pages.new?.items;
  await waitFor(() => expect(getStoredPosts()).toHaveLength(1));
  api.on("GET /feeds/new", buildPage());

  await pullToRefresh();

  await waitFor(() => expect(getStoredPosts()).toEqual([]));
});
