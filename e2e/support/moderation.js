import { openSettings } from "./account";

export async function openModeration(page) {
  await openSettings(page);
  await page.getByRole("button", { name: "Moderation" }).click();
}

/** Presses `buttonName` on the open dialog. */
export async function confirmDialog(page, buttonName) {
  await page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true }).click();
}
