import { screen, userEvent } from "@testing-library/react-native";

import { buildMe, buildPost } from "../../test/builders";
import { buildPage, neverRespond } from "../../test/fakeApi";
import { renderApp } from "../../test/renderApp";

function renderCategory(options) {
  return renderApp({
    route: ["Tabs", { screen: "Category" }],
    routes: { "GET /feeds/new": ({ query }) => buildPage([buildPost({ body: `A ${query.category} story` })]) },
    ...options,
  });
}

test("the member's interests come first among the chips", async () => {
  await renderCategory({ user: buildMe({ interests: ["advice", "married"] }) });

  const chips = await screen.findAllByRole("radio");

  expect(chips[0]).toHaveTextContent("Married");
  expect(chips[1]).toHaveTextContent("Advice");
  expect(chips[2]).toHaveTextContent("Mutual love");
});

test("the first interest is shown at the start", async () => {
  await renderCategory({ user: buildMe({ interests: ["married"] }) });

  expect(await screen.findByText("A married story")).toBeOnTheScreen();
});

test("a chip shows its category's stories", async () => {
  await renderCategory();

  await userEvent.press(await screen.findByRole("radio", { name: "Secret love" }));

  expect(await screen.findByText("A secret story")).toBeOnTheScreen();
});

test("the previous category's stories are not shown while the next loads", async () => {
  const { api } = await renderCategory();
  await screen.findByText("A mutual story");
  api.on("GET /feeds/new", neverRespond);

  await userEvent.press(screen.getByRole("radio", { name: "Secret love" }));

  expect(screen.queryByText("A mutual story")).toBeNull();
});

test("an empty category invites the first story", async () => {
  await renderCategory({ routes: {} });

  expect(await screen.findByText("Be the first to write in Mutual love.")).toBeOnTheScreen();
});
