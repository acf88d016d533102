import { createMember } from "../support/api";
import { expect, test } from "../support/fixtures";
import { openModeration } from "../support/moderation";

async function reportPost(page, post) {
  await page.getByRole("article").filter({ hasText: post.body }).getByRole("button", { name: "Story options" }).click();
  await page.getByRole("dialog").getByText("Report").click();
  await page.getByRole("radio", { name: "Harassment" }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText("Thanks for telling us")).toBeVisible();
  await page.close();
}

test("12. Reports: three reports hide a post from all feeds and put it in the moderation queue", async ({
  openApp,
}) => {
  const [author, reader, ...reporters] = await Promise.all(Array.from({ length: 5 }, () => createMember()));
  const moderator = await createMember({ role: "moderator" });
  const post = await author.createPost({ category: "secret" });
  for (const member of [reader, ...reporters]) {
    await member.api.put(`/users/${author.user.id}/follow`);
  }

  for (const reporter of reporters) {
    await reportPost(await openApp(reporter), post);
  }

  for (const feedPath of ["/feeds/following", "/feeds/new", "/feeds/new?category=secret"]) {
    const { items } = await reader.api.get(feedPath);
    expect(items.map(({ id }) => id)).not.toContain(post.id);
  }
  await expect((await openApp(reader)).getByText("Follow people to fill your timeline")).toBeVisible();
  const page = await openApp(moderator);
  await openModeration(page);
  const queueItem = page.getByRole("article").filter({ hasText: post.body });
  await expect(queueItem).toContainText("Post · 3 reports");
  await expect(queueItem).toContainText("Auto-hidden");
});
