import { createMember } from "../support/api";
import { addEntry, listServerEntries, openCalendar, waitForServerEntry } from "../support/calendar";
import { expect, test } from "../support/fixtures";

test("8. Calendar privacy: the owner sees a dot, and another member gets no row", async ({ openApp }) => {
  const owner = await createMember();
  const otherMember = await createMember();
  const page = await openApp(owner);
  await openCalendar(page);

  await addEntry(page, "The day we met");
  const entry = await waitForServerEntry(owner);

  await expect(page.getByRole("button", { name: "Today, 1 entry" }).getByTestId("dot-date")).toBeVisible();
  expect(await otherMember.api.send("GET", `/calendar/entries/${entry.id}`)).toMatchObject({ status: 404 });
  expect(await listServerEntries(otherMember)).toEqual([]);
});
