import { createMember } from "../support/api";
import { writeStory } from "../support/compose";
import { expect, test } from "../support/fixtures";

test("6. Premium background locked: tapping one opens Premium and sends no post", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await writeStory(page, "Under the stars");

  await page.getByRole("radio", { name: "Starlight, needs Premium" }).click();

  await expect(page.getByRole("heading", { name: "Premium" })).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await expect(page.getByRole("radio", { name: "Plain" })).toBeChecked();
  await expect(page.getByRole("textbox", { name: "Your story" })).toHaveValue("Under the stars");
  expect((await member.api.get(`/users/${member.user.id}/posts`)).items).toEqual([]);
});
