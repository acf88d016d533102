/** @jest-environment ./test/timeZoneEnvironment.js */
import { createCalendarDevice } from "../../../test/calendarDevice";
import { createFakeCalendarServer } from "../../../test/fakes/calendarServer";
import { describeInTimeZones } from "../../../test/timeZones";
import { NETWORK_ERROR } from "../../api/errors";

/** Two devices that both hold one synced entry. */
async function createSyncedDevices(overrides) {
  const server = createFakeCalendarServer();
  const phone = createCalendarDevice(server);
  const tablet = createCalendarDevice(server);
  const id = await phone.create({ note: "first", ...overrides });
  await phone.sync();
  await tablet.sync();
  return { server, phone, tablet, id };
}

function listNotes(source) {
  return source
    .listEntries()
    .map((entry) => entry.note)
    .sort();
}

/** Syncs so that the server applies the write and the device never learns of it. */
async function syncWithLostResponse(device, server) {
  const putEntry = (id, write) => server.putEntry(id, write).then(() => Promise.reject(NETWORK_ERROR));
  await expect(device.sync({ putEntry })).rejects.toEqual(NETWORK_ERROR);
}

/** Syncs, and calls `action` while the first write is in flight. */
function syncWithActionInFlight(device, server, action) {
  const putEntry = jest.fn(server.putEntry).mockImplementationOnce(async (id, write) => {
    await action();
    return server.putEntry(id, write);
  });
  return device.sync({ putEntry });
}

describe("sending and pulling", () => {
  test("a new entry is pending until a sync", async () => {
    const phone = createCalendarDevice(createFakeCalendarServer());

    const id = await phone.create();

    expect(phone.getEntry(id).sync_state).toBe("pending");
  });

  test("a sync marks the entry as synced", async () => {
    const { phone, id } = await createSyncedDevices();

    expect(phone.getEntry(id).sync_state).toBe("synced");
  });

  test("a deletion reaches the other device", async () => {
    const { phone, tablet, id } = await createSyncedDevices();

    await phone.delete(phone.getEntry(id));
    await phone.sync();
    await tablet.sync();

    expect(tablet.listEntries()).toEqual([]);
  });

  test("deleting an entry that the server never had leaves nothing pending", async () => {
    const phone = createCalendarDevice(createFakeCalendarServer());
    const id = await phone.create();

    await phone.delete(phone.getEntry(id));
    await phone.sync();

    expect(phone.getEntry(id)).toBeUndefined();
  });

  test("a sync pulls every page", async () => {
    const server = createFakeCalendarServer({ pageSize: 2 });
    const phone = createCalendarDevice(server);
    for (const note of ["a", "b", "c", "d", "e"]) await phone.create({ note });
    await phone.sync();
    const tablet = createCalendarDevice(server);

    await tablet.sync();

    expect(listNotes(tablet)).toEqual(["a", "b", "c", "d", "e"]);
  });

  test("the server's format of remind_at does not count as a change", async () => {
    const server = createFakeCalendarServer();
    const phone = createCalendarDevice(server);
    const id = await phone.create({ remind_at: "2027-02-14T00:00:00.000Z" });

    await phone.sync({
      putEntry: (id, write) => server.putEntry(id, { ...write, remind_at: "2027-02-14T09:00:00+09:00" }),
    });

    expect(phone.getEntry(id).sync_state).toBe("synced");
  });
});

describeInTimeZones("conflicts", () => {
  test("two edits of one entry keep both texts", async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "from the phone" });
    await tablet.edit(tablet.getEntry(id), { note: "from the tablet" });

    await phone.sync();
    await tablet.sync();
    await phone.sync();

    expect(listNotes(phone)).toEqual(["from the phone", "from the tablet"]);
  });

  test("an offline edit survives a deletion that synced first", async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await tablet.edit(tablet.getEntry(id), { note: "edited" });
    await phone.delete(phone.getEntry(id));

    await phone.sync();
    await tablet.sync();
    await phone.sync();

    expect(listNotes(phone)).toEqual(["edited"]);
  });

  test("an offline deletion gives way to an edit that synced first", async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    await phone.delete(phone.getEntry(id));
    await tablet.edit(tablet.getEntry(id), { note: "edited" });

    await tablet.sync();
    await phone.sync();

    expect(listNotes(phone)).toEqual(["edited"]);
  });

  test("the same edit on both devices stays one entry", async () => {
    const { server, phone, tablet, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "same" });
    await tablet.edit(tablet.getEntry(id), { note: "same" });

    await phone.sync();
    await tablet.sync();

    expect(listNotes(server)).toEqual(["same"]);
  });

  test("saving an editor that was open during a sync keeps the text that the sync brought", async () => {
    const { phone, tablet, id } = await createSyncedDevices();
    const openedEntry = phone.getEntry(id);
    await tablet.edit(tablet.getEntry(id), { note: "from the tablet" });
    await tablet.sync();
    await phone.sync();

    await phone.edit(openedEntry, { note: "from the phone" });

    expect(listNotes(phone)).toEqual(["from the phone", "from the tablet"]);
  });
});

