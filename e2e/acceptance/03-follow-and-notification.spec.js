import { createMember } from "../support/api";
import { expect, test } from "../support/fixtures";

test("3. Follow and notification: a followed member's post is in Following, and they are notified", async ({
  openApp,
}) => {
  const follower = await createMember();
  const author = await createMember();
  const authorPage = await openApp(author);
  const followerPage = await openApp(follower);

  await followerPage.getByRole("tab", { name: "Search" }).click();
  await followerPage.getByRole("searchbox").fill(author.user.handle);
  await followerPage.getByRole("tab", { name: "Users" }).click();
  await followerPage.getByText(`@${author.user.handle}`).click();
  await followerPage.getByRole("button", { name: "Follow", exact: true }).click();
  await authorPage.getByRole("button", { name: "Notifications, 1 unread" }).click();
  const post = await author.createPost();
  await followerPage.reload();

  await expect(followerPage.getByRole("tab", { name: "Following", selected: true })).toBeVisible();
  await expect(followerPage.getByRole("article")).toContainText([post.body]);
  await expect(authorPage.getByRole("button", { name: `${follower.user.display_name} followed you` })).toBeVisible();
});
