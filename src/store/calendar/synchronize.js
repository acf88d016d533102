import { isRetryable } from "../../api/errors";
import { getContent, hasSameValues, needsPhotoUpload } from "./localEntry";
import { confirmWrite, mergeRemoteChange } from "./merge";

/**
 * @typedef {object} Replica The device's copy. Writes apply at once and resolve when stored.
 * @property {(id: string) => import("./localEntry").LocalEntry | undefined} getEntry
 * @property {() => import("./localEntry").LocalEntry[]} listSendableEntries
 * @property {(entries: object[], removedIds?: string[]) => Promise<void>} writeEntries
 * @property {() => number} getCursor The version of the last change that was pulled.
 * @property {(version: number) => void} setCursor
 * @property {() => string} createId
 *
 * @typedef {object} Server Each call rejects with the base query's error.
 * @property {(sinceVersion: number) => Promise<{items: object[], has_more: boolean}>} listChanges
 * @property {(id: string, write: object) => Promise<object>} putEntry
 * @property {(id: string, baseVersion: number) => Promise<void>} deleteEntry
 * @property {(path: string) => Promise<{url: string}>} uploadPhoto
 */

// A conflict or an edit during a request needs another round. Whatever is left stays pending.
const MAX_ROUND_COUNT = 3;

/**
 * Pulls the server's changes, then sends the pending ones. Calls must not overlap.
 * Rejects when a request fails in a way that a retry can fix.
 *
 * @param {Replica} replica
 * @param {Server} server
 */
export async function synchronize(replica, server) {
  for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
    await pullChanges(replica, server);

    // Photos go last, so that a slow or failing upload does not delay other entries' text.
    const entries = [...replica.listSendableEntries()].sort(
      (first, second) => needsPhotoUpload(first) - needsPhotoUpload(second),
    );
    for (const { id } of entries) await pushEntry(replica, server, replica.getEntry(id));

    if (replica.listSendableEntries().length === 0) return;
  }
}

async function pullChanges(replica, server) {
  let page;
  do {
    page = await server.listChanges(replica.getCursor());
    if (page.items.length === 0) return;

    const entries = [];
    const removedIds = [];
    for (const change of page.items) {
      const merged = mergeRemoteChange(replica.getEntry(change.id), change, replica.createId);
      if (merged.length === 0) removedIds.push(change.id);
      entries.push(...merged);
    }
    await replica.writeEntries(entries, removedIds);
    replica.setCursor(page.items.at(-1).version);
  } while (page.has_more);
}

async function pushEntry(replica, server, entry) {
  try {
    if (entry.is_deleted) await sendDeletion(replica, server, entry);
    else if (needsPhotoUpload(entry)) await sendPhoto(replica, server, entry);
    else await sendWrite(replica, server, entry);
  } catch (error) {
    // An error without a status comes from the device's storage.
    if (error.status === undefined || isRetryable(error)) throw error;
    await recordRefusal(replica, entry, error);
  }
}

async function sendDeletion(replica, server, entry) {
  try {
    await server.deleteEntry(entry.id, entry.version);
  } catch (error) {
    if (error.code !== "not_found") throw error;
  }
  await replica.writeEntries([], [entry.id]);
}

async function sendPhoto(replica, server, entry) {
  const { url } = await server.uploadPhoto(entry.photo_path);

  const current = replica.getEntry(entry.id);
  if (current.photo_path !== entry.photo_path) return;
  await replica.writeEntries([{ ...current, photo_url: url }]);
  await pushEntry(replica, server, replica.getEntry(entry.id));
}

async function sendWrite(replica, server, entry) {
  const content = getContent(entry);
  // If the response is lost, the next pull recognizes this content as the device's own.
  await replica.writeEntries([{ ...entry, unconfirmed_write: content }]);
  const change = await server.putEntry(entry.id, { ...content, base_version: entry.version });
  await replica.writeEntries([confirmWrite(replica.getEntry(entry.id), change)]);
}

async function recordRefusal(replica, refusedEntry, { code, field }) {
  // The next pull brings the other version, and merging resolves the conflict.
  if (code === "version_conflict") return;

  const current = replica.getEntry(refusedEntry.id);
  if (current.is_deleted !== refusedEntry.is_deleted || !hasSameValues(current, refusedEntry)) return;

  // The server erases an upload with the version that held it. The text is sent regardless,
  // with a new upload if the file is on this device.
  // A refused deletion shows its entry again, with the reason.
  const update = field === "photo_url" ? { photo_url: null } : { refusal_code: code, is_deleted: undefined };
  await replica.writeEntries([{ ...current, ...update }]);
}
