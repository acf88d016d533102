import { createMember } from "./support/api";
import { expect, setOffline, test } from "./support/fixtures";

/** Resolves once the page has asked its socket for the counts of `postId`. */
async function waitForSubscription(page, postId) {
  const socket = await page.waitForEvent("websocket");
  await socket.waitForEvent("framesent", ({ payload }) => payload.includes(postId));
}

test("a like updates the count on another member's open screen", async ({ openApp }) => {
  const [author, reader, liker] = await Promise.all([createMember(), createMember(), createMember()]);
  const post = await author.createPost();
  await reader.api.put(`/users/${author.user.id}/follow`);
  await liker.api.put(`/users/${author.user.id}/follow`);
  let subscription;
  const readerPage = await openApp(reader, {
    beforeLoad(page) {
      subscription = waitForSubscription(page, post.id);
    },
  });
  await subscription;
  const likerPage = await openApp(liker);

  await likerPage.getByRole("button", { name: "Like, 0" }).click();

  await expect(readerPage.getByRole("button", { name: "Like, 1" })).toBeVisible();
});

test("a notification that was sent while offline appears on reconnect", async ({ openApp }) => {
  const [member, follower] = await Promise.all([createMember(), createMember()]);
  const page = await openApp(member);
  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
  await setOffline(page, true);
  await follower.api.put(`/users/${member.user.id}/follow`);

  await setOffline(page, false);

  await expect(page.getByRole("button", { name: "Notifications, 1 unread" })).toBeVisible();
});

test("opening Notifications clears the bell's badge", async ({ openApp }) => {
  const [member, follower] = await Promise.all([createMember(), createMember()]);
  await follower.api.put(`/users/${member.user.id}/follow`);
  const page = await openApp(member);

  await page.getByRole("button", { name: "Notifications, 1 unread" }).click();
  await page.getByRole("button", { name: "followed you" }).waitFor();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Notifications", exact: true })).toBeVisible();
});
