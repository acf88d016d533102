import { fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";

import { buildComment, buildPost } from "../../../test/builders";
import { dropConnection, refuse } from "../../../test/fakeApi";
import { renderPostDetail } from "../../../test/renderPost";

const CREATE_COMMENT = "POST /posts/:id/comments";

const acceptComment = ({ body }) => buildComment({ ...body, is_own: true });
const getInput = () => screen.getByLabelText("Comment");

function renderComposer(reply = acceptComment) {
  return renderPostDetail(buildPost(), { [CREATE_COMMENT]: reply });
}

async function sendComment(text) {
  fireEvent.changeText(getInput(), text);
  await userEvent.press(await screen.findByRole("button", { name: "Send", disabled: false }));
}

test("a sent comment moves from the box to the list", async () => {
  await renderComposer();

  await sendComment("  Good luck!\r\n");

  expect(await screen.findByText("Good luck!")).toBeOnTheScreen();
  await waitFor(() => expect(getInput()).toHaveDisplayValue(""));
});

test("500 characters are accepted", async () => {
  await renderComposer();

  await sendComment("❤️‍🔥".repeat(500));

  expect(await screen.findByText("❤️‍🔥".repeat(500))).toBeOnTheScreen();
});

test("501 characters are refused without a request", async () => {
  const { api } = await renderComposer();

  await sendComment("❤️‍🔥".repeat(501));

  expect(await screen.findByRole("alert")).toBeOnTheScreen();
  expect(api.getRequests(CREATE_COMMENT)).toEqual([]);
});

test("the counter counts grapheme clusters", async () => {
  await renderComposer();

  fireEvent.changeText(getInput(), "नमस्ते");

  expect(await screen.findByText("3/500")).toBeOnTheScreen();
});

test("whitespace alone cannot be sent", async () => {
  await renderComposer();

  fireEvent.changeText(getInput(), " 　\n");

  expect(await screen.findByRole("button", { name: "Send" })).toBeDisabled();
});

test("Enter does not send the comment", async () => {
  const { api } = await renderComposer();

  await userEvent.type(getInput(), "すき{Enter}", { submitEditing: true });

  expect(api.getRequests(CREATE_COMMENT)).toEqual([]);
});

test.each([
  [refuse(429, "daily_limit_reached"), "Limit reached, try again tomorrow"],
  [refuse(403, "comments_closed"), "Comments are closed on this story."],
  [dropConnection, "Can't reach Koyoi. Check your connection and try again."],
])("a failed comment keeps its text and shows the reason (%#)", async (reply, expectedMessage) => {
  await renderComposer(reply);

  await sendComment("Good luck!");

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
  expect(getInput()).toHaveDisplayValue("Good luck!");
});

test.each([
  ["repeats the id of unchanged text", "Good luck!", 1],
  ["gives changed text a new id", "Best of luck!", 2],
])("a retry %s", async (_behaviour, retriedText, expectedIdCount) => {
  const { api } = await renderComposer(dropConnection);
  await sendComment("Good luck!");
  await screen.findByRole("alert");
  api.on(CREATE_COMMENT, acceptComment);

  await sendComment(retriedText);
  await screen.findByText(retriedText);

  expect(new Set(api.getRequests(CREATE_COMMENT).map(({ body }) => body.id)).size).toBe(expectedIdCount);
});

test("text typed during the request stays in the box", async () => {
  let sendReply;
  await renderComposer((request) => new Promise((resolve) => (sendReply = () => resolve(acceptComment(request)))));
  await sendComment("Good luck!");

  fireEvent.changeText(getInput(), "Good luck!And");
  sendReply();

  await waitFor(() => expect(getInput()).toHaveDisplayValue("And"));
});

test("closed comments replace the box", async () => {
  await renderPostDetail(buildPost({ allow_comments: false }));

  expect(screen.getByText("Comments are closed on this story.")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Comment")).toBeNull();
});

test("leaving with an unsent comment asks first", async () => {
  await renderComposer();
  fireEvent.changeText(getInput(), "Good luck!");

  await userEvent.press(screen.getByRole("button", { name: "Back" }));
  await userEvent.press(await screen.findByRole("button", { name: "Keep editing" }));

  expect(getInput()).toHaveDisplayValue("Good luck!");
});
