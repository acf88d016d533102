export async function openModeration(page) {
  await page.getByRole("tab", { name: "Profile" }).click();
  await page.getByRole("button", { name: "Settings" }).click();
  await page.getByRole("button", { name: "Moderation" }).click();
}

/** Presses `buttonName` on the open dialog. */
export async function confirmDialog(page, buttonName) {
  await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click();
}
