import { createMember } from "./support/api";
import { expect, test } from "./support/fixtures";
import { findPostCard, getPostCard, openPostDetail } from "./support/posts";

async function chooseMenuAction(page, name) {
  await page.getByRole("button", { name: "Story options" }).click();
  await page.getByRole("button", { name }).click();
}

test("an edit is shown and labelled in Post Detail", async ({ openApp }) => {
  const author = await createMember();
  const post = await author.createPost();
  const page = await openApp(author);
  await openPostDetail(page, post.body);

  await chooseMenuAction(page, "Edit story");
  await page.getByRole("textbox", { name: "Your story" }).fill("We talked until the last train.");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(getPostCard(page, "We talked until the last train.")).toContainText("Edited");
});

test("a deleted post is gone from the list that opened it", async ({ openApp }) => {
  const author = await createMember();
  const post = await author.createPost();
  const page = await openApp(author);
  await openPostDetail(page, post.body);

  await chooseMenuAction(page, "Delete story");
  await page.getByRole("button", { name: "Delete", exact: true }).click();

  await expect(page.getByText("Nothing found")).toBeVisible();
  expect((await author.api.send("GET", `/posts/${post.id}`)).status).toBe(404);
});

test("a hidden anonymous story is no longer served to the reader", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost({ is_anonymous: true });
  const page = await openApp(reader);
  await (await findPostCard(page, post.body)).waitFor();

  await chooseMenuAction(page, "Hide this story");

  await expect(page.getByText("Nothing found")).toBeVisible();
  expect((await reader.api.get(`/search/posts?q=${post.body}`)).items).toEqual([]);
});

test("Home keeps its position after a visit to Post Detail", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  await reader.api.put(`/users/${author.user.id}/follow`);
  const oldestPost = await author.createPost();
  await Promise.all(Array.from({ length: 9 }, () => author.createPost()));
  const page = await openApp(reader);
  const oldestCard = getPostCard(page, oldestPost.body);
  await page.getByRole("article").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(oldestCard).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await oldestCard.getByText(oldestPost.body).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(oldestCard).toBeInViewport();
});
