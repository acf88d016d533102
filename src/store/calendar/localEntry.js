/**
 * A calendar entry as the device stores it. Later releases must keep reading this shape.
 *
 * @typedef {Omit<import("../../api/generated/types").CalendarEntry, "updated_at"> & LocalFields} LocalEntry
 *
 * @typedef {object} LocalFields
 * @property {"pending" | "synced"} sync_state
 * @property {string | null} photo_path The photo's file, when it was picked on this device.
 * @property {boolean} [is_deleted] A deletion that the server has not confirmed.
 * @property {boolean} [is_conflict_copy] This device's side of a conflict, under a new id.
 * @property {object} [unconfirmed_write] The content of a request that has had no response.
 * @property {string} [refusal_code] The server's error code. The entry waits for an edit.
 */

const DETAIL_FIELDS = ["title", "date", "time", "note", "tag", "remind_at", "repeats_yearly"];

/** Returns the fields of `entry` that the server stores. */
export function getContent(entry) {
  const details = Object.fromEntries(DETAIL_FIELDS.map((field) => [field, entry[field]]));
  return { ...details, photo_url: entry.photo_url };
}

/** Reports whether the server would store the same values for both entries. */
export function hasSameContent(first, second) {
  return hasSameDetails(first, second) && first.photo_url === second.photo_url;
}

/** Reports whether both entries exist and show the same values. Uploading a photo changes nothing. */
export function hasSameValues(first, second) {
  return Boolean(first && second) && hasSameDetails(first, second) && hasSamePhoto(first, second);
}

export function hasSamePhoto(first, second) {
  return (first.photo_path ?? first.photo_url) === (second.photo_path ?? second.photo_url);
}

export function needsPhotoUpload(entry) {
  return !entry.is_deleted && entry.photo_path !== null && entry.photo_url === null;
}

/**
 * Converts the server's entry, keeping the photo file of `local` while the photo is the same.
 * @returns {LocalEntry}
 */
export function toSyncedEntry(remote, local) {
  const keepsPhotoFile = remote.photo_url !== null && remote.photo_url === local?.photo_url;
  return {
    id: remote.id,
    version: remote.version,
    ...getContent(remote),
    // The server's timestamp format differs from JavaScript's, and content is compared as strings.
    remind_at: remote.remind_at && new Date(remote.remind_at).toISOString(),
    photo_path: keepsPhotoFile ? local.photo_path : null,
    sync_state: "synced",
  };
}

/** @returns {LocalEntry} */
export function toPendingEntry(id, version, values) {
  return { id, version, ...getContent(values), photo_path: values.photo_path, sync_state: "pending" };
}

function hasSameDetails(first, second) {
  return DETAIL_FIELDS.every((field) => first[field] === second[field]);
}
