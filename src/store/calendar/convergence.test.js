import fc from "fast-check";
import { createCalendarDevice } from "../../../test/calendarDevice";
import { createFakeCalendarServer } from "../../../test/fakes/calendarServer";
import { NETWORK_ERROR } from "../../api/errors";
import { getContent } from "./localEntry";

const SERVER_METHODS = ["listChanges", "putEntry", "deleteEntry", "uploadPhoto"];

/** A device whose requests advance one step at a time, so that anything can happen in between. */
function createActor(server) {
  const actor = { device: createCalendarDevice(server), openedEntry: null, request: null, runningSync: null };

  const holdRequest =
    (method) =>
    (...parameters) =>
      new Promise((resolve, reject) => {
        actor.request = { send: () => server[method](...parameters), response: null, resolve, reject };
      });
  actor.heldServer = Object.fromEntries(SERVER_METHODS.map((method) => [method, holdRequest(method)]));
  return actor;
}

/** Every saved note is unique. It may disappear only after a member edits or deletes it on screen. */
function createNoteLog() {
  const expectedNotes = new Set();
  let noteCount = 0;
  return {
    expectedNotes,
    createNote() {
      noteCount += 1;
      expectedNotes.add(`note ${noteCount}`);
      return `note ${noteCount}`;
    },
  };
}

function buildChanges(log, hasPhoto) {
  const note = log.createNote();
  return hasPhoto ? { note, photo_path: `${note}.jpg`, photo_url: null } : { note };
}

function closeEditor(actor, log) {
  const entry = actor.openedEntry;
  actor.openedEntry = null;
  log.expectedNotes.delete(entry.note);
  return entry;
}

const STEPS = {
  create: (actor, log, { hasPhoto }) => actor.device.create(buildChanges(log, hasPhoto)),

  /** Opens an entry, or saves the one that is open. */
  async edit(actor, log, { index, hasPhoto }) {
    const entries = actor.device.listEntries();
    if (actor.openedEntry) await actor.device.edit(closeEditor(actor, log), buildChanges(log, hasPhoto));
    else actor.openedEntry = entries[index % entries.length];
  },

  async delete(actor, log) {
    if (actor.openedEntry) await actor.device.delete(closeEditor(actor, log));
  },

  /** Starts a sync, or delivers its request, or delivers that request's response. */
  async advanceSync(actor) {
    const { request } = actor;
    if (!actor.runningSync) {
      actor.runningSync = actor.device
        .sync(actor.heldServer)
        .catch((error) => expect(error).toBe(NETWORK_ERROR))
        .then(() => (actor.runningSync = null));
    } else if (!request.response) {
      request.response = request.send();
      await Promise.allSettled([request.response]);
    } else {
      actor.request = null;
      request.resolve(request.response);
    }
    await new Promise(setImmediate);
  },

  async finishSync(actor) {
    do await STEPS.advanceSync(actor);
    while (actor.runningSync);
  },

  /** Loses the request, or its response if the server already applied it. */
  async dropConnection(actor) {
    actor.request?.reject(NETWORK_ERROR);
    actor.request = null;
    await actor.runningSync;
  },
};

const arbitraryStep = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS), "edit", "edit", "advanceSync", "advanceSync", "advanceSync"),
  actorIndex: fc.nat(1),
  index: fc.nat(2),
  hasPhoto: fc.boolean(),
});

/** Runs `steps` on two devices, then lets both sync without faults. */
async function runScenario(steps) {
  const server = createFakeCalendarServer({ pageSize: 3 });
  const actors = [createActor(server), createActor(server)];
  const log = createNoteLog();

  for (const step of steps) await STEPS[step.name](actors[step.actorIndex], log, step);

  const devices = actors.map((actor) => actor.device);
  for (const actor of actors) await STEPS.dropConnection(actor);
  for (const device of [...devices, ...devices]) await device.sync();
  return { server, devices, expectedNotes: [...log.expectedNotes] };
}

function assertForAllScenarios(check) {
  const property = fc.asyncProperty(fc.array(arbitraryStep, { maxLength: 80, size: "max" }), async (steps) =>
    check(await runScenario(steps)),
  );
  return fc.assert(property, { seed: 214, numRuns: 300 });
}

function getVersionedContentById(source) {
  return Object.fromEntries(source.listEntries().map((entry) => [entry.id, [entry.version, getContent(entry)]]));
}

test("two devices that edit, delete and sync in any order converge on the server's entries", () =>
  assertForAllScenarios(({ server, devices }) => {
    const expectedEntries = getVersionedContentById(server);

    expect(devices.map(getVersionedContentById)).toEqual([expectedEntries, expectedEntries]);
  }));

test("two devices that edit, delete and sync in any order lose no text", () =>
  assertForAllScenarios(({ server, expectedNotes }) => {
    const notes = server.listEntries().map((entry) => entry.note);

    expect(notes).toEqual(expect.arrayContaining(expectedNotes));
  }));
