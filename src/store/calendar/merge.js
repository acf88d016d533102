// The conflict rules, as pure functions: both texts are kept, and an edit wins over a deletion.
import {
  hasSameContent,
  hasSamePhoto,
  hasSameValues,
  needsPhotoUpload,
  toPendingEntry,
  toSyncedEntry,
} from "./localEntry";

const NO_PHOTO = { photo_path: null, photo_url: null };

/**
 * Returns the entry to store when the editor saves `values` under `id`.
 * `original` is the entry that the editor opened, if any, and `current` is what the device holds
 * under `id` now. They differ when a sync changed the entry while the editor was open.
 */
export function mergeEdit({ id, original, current, values }, createId) {
  if (hasSameValues(current, original) || hasSameValues(current, values)) {
    return {
      ...toPendingEntry(id, current.version, values),
      photo_url: hasSamePhoto(current, values) ? current.photo_url : values.photo_url,
      unconfirmed_write: current.unconfirmed_write,
    };
  }

  // The original's photo was erased with it, or belongs to the version that replaced it.
  const ownValues = original && hasSamePhoto(original, values) ? { ...values, ...NO_PHOTO } : values;
  return current ? toConflictCopy(ownValues, createId) : toPendingEntry(id, original?.version ?? 0, ownValues);
}

/** Returns the entry to store when the editor deletes `original`, or null if a sync changed it meanwhile. */
export function mergeDeletion({ original, current }) {
  if (!hasSameValues(current, original)) return null;
  return { ...current, sync_state: "pending", is_deleted: true, refusal_code: undefined };
}

/** Returns the entries that replace `local` once the server reports `change` for its id. */
export function mergeRemoteChange(local, change, createId) {
  if (local && change.version <= local.version) return [local];

  const hasLocalEdit = local?.sync_state === "pending" && !local.is_deleted;
  if (change.is_deleted) return hasLocalEdit ? [rebaseEntry(local, change.version)] : [];

  const remote = toSyncedEntry(change, local);
  if (local?.unconfirmed_write && hasSameContent(local.unconfirmed_write, remote)) {
    return [confirmWrite(local, change)];
  }
  if (!hasLocalEdit) return [remote];
  if (hasSameContent(local, remote)) return [confirmWrite(local, change)];

  // An upload attaches to one entry, so the copy uploads its file again, if it has one.
  return [remote, toConflictCopy({ ...local, photo_url: null }, createId)];
}

/** Returns `local` after the server stored its write as `change`. A later edit stays pending. */
export function confirmWrite(local, change) {
  const remote = toSyncedEntry(change, local);
  const isUpToDate = !local.is_deleted && !needsPhotoUpload(local) && hasSameContent(local, remote);
  return isUpToDate ? { ...remote, is_conflict_copy: local.is_conflict_copy } : rebaseEntry(local, change.version);
}

function rebaseEntry(local, version) {
  return { ...local, version, unconfirmed_write: undefined };
}

function toConflictCopy(values, createId) {
  return { ...toPendingEntry(createId(), 0, values), is_conflict_copy: true };
}
