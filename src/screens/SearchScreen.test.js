import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildAuthor, buildPost } from "../../test/builders";
import { buildPage } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";
import { TAB_ROLE } from "../components/ui/Touchable";

const SEARCH_ROUTE = ["Tabs", { screen: "Search" }];

function renderSearch(options) {
  return renderApp({
    route: SEARCH_ROUTE,
    routes: {
      "GET /search/posts": ({ query }) =>
        buildPage(query.q === "でーと" ? [buildPost({ body: "昨日は初デートでした" })] : []),
      "GET /search/users": buildPage([buildAuthor({ display_name: "Momo" })]),
    },
    ...options,
  });
}

function renderRecentSearches(queries) {
  return renderSearch({ state: { recentSearches: { queries } } });
}

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByPlaceholderText("Search stories and people"), text);
}

test("a result marks the match under the server's folding rules", async () => {
  await renderSearch();

  await typeQuery("でーと");

  expect(await screen.findByText("デート")).toHaveStyle({ fontWeight: "700" });
});

test.each([
  ["で", "Type at least 2 characters"],
  [" ❤️‍🔥 ", "Type at least 2 characters"],
  ["あ".repeat(101), "Use 100 characters or fewer"],
])("a query outside 2 to 100 characters shows a hint (%#)", async (query, expectedHint) => {
  await renderSearch();

  await typeQuery(query);

  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});

test("only the text at which typing pauses is searched, without outer spaces", async () => {
  const { api } = await renderSearch();
  const input = await screen.findByPlaceholderText("Search stories and people");

  ["で", "でー", "でーと　"].forEach((text) => fireEvent.changeText(input, text));
  await screen.findByText("昨日は初デートでした");

  expect(api.getRequests("GET /search/posts").map(({ query }) => query.q)).toEqual(["でーと"]);
});

test("a query without matches says that nothing was found", async () => {
  await renderSearch();

  await typeQuery("zz");

  expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

test("Users lists the matching members", async () => {
  await renderSearch();
  await typeQuery("mo");

  await userEvent.press(screen.getByRole(TAB_ROLE, { name: "Users" }));

  expect(await screen.findByRole("button", { name: /Momo/ })).toBeOnTheScreen();
});

test("a search is remembered after a restart", async () => {
  const { restart } = await renderSearch();
  await typeQuery("でーと");
  fireEvent(screen.getByDisplayValue("でーと"), "blur");

  await restart(SEARCH_ROUTE);

  expect(await screen.findByRole("button", { name: "でーと" })).toBeOnTheScreen();
});

test("a recent query searches again", async () => {
  await renderRecentSearches(["でーと"]);

  await userEvent.press(await screen.findByRole("button", { name: "でーと" }));

  expect(await screen.findByText("昨日は初デートでした")).toBeOnTheScreen();
});

test("one recent query can be removed", async () => {
  await renderRecentSearches(["first", "second"]);

  await userEvent.press(await screen.findByRole("button", { name: "Remove first" }));

  expect(screen.queryByText("first")).toBeNull();
  expect(screen.getByText("second")).toBeOnTheScreen();
});

test("all recent queries can be cleared", async () => {
  await renderRecentSearches(["first", "second"]);

  await userEvent.press(await screen.findByRole("button", { name: "Clear all" }));

  expect(screen.queryByText("Recent searches")).toBeNull();
});
