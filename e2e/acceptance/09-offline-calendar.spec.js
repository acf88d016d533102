import { createMember } from "../support/api";
import { addEntry, listServerEntries, openCalendar, readStoredEntry, waitForServerEntry } from "../support/calendar";
import { expect, setOffline, test } from "../support/fixtures";

test("9. Offline calendar: an entry added in airplane mode syncs on reconnect", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member);
  await openCalendar(page);
  await setOffline(page, true);
  await addEntry(page, "Dinner by the river");
  await expect(page.getByText("Will sync when online")).toBeVisible();
  expect(await listServerEntries(member)).toEqual([]);

  await setOffline(page, false);

  const entry = await waitForServerEntry(member);
  expect(entry.title).toBe("Dinner by the river");
  await expect.poll(() => readStoredEntry(page, member, entry.id)).toMatchObject({ sync_state: "synced" });
  await expect(page.getByText("Will sync when online")).toBeHidden();
});
