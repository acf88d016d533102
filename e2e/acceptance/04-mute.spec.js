import { randomUUID } from "node:crypto";

import { createMember, createUniqueName } from "../support/api";
import { expect, test } from "../support/fixtures";

test("4. Mute: the muted member's posts and comments disappear, and their comment is rejected", async ({ openApp }) => {
  const [muter, muted] = await Promise.all([createMember(), createMember()]);
  const mutedComment = createUniqueName("Comment");
  const muterPost = await muter.createPost();
  const mutedPost = await muted.createPost();
  await muted.api.post(`/posts/${muterPost.id}/comments`, { id: randomUUID(), body: mutedComment });
  await muter.api.put(`/users/${muted.user.id}/follow`);
  await muted.api.put(`/users/${muter.user.id}/follow`);
  const [muterPage, mutedPage] = await Promise.all([openApp(muter), openApp(muted)]);
  await mutedPage.getByText(muterPost.body).click();
  await mutedPage.getByRole("textbox", { name: "Comment" }).fill("One more thing");

  await muterPage.getByRole("link", { name: `${muted.user.display_name}'s profile` }).click();
  await muterPage.getByRole("button", { name: "Profile options" }).click();
  await muterPage.getByRole("button", { name: "Mute", exact: true }).click();
  const dialog = muterPage.getByRole("dialog").filter({ hasText: "They won't be told." });
  await dialog.getByRole("button", { name: "Mute" }).click();
  await muterPage.getByRole("button", { name: "Back" }).click();

  await expect(muterPage.getByText("Follow people to fill your timeline")).toBeVisible();
  await muterPage.getByRole("tab", { name: "New" }).click();
  await expect(muterPage.getByRole("article").first()).toBeVisible();
  await expect(muterPage.getByText(mutedPost.body)).toHaveCount(0);

  await muterPage.getByRole("tab", { name: "Profile" }).click();
  await muterPage.getByRole("article").getByText(muterPost.body).click();
  await expect(muterPage.getByText("No comments yet")).toBeVisible();
  await expect(muterPage.getByText(mutedComment)).toHaveCount(0);

  await mutedPage.getByRole("button", { name: "Send" }).click();
  await expect(mutedPage.getByText("Comments are closed on this story.")).toBeVisible();
});
