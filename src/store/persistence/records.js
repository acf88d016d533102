// Converts between a slice's state and its storage records. A record is the JSON of `{version, data}`.

import { shallowEqual } from "react-redux";

/**
 * @typedef {object} Persistence
 * @property {import("@reduxjs/toolkit").Slice} slice Its name is part of the storage key, so it must never change.
 * @property {Function[]} [migrations] `migrations[n]` converts version n to n + 1. Append one whenever a stored field
 *   changes meaning; a new field needs none, because it takes its initial value.
 * @property {string[]} [transientFields] Fields that are not stored.
 * @property {{field: string, migrations?: Function[]}} [collection] A field of items by id that is stored as one record
 *   per item, because Android cannot read a value above about 2 MB.
 * @property {(rootState: object) => boolean} [selectHasUnsentWork]
 * @property {(services: object, userId: string) => Promise<void>} [erase] Removes the slice's files.
 */

function encodeRecord(data, migrations = []) {
  return JSON.stringify({ version: migrations.length, data });
}

function decodeRecord(text, migrations = []) {
  const { version, data } = JSON.parse(text);
  return migrations.slice(version).reduce((current, migrate) => migrate(current), data);
}

function pickStoredFields({ transientFields = [], collection }, state) {
  return Object.fromEntries(
    Object.entries(state).filter(([field]) => field !== collection?.field && !transientFields.includes(field)),
  );
}

/** Builds the slice's state from the `[key, text]` records at and under `sliceKey`. */
export function decodeSlice({ slice, migrations, collection }, sliceKey, records) {
  const itemPrefix = `${sliceKey}/`;
  const items = {};
  let fields = {};

  for (const [key, text] of records) {
    try {
      if (key === sliceKey) fields = decodeRecord(text, migrations);
      if (collection && key.startsWith(itemPrefix)) {
        items[key.slice(itemPrefix.length)] = decodeRecord(text, collection.migrations);
      }
    } catch (error) {
      // One damaged record must not keep the app from starting. The error's message could quote private text.
      console.warn(`Skipped an unreadable record of slice ${slice.name}: ${error.name}`);
    }
  }
  return { ...slice.getInitialState(), ...fields, ...(collection && { [collection.field]: items }) };
}

/** Lists the records to write and the keys to remove so that storage holding `previous` holds `next`. */
export function diffSlice(persistence, sliceKey, previous, next) {
  const { migrations, collection } = persistence;
  const writes = [];
  const removals = [];

  if (collection) {
    const previousItems = previous[collection.field];
    const nextItems = next[collection.field];
    for (const [id, item] of Object.entries(nextItems)) {
      if (item !== previousItems[id]) writes.push([`${sliceKey}/${id}`, encodeRecord(item, collection.migrations)]);
    }
    for (const id of Object.keys(previousItems)) {
      if (!(id in nextItems)) removals.push(`${sliceKey}/${id}`);
    }
  }

  // The other fields follow the items, so that a sync cursor is never stored ahead of them.
  const fields = pickStoredFields(persistence, next);
  if (!shallowEqual(fields, pickStoredFields(persistence, previous))) {
    writes.push([sliceKey, encodeRecord(fields, migrations)]);
  }
  return { writes, removals };
}
