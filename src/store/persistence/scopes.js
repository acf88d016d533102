// A scope is a set of slices stored under one key prefix: the device's, or one account's.

import { ACCOUNT_SLICES, DEVICE_SLICES } from "../persistedSlices";
import { decodeSlice, diffSlice } from "./records";

export const DEVICE_SCOPE = { prefix: "device/", slices: DEVICE_SLICES };

export function getAccountScope(userId) {
  return { prefix: `account/${userId}/`, slices: ACCOUNT_SLICES };
}

async function listKeys(storage, scope) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(scope.prefix));
}

/** Returns the stored state of each of the scope's slices, by slice name. */
export async function loadScope(storage, scope) {
  const keys = await listKeys(storage, scope);
  const records = keys.length > 0 ? await storage.multiGet(keys) : [];
  return Object.fromEntries(
    scope.slices.map((persistence) => {
      const { name } = persistence.slice;
      return [name, decodeSlice(persistence, scope.prefix + name, records)];
    }),
  );
}

/** Writes what differs between two root states. */
export async function saveScope(storage, scope, previousState, nextState) {
  const changes = scope.slices.flatMap((persistence) => {
    const { name } = persistence.slice;
    if (previousState[name] === nextState[name]) return [];
    return diffSlice(persistence, scope.prefix + name, previousState[name], nextState[name]);
  });
  const writes = changes.flatMap((change) => change.writes);
  const removals = changes.flatMap((change) => change.removals);

  // Writes come first, so that text moving between two keys survives a crash in between.
  if (writes.length > 0) await storage.multiSet(writes);
  if (removals.length > 0) await storage.multiRemove(removals);
}

export async function eraseScope(storage, scope) {
  const keys = await listKeys(storage, scope);
  if (keys.length > 0) await storage.multiRemove(keys);
}