describe("unreliable requests", () => {
  test("a write whose response was lost is stored once", async () => {
    const { server, phone, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "second" });
    await syncWithLostResponse(phone, server);

    await phone.sync();

    expect(phone.listEntries()).toMatchObject([{ note: "second", sync_state: "synced" }]);
  });

  test("an edit after a lost response is not a conflict", async () => {
    const { server, phone, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "second" });
    await syncWithLostResponse(phone, server);

    await phone.edit(phone.getEntry(id), { note: "third" });
    await phone.sync();

    expect(listNotes(server)).toEqual(["third"]);
  });

  test("a deletion after a lost response deletes the entry", async () => {
    const { server, phone, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "second" });
    await syncWithLostResponse(phone, server);

    await phone.delete(phone.getEntry(id));
    await phone.sync();

    expect(server.listEntries()).toEqual([]);
  });

  test("an edit during a request is sent by the same sync", async () => {
    const { server, phone, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "second" });

    await syncWithActionInFlight(phone, server, () => phone.edit(phone.getEntry(id), { note: "third" }));

    expect(listNotes(server)).toEqual(["third"]);
  });

  test("another device's write during a request is resolved by the same sync", async () => {
    const { server, phone, tablet, id } = await createSyncedDevices();
    await phone.edit(phone.getEntry(id), { note: "from the phone" });
    await tablet.edit(tablet.getEntry(id), { note: "from the tablet" });

    await syncWithActionInFlight(phone, server, () => tablet.sync());

    expect(listNotes(server)).toEqual(["from the phone", "from the tablet"]);
  });
});

describe("refusals", () => {
  const refuseWrite = () => Promise.reject({ status: 400, code: "invalid_request", field: "title" });

  test("a refused entry keeps its text and records the code", async () => {
    const phone = createCalendarDevice(createFakeCalendarServer());
    const id = await phone.create({ note: "kept" });

    await phone.sync({ putEntry: refuseWrite });

    expect(phone.getEntry(id)).toMatchObject({ note: "kept", sync_state: "pending", refusal_code: "invalid_request" });
  });

  test("a refused entry does not hold up the next one", async () => {
    const server = createFakeCalendarServer();
    const phone = createCalendarDevice(server);
    await phone.create({ note: "refused" });
    await phone.create({ note: "accepted" });

    await phone.sync({ putEntry: jest.fn(server.putEntry).mockImplementationOnce(refuseWrite) });

    expect(listNotes(server)).toEqual(["accepted"]);
  });

  test("a refused deletion shows the entry again", async () => {
    const { phone, id } = await createSyncedDevices();
    await phone.delete(phone.getEntry(id));

    await phone.sync({ deleteEntry: refuseWrite });

    expect(phone.listEntries()).toMatchObject([{ id, refusal_code: "invalid_request" }]);
  });

  test("saving a refused entry again sends it", async () => {
    const phone = createCalendarDevice(createFakeCalendarServer());
    const id = await phone.create();
    await phone.sync({ putEntry: refuseWrite });

    await phone.edit(phone.getEntry(id), {});
    await phone.sync();

    expect(phone.getEntry(id).sync_state).toBe("synced");
  });
});

describe("photos", () => {
  const PHOTO = { photo_path: "user/river.jpg" };

  test("a photo's address reaches the other device", async () => {
    const { tablet, id } = await createSyncedDevices(PHOTO);

    expect(tablet.getEntry(id)).toMatchObject({ photo_url: "/media/1.jpg", photo_path: null });
  });

  test("editing the text does not upload the photo again", async () => {
    const { server, phone, id } = await createSyncedDevices(PHOTO);

    await phone.edit(phone.getEntry(id), { note: "second" });
    await phone.sync();

    expect(server.listEntries()).toMatchObject([{ note: "second", photo_url: "/media/1.jpg" }]);
  });

  test("a failing upload does not hold up another entry's text", async () => {
    const server = createFakeCalendarServer();
    const phone = createCalendarDevice(server);
    await phone.create(PHOTO);
    await phone.create({ note: "text only" });

    await expect(phone.sync({ uploadPhoto: () => Promise.reject(NETWORK_ERROR) })).rejects.toEqual(NETWORK_ERROR);

    expect(listNotes(server)).toEqual(["text only"]);
  });

  test("an edit that restores a deleted entry uploads its photo again", async () => {
    const { server, phone, tablet, id } = await createSyncedDevices(PHOTO);
    await phone.edit(phone.getEntry(id), { note: "edited" });
    await tablet.delete(tablet.getEntry(id));

    await tablet.sync();
    await phone.sync();

    expect(server.listEntries()).toMatchObject([{ note: "edited", photo_url: "/media/2.jpg" }]);
  });

  test("the photo's file is removed with its entry", async () => {
    const { phone, tablet, id } = await createSyncedDevices(PHOTO);
    await tablet.delete(tablet.getEntry(id));

    await tablet.sync();
    await phone.sync();

    expect(phone.removedPhotoPaths).toEqual([PHOTO.photo_path]);
  });
});
