import { screen, userEvent } from "@testing-library/react-native";

import { buildPost } from "../../../test/builders";
import { refuse } from "../../../test/fakeApi";
import { renderPostCard } from "../../../test/renderPost";

const ANONYMOUS = { author: null, is_anonymous: true };
const EMPTY_FEED_TITLE = "Follow people to fill your timeline";

async function pressButtons(...names) {
  for (const name of names) await userEvent.press(await screen.findByRole("button", { name }));
}

test.each([
  ["a named post", {}, ["Mute @maple_leaf", "Report"]],
  ["an anonymous post", ANONYMOUS, ["Hide this story", "Report"]],
  ["the member's own post", { is_own: true }, ["Edit story", "Delete story"]],
  ["the member's own anonymous post", { ...ANONYMOUS, is_own: true }, ["Edit story", "Delete story"]],
])("the menu of %s offers its own actions", async (_kind, fields, expectedActions) => {
  await renderPostCard(buildPost(fields));

  await pressButtons("Story options");

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual([...expectedActions, "Cancel"]);
});

test("cancelling a deletion sends nothing", async () => {
  const { api } = await renderPostCard(buildPost({ is_own: true }));

  await pressButtons("Story options", "Delete story", "Cancel");

  expect(api.getRequests("DELETE /posts/:id")).toEqual([]);
});

test("a failed deletion keeps the post and says so", async () => {
  const post = buildPost({ is_own: true });
  await renderPostCard(post, { "DELETE /posts/:id": refuse(500, "internal_error") });

  await pressButtons("Story options", "Delete story", "Delete");

  expect(await screen.findByText("Something went wrong. Please try again.")).toBeOnTheScreen();
  expect(screen.getByText(post.body)).toBeOnTheScreen();
});

test("muting removes the author's post", async () => {
  await renderPostCard(buildPost(), { "PUT /users/:id/mute": null });

  await pressButtons("Story options", "Mute @maple_leaf", "Mute");

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test("hiding removes an anonymous post", async () => {
  await renderPostCard(buildPost(ANONYMOUS), { "PUT /posts/:id/hide": null });

  await pressButtons("Story options", "Hide this story");

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test("Undo brings a hidden post back", async () => {
  const post = buildPost(ANONYMOUS);
  await renderPostCard(post, { "PUT /posts/:id/hide": null, "DELETE /posts/:id/hide": null });
  await pressButtons("Story options", "Hide this story");
  await screen.findByText(EMPTY_FEED_TITLE);

  await pressButtons("Undo");

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test("Report opens the reasons", async () => {
  await renderPostCard(buildPost());

  await pressButtons("Story options", "Report");

  expect(screen.getAllByRole("radio")).toHaveLength(5);
});
