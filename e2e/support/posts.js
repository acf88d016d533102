/** Returns the card of the post whose text contains `body`. */
export function getPostCard(page, body) {
  return page.getByRole("article").filter({ hasText: body });
}

/** Searches for the unique `body` and returns its card. Feeds also hold the posts of tests that run in parallel. */
export async function findPostCard(page, body) {
  await page.getByRole("tab", { name: "Search" }).click();
  await page.getByRole("searchbox").fill(body);
  return getPostCard(page, body);
}

export async function openPostDetail(page, body) {
  const card = await findPostCard(page, body);
  await card.getByRole("button", { name: /^Comments/ }).click();
  await page.getByRole("heading", { name: "Story", exact: true }).waitFor();
}
