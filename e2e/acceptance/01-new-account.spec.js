import { createUniqueEmail, signInWithEmail } from "../support/account";
import { expect, test } from "../support/fixtures";

test("1. New account: hana_22 is accepted and Following shows its empty message", async ({ openApp }) => {
  const page = await openApp();

  await signInWithEmail(page, createUniqueEmail());
  await page.getByRole("textbox", { name: "Handle" }).fill("hana_22");
  await expect(page.getByText("That handle is available.")).toBeVisible();
  await page.getByRole("textbox", { name: "Display name" }).fill("Hana");
  await page.getByRole("checkbox", { name: "One-sided" }).click();
  await page.getByRole("button", { name: "Start reading" }).click();

  await expect(page.getByRole("tab", { name: "Following" })).toHaveAttribute("aria-selected", "true");
  await expect(page.getByText("Follow people to fill your timeline")).toBeVisible();
});
