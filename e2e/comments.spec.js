import { randomUUID } from "node:crypto";

import { createMember } from "./support/api";
import { expect, test } from "./support/fixtures";
import { getPostCard, openPostDetail } from "./support/posts";

const getCommentBox = (page) => page.getByRole("textbox", { name: "Comment" });

async function sendComment(page, text) {
  await getCommentBox(page).fill(text);
  await page.getByRole("button", { name: "Send" }).click();
}

test("a comment is counted on the card that opened the post", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost();
  const page = await openApp(reader);
  await openPostDetail(page, post.body);

  await sendComment(page, "Tell them tonight.");
  await expect(page.getByRole("listitem")).toContainText("Tell them tonight.");
  await page.getByRole("button", { name: "Back" }).click();

  await expect(getPostCard(page, post.body).getByRole("button", { name: "Comments, 1" })).toBeVisible();
});

test("a sent comment scrolls into view below a long thread", async ({ openApp }) => {
  const member = await createMember();
  const post = await member.createPost();
  for (let index = 0; index < 15; index += 1) {
    await member.api.post(`/posts/${post.id}/comments`, { id: randomUUID(), body: `Earlier comment ${index}` });
  }
  const page = await openApp(member);
  await openPostDetail(page, post.body);
  await page.getByText("Earlier comment 0").waitFor();

  await sendComment(page, "The latest comment");

  await expect(page.getByRole("listitem").getByText("The latest comment")).toBeInViewport();
});

test("confirming a Japanese conversion with Enter sends nothing", async ({ openApp }) => {
  const member = await createMember();
  const post = await member.createPost();
  const page = await openApp(member);
  await openPostDetail(page, post.body);
  const session = await page.context().newCDPSession(page);
  await getCommentBox(page).focus();

  await session.send("Input.imeSetComposition", { text: "すき", selectionStart: 2, selectionEnd: 2 });
  await session.send("Input.dispatchKeyEvent", { type: "rawKeyDown", key: "Enter", windowsVirtualKeyCode: 229 });
  await session.send("Input.insertText", { text: "好き" });
  await page.keyboard.insertText("です");
  await page.getByRole("button", { name: "Send" }).click();

  await expect(page.getByRole("listitem")).toContainText("好きです");
  expect((await member.api.get(`/posts/${post.id}/comments`)).items).toHaveLength(1);
});

test("the author of an anonymous story comments as Author only", async ({ openApp }) => {
  const author = await createMember();
  const post = await author.createPost({ is_anonymous: true });
  const page = await openApp(author);
  await openPostDetail(page, post.body);

  await sendComment(page, "Thank you all.");

  await expect(page.getByRole("listitem")).toHaveText("AuthorJust nowThank you all.");
});

test("a post's author deletes another member's comment", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost();
  await reader.api.post(`/posts/${post.id}/comments`, { id: randomUUID(), body: "Something unkind." });
  const page = await openApp(author);
  await openPostDetail(page, post.body);

  await page.getByRole("button", { name: "Comment options" }).click();
  await page.getByRole("button", { name: "Delete comment" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("No comments yet")).toBeVisible();
  expect((await reader.api.get(`/posts/${post.id}/comments`)).items).toEqual([]);
});
