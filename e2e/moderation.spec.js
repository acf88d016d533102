import { createMember } from "./support/api";
import { expect, test } from "./support/fixtures";
import { confirmDialog, openModeration } from "./support/moderation";

async function createReportedPost() {
  const [author, reporter] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost();
  await reporter.api.post("/reports", { target_type: "post", target_id: post.id, reason: "spam" });
  return { author, reporter, post };
}

async function actOnPost(page, post, buttonName, confirmationName = buttonName) {
  await page.getByRole("article").filter({ hasText: post.body }).getByRole("button", { name: buttonName }).click();
  await confirmDialog(page, confirmationName);
}

test("a moderator hides a post and restores it from the history", async ({ openApp }) => {
  const { reporter, post } = await createReportedPost();
  const getPostStatus = async () => (await reporter.api.send("GET", `/posts/${post.id}`)).status;
  const page = await openApp(await createMember({ role: "moderator" }));
  await openModeration(page);
  await actOnPost(page, post, "Hide");
  await expect.poll(getPostStatus).toBe(404);

  await page.getByRole("tab", { name: "History" }).click();
  await actOnPost(page, post, "Undo", "Restore");

  await expect.poll(getPostStatus).toBe(200);
});

test("a ban signs the author's open app out", async ({ openApp }) => {
  const { author, post } = await createReportedPost();
  const authorPage = await openApp(author);
  await expect(authorPage.getByRole("tab", { name: "Profile" })).toBeVisible();
  const page = await openApp(await createMember({ role: "moderator" }));
  await openModeration(page);

  await actOnPost(page, post, "Ban");

  await expect(authorPage.getByRole("button", { name: "Continue with email" })).toBeVisible();
});
