import { createMember } from "../support/api";
import { pressPost, writeStory } from "../support/compose";
import { API_URL } from "../support/environment";
import { expect, test } from "../support/fixtures";

async function openPremiumFromCompose(page) {
  await writeStory(page, "Under the stars");
  await page.getByRole("radio", { name: "Starlight, needs Premium" }).click();
}

async function returnAndSelectStarlight(page) {
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("radio", { name: "Starlight", exact: true }).click();
  await expect(page.getByRole("radio", { name: "Starlight", exact: true })).toBeChecked();
}

test("7. Purchase: the monthly term unlocks the backgrounds, and Restore unlocks a second device", async ({
  openApp,
}) => {
  const member = await createMember();
  const firstPage = await openApp(member);
  // The second device never learns the entitlement by itself, so only Restore can unlock it.
  const secondPage = await openApp(await createMember({ handle: member.user.handle }), {
    beforeLoad: (page) => page.route(`${API_URL}/me/entitlement`, () => {}),
  });

  await openPremiumFromCompose(firstPage);
  await firstPage.getByRole("radio", { name: /Monthly/ }).click();
  await firstPage.getByRole("button", { name: "Purchase" }).click();
  await returnAndSelectStarlight(firstPage);
  await pressPost(firstPage);
  await expect(firstPage.getByRole("heading", { name: "Story", exact: true })).toBeVisible();
  expect(await member.api.get("/me/entitlement")).toMatchObject({ premium: true, product_id: "premium_monthly" });

  await openPremiumFromCompose(secondPage);
  await secondPage.getByRole("button", { name: "Restore" }).click();
  await returnAndSelectStarlight(secondPage);
});
