import { createMember, createUniqueName } from "./support/api";
import { expect, test } from "./support/fixtures";
import { openModeration } from "./support/moderation";

async function pickDate(page, label, date) {
  await page
    .getByRole("button", { name: `${label}, ` })
    .first()
    .click();
  await page.getByRole("dialog").getByLabel(label).fill(date);
  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

// An event that started now would notify the members of every other running test.
test("a moderator publishes an upcoming event", async ({ openApp }) => {
  const title = createUniqueName("Event");
  const page = await openApp(await createMember({ role: "moderator" }));
  await openModeration(page);
  await page.getByRole("tab", { name: "Events" }).click();
  await page.getByRole("button", { name: "New event" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByLabel("Hashtag").fill("FirstSnow");
  await pickDate(page, "Starts", "2098-12-01");
  await pickDate(page, "Ends", "2098-12-24");

  await page.getByRole("button", { name: "Publish" }).click();

  await expect(page.getByRole("button", { name: title })).toContainText("Dec 1 – Dec 24, 2098");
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
