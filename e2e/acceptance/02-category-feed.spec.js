import { createMember, createUniqueName } from "../support/api";
import { pressPost, writeStory } from "../support/compose";
import { expect, test } from "../support/fixtures";

// Tests share one server, so no other test may post in One-sided.
test("2. Category feed: a one-sided post is on top of its category and appears in New", async ({ openApp }) => {
  const body = createUniqueName("Story");
  const page = await openApp(await createMember());

  await writeStory(page, body, "One-sided");
  await pressPost(page);
  await page.getByRole("button", { name: "Back" }).click();

  await page.getByRole("tab", { name: "Category" }).click();
  await page.getByRole("radio", { name: "One-sided" }).click();
  await expect(page.getByRole("article").first()).toContainText(body);

  await page.getByRole("tab", { name: "Home" }).click();
  await page.getByRole("tab", { name: "New" }).click();
  // Concurrent tests may have posted since, and the list mounts only the rows near the viewport.
  await expect(async () => {
    const isListed = await page.getByRole("article").filter({ hasText: body }).isVisible();
    if (!isListed) await page.getByRole("article").last().scrollIntoViewIfNeeded();
    expect(isListed).toBe(true);
  }).toPass();
});
