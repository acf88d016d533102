import { createMember } from "../support/api";
import { expect, test } from "../support/fixtures";
import { findPostCard } from "../support/posts";

test("5. Like count: liking and unliking twice quickly restores the original count", async ({ openApp }) => {
  const [author, reader] = await Promise.all([createMember(), createMember()]);
  const post = await author.createPost();
  await author.api.put(`/posts/${post.id}/like`);
  const page = await openApp(reader);
  const card = await findPostCard(page, post.body);
  // The first request is held until the last tap, so that the taps overlap it however fast the server is.
  let releaseRequests;
  const taps = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(`**/posts/${post.id}/like`, (route) => taps.then(() => route.continue()));

  for (const name of ["Like, 1", "Unlike, 2", "Like, 1", "Unlike, 2"]) {
    await card.getByRole("button", { name, exact: true }).click();
  }
  const unlikeResponse = page.waitForResponse((response) => response.request().method() === "DELETE");
  releaseRequests();
  await unlikeResponse;

  await expect(card.getByRole("button", { name: "Like, 1", exact: true })).toBeVisible();
  expect(await reader.api.get(`/posts/${post.id}`)).toMatchObject({ like_count: 1, is_liked: false });
});
