import path from "node:path";
import { createMember } from "./support/api";
import { addEntry, listServerEntries, openCalendar, saveEntry, waitForServerEntry } from "./support/calendar";
import { ROOT_DIRECTORY } from "./support/environment";
import { expect, setOffline, test } from "./support/fixtures";

const PHOTO_PATH = path.join(ROOT_DIRECTORY, "assets/icon.png");

async function openCalendarApp(openApp, member, options) {
  const page = await openApp(member, options);
  await openCalendar(page);
  return page;
}

/** Two devices that both show one entry, with the second in airplane mode. */
async function openTwoDevices(openApp, entryOptions) {
  const member = await createMember();
  const phone = await openCalendarApp(openApp, member);
  await addEntry(phone, "Aquarium", entryOptions);
  await waitForServerEntry(member);
  const tablet = await openCalendarApp(openApp, member);
  await expect(tablet.getByText("Aquarium")).toBeVisible();
  await setOffline(tablet, true);
  return { member, phone, tablet };
}

async function renameEntry(page, title) {
  await page.getByText("Aquarium").click();
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await saveEntry(page);
}

function getPhotoWidth(page) {
  const image = page.getByRole("button", { name: "Photo", exact: true }).locator("img");
  return image.evaluate((element) => element.naturalWidth);
}

test("a photo added offline survives a restart and reaches another device", async ({ openApp }) => {
  const member = await createMember();
  const phone = await openCalendarApp(openApp, member);
  await setOffline(phone, true);
  await addEntry(phone, "Aquarium", { photoPath: PHOTO_PATH });
  await phone.reload();

  await setOffline(phone, false);
  await waitForServerEntry(member);
  const tablet = await openCalendarApp(openApp, member);

  await expect.poll(() => getPhotoWidth(tablet)).toBeGreaterThan(0);
});

test("another member cannot download a calendar photo", async ({ openApp }) => {
  const owner = await createMember();
  const otherMember = await createMember();
  await addEntry(await openCalendarApp(openApp, owner), "Aquarium", { photoPath: PHOTO_PATH });
  const entry = await waitForServerEntry(owner);

  const response = await otherMember.api.send("GET", entry.photo_url);

  expect(response.status).toBe(404);
});

test("edits on two devices keep both texts", async ({ openApp }) => {
  const { member, phone, tablet } = await openTwoDevices(openApp);
  await renameEntry(tablet, "From the tablet");
  await renameEntry(phone, "From the phone");
  await expect.poll(() => listServerEntries(member)).toMatchObject([{ title: "From the phone" }]);

  await setOffline(tablet, false);

  await expect
    .poll(() => listServerEntries(member))
    .toMatchObject([{ title: "From the phone" }, { title: "From the tablet" }]);
});

test("an offline edit of an entry with a photo survives its deletion on another device", async ({ openApp }) => {
  const { member, phone, tablet } = await openTwoDevices(openApp, { photoPath: PHOTO_PATH });
  await renameEntry(tablet, "From the tablet");
  await phone.getByText("Aquarium").click();
  await phone.getByRole("button", { name: "Delete entry" }).click();
  await phone.getByRole("button", { name: "Delete", exact: true }).click();
  await expect.poll(() => listServerEntries(member)).toEqual([]);

  await setOffline(tablet, false);

  await expect.poll(() => listServerEntries(member)).toMatchObject([{ title: "From the tablet" }]);
});

test("an entry saved for January 1 in Tokyo is on January 1 in Denver", async ({ openApp }) => {
  const member = await createMember();
  const beforeLoad = (page) => page.clock.install({ time: "2027-01-01T00:30:00+09:00" });
  await addEntry(await openCalendarApp(openApp, member, { beforeLoad, timezoneId: "Asia/Tokyo" }), "First sunrise");
  await waitForServerEntry(member);

  const page = await openCalendarApp(openApp, member, { beforeLoad, timezoneId: "America/Denver" });
  await page.getByRole("button", { name: "Next month" }).click();

  await expect(page.getByRole("button", { name: "January 1, 2027, 1 entry" })).toBeVisible();
});

test("dragging the grid to the left shows the next month", async ({ openApp }) => {
  const beforeLoad = (page) => page.clock.install({ time: "2027-02-08T12:00:00+09:00" });
  const page = await openCalendarApp(openApp, await createMember(), { beforeLoad });
  await page.getByRole("button", { name: "February 13, 2027" }).hover();

  await page.mouse.down();
  await page.mouse.move(40, 300, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole("button", { name: "March 1, 2027" })).toBeInViewport();
});

test("a picked date reaches the server unchanged", async ({ openApp }) => {
  const member = await createMember();
  const page = await openCalendarApp(openApp, member);
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("Leap day");

  await page.getByRole("button", { name: /^Date, / }).click();
  await page.getByRole("dialog").getByLabel("Date").fill("2024-02-29");
  await page.getByRole("button", { name: "Done" }).click();
  await saveEntry(page);

  expect(await waitForServerEntry(member)).toMatchObject({ date: "2024-02-29" });
});
