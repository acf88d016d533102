import { expect } from "@playwright/test";

import { pickPhotos } from "./compose";

export function openCalendar(page) {
  return page.getByRole("button", { name: "Memory calendar" }).click();
}

/** Adds an entry on the selected day. `photoPath` is a file to attach. */
export async function addEntry(page, title, { photoPath } = {}) {
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  if (photoPath) {
    await pickPhotos(page, page.getByRole("button", { name: "Add a photo" }), photoPath);
    await expect(page.getByRole("button", { name: "Remove photo" })).toBeVisible();
  }
  await saveEntry(page);
}

export async function saveEntry(page) {
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByRole("textbox", { name: "Title" })).toBeHidden();
}

export async function listServerEntries(member) {
  const { items } = await member.api.get("/calendar/entries");
  return items.filter((change) => !change.is_deleted);
}

/** Resolves to the member's only entry once the server has it. */
export async function waitForServerEntry(member) {
  await expect.poll(() => listServerEntries(member)).toHaveLength(1);
  return (await listServerEntries(member))[0];
}

/** Reads an entry's record from the device's storage. */
export function readStoredEntry(page, member, entryId) {
  const key = `account/${member.user.id}/calendar/${entryId}`;
  return page.evaluate((storageKey) => JSON.parse(localStorage.getItem(storageKey))?.data, key);
}
