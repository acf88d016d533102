import { act, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildComment, buildPost } from "../../../test/builders";
import { buildPage, refuse } from "../../../test/fakeApi";
import { renderPostDetail } from "../../../test/renderPost";
import { orderComments } from "../../api/comments";

const LIST_COMMENTS = "GET /posts/:id/comments";

async function renderComment(comment, postFields) {
  const post = buildPost({ comment_count: 1, ...postFields });
  const app = await renderPostDetail(post, { [LIST_COMMENTS]: buildPage([comment]), "DELETE /comments/:id": null });
  await screen.findByText(comment.body);
  return { ...app, post };
}

const openCommentMenu = () => userEvent.press(screen.getByRole("button", { name: "Comment options" }));

test("the anonymous author's comment shows only Author", async () => {
  await renderComment(buildComment({ author: null, is_post_author: true }), { author: null, is_anonymous: true });

  expect(screen.getByText("Author")).toBeOnTheScreen();
  expect(screen.queryByRole("link")).toBeNull();
});

test.each([
  ["another member's comment", {}, {}, ["Mute @maple_leaf", "Report"]],
  ["a comment under the member's post", {}, { is_own: true }, ["Mute @maple_leaf", "Report", "Delete comment"]],
  ["the member's own comment", { is_own: true }, {}, ["Delete comment"]],
  ["an anonymous author's comment", { author: null, is_post_author: true }, {}, ["Report"]],
])("the menu of %s offers its own actions", async (_kind, commentFields, postFields, expectedActions) => {
  await renderComment(buildComment(commentFields), postFields);

  await openCommentMenu();

  expect(screen.getAllByText(/./).map((text) => text.props.children)).toEqual([...expectedActions, "Cancel"]);
});

test("a deleted comment leaves the list", async () => {
  const comment = buildComment({ is_own: true });
  await renderComment(comment);

  await openCommentMenu();
  await userEvent.press(screen.getByRole("button", { name: "Delete comment" }));
  await userEvent.press(screen.getByRole("button", { name: "Delete" }));

  await waitFor(() => expect(screen.queryByText(comment.body)).toBeNull());
});

test("a higher live count loads the new comment", async () => {
  const comment = buildComment();
  const { api, services, post } = await renderComment(comment);
  api.on(LIST_COMMENTS, buildPage([comment, buildComment({ body: "Just arrived" })]));

  await act(async () =>
    services.WebSocket.instances.at(-1).receive("post:counts", { postId: post.id, like_count: 0, comment_count: 2 }),
  );

  expect(await screen.findByText("Just arrived")).toBeOnTheScreen();
});

test("a sent comment stays listed while later pages are not loaded", async () => {
  const post = buildPost({ comment_count: 45 });
  const firstPage = buildPage([buildComment()], "next");
  const { services } = await renderPostDetail(post, {
    [LIST_COMMENTS]: ({ query }) => (query.cursor ? refuse(500, "internal_error") : firstPage),
    "POST /posts/:id/comments": ({ body }) => buildComment(body),
  });
  await userEvent.paste(screen.getByLabelText("Comment"), "Good luck");
  await userEvent.press(screen.getByRole("button", { name: "Send" }));
  await screen.findByText("Good luck");

  await act(async () =>
    services.WebSocket.instances.at(-1).receive("post:counts", { postId: post.id, like_count: 0, comment_count: 46 }),
  );

  await screen.findByText("46 comments");
  expect(screen.getByText("Good luck")).toBeOnTheScreen();
});

test("a count of comments that the member cannot see gets no heading", async () => {
  await renderPostDetail(buildPost({ comment_count: 1 }));

  await screen.findByText("No comments yet");
  expect(screen.queryByText("1 comment")).toBeNull();
});

test("failed comments do not look like no comments", async () => {
  await renderPostDetail(buildPost(), { [LIST_COMMENTS]: refuse(500, "internal_error") });

  expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText("No comments yet")).toBeNull();
});

test("a comment sent before the last page loaded is listed once, at the end", () => {
  const [first, second, sent] = [1, 2, 3].map((day) => buildComment({ created_at: `2027-01-0${day}T12:00:00Z` }));

  expect(orderComments([first, sent, second, sent])).toEqual([first, second, sent]);
});
