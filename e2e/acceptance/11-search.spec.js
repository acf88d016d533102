import { createMember, createUniqueName } from "../support/api";
import { expect, test } from "../support/fixtures";
import { getPostCard } from "../support/posts";

test("11. Search: デート lists matching posts, and one letter shows a hint without searching", async ({ openApp }) => {
  const member = await createMember();
  const post = await member.createPost({ body: `昨日は初デートでした ${createUniqueName()}` });
  const page = await openApp(member);
  const searchedQueries = [];
  page.on("request", (request) => {
    const url = new URL(request.url());
    if (url.pathname.startsWith("/search/")) searchedQueries.push(url.searchParams.get("q"));
  });
  await page.getByRole("tab", { name: "Search" }).click();
  await page.clock.install();

  await page.getByRole("searchbox").fill("デ");
  await expect(page.getByText("Type at least 2 characters")).toBeVisible();
  await page.clock.fastForward(1000);
  await page.getByRole("searchbox").fill("デート");

  await expect(getPostCard(page, post.body)).toBeVisible();
  expect(searchedQueries).toEqual(["デート"]);
});
