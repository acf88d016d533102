import { createMember, createUniqueName } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openModeration } from "./support/moderation";

test("members are notified of an event that a moderator publishes", async ({ openApp }) => {
  const title = createUniqueName("Event");
  const member = await createMember();
  const page = await openApp(await createMember({ role: "moderator" }));
  await openModeration(page);
  await page.getByRole("tab", { name: "Events" }).click();
  await page.getByRole("button", { name: "New event" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByLabel("Hashtag").fill("FirstSnow");

  await page.getByRole("button", { name: "Publish" }).click();

  await expect(page.getByRole("button", { name: title })).toBeVisible();
  await expect
    .poll(async () => (await member.api.get("/notifications")).items)
    .toContainEqual(expect.objectContaining({ type: "event", preview: title }));
});

test("a story written from an event's page is listed on that page", async ({ openApp }) => {
  const body = createUniqueName("Story");
  const page = await openApp(await createMember());
  await page.getByRole("button", { name: "Events", exact: true }).click();
  await page.getByRole("button", { name: "#MidnightConfessions" }).click();
  await page.getByRole("button", { name: "Write for this event" }).click();
  await page.getByLabel("Your story").fill(body);

  await page.getByRole("button", { name: "Post", exact: true }).click();
  await expect(page.getByRole("heading", { name: "Story", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("heading", { name: "Event", exact: true })).toBeVisible();
  await expect(page.getByRole("article").filter({ hasText: body })).toBeVisible();
});
