import { createSlice } from "@reduxjs/toolkit";
import fc from "fast-check";

import { decodeSlice, diffSlice } from "./records";

const slice = createSlice({ name: "notes", initialState: { cursor: 0, isSyncing: false, items: {} }, reducers: {} });
const persistence = { slice, transientFields: ["isSyncing"], collection: { field: "items" } };
const initialState = slice.getInitialState();

function buildRecord(key, version, data) {
  return [key, JSON.stringify({ version, data })];
}

test("a changed item writes only its own record", () => {
  const previous = { ...initialState, items: { a: { text: "first" }, b: { text: "second" } } };
  const next = { ...previous, items: { ...previous.items, b: { text: "edited" } } };

  const changes = diffSlice(persistence, "notes", previous, next);

  expect(changes).toEqual({ writes: [buildRecord("notes/b", 0, { text: "edited" })], removals: [] });
});

test("a transient field is never written", () => {
  const changes = diffSlice(persistence, "notes", initialState, { ...initialState, isSyncing: true });

  expect(changes).toEqual({ writes: [], removals: [] });
});

test("a field that an earlier release did not store takes its initial value", () => {
  const state = decodeSlice(persistence, "notes", [buildRecord("notes", 0, {})]);

  expect(state.cursor).toBe(0);
});

test("a record passes through the migrations after its version, in order", () => {
  const migrations = [
    () => ({ cursor: -1 }),
    ({ cursor }) => ({ cursor: cursor + 1 }),
    ({ cursor }) => ({ cursor: cursor * 10 }),
  ];

  const state = decodeSlice({ slice, migrations }, "notes", [buildRecord("notes", 1, { cursor: 4 })]);

  expect(state.cursor).toBe(50);
});

test("items of different versions are each migrated from their own", () => {
  const collection = { field: "items", migrations: [({ body }) => ({ text: body })] };
  const records = [buildRecord("notes/a", 0, { body: "old" }), buildRecord("notes/b", 1, { text: "new" })];

  const state = decodeSlice({ slice, collection }, "notes", records);

  expect(state.items).toEqual({ a: { text: "old" }, b: { text: "new" } });
});

test("a damaged record is skipped and the others load", () => {
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});

  const state = decodeSlice(persistence, "notes", [["notes/a", '{"vers'], buildRecord("notes/b", 0, "kept")]);

  expect(state.items).toEqual({ b: "kept" });
  warn.mockRestore();
});

test("a slice ignores the records of a slice whose name starts with its own", () => {
  const state = decodeSlice(persistence, "notes", [buildRecord("notesArchive/a", 0, "other")]);

  expect(state).toEqual(initialState);
});

test("applying the diffs of any sequence of states stores the last one", () => {
  const stateArbitrary = fc.record({
    cursor: fc.nat(3),
    isSyncing: fc.constant(false),
    items: fc.dictionary(fc.constantFrom("a", "b", "c"), fc.string({ unit: "grapheme" })),
  });

  const property = fc.property(fc.array(stateArbitrary, { minLength: 1 }), (states) => {
    const records = new Map();
    states.forEach((state, index) => {
      const { writes, removals } = diffSlice(persistence, "notes", states[index - 1] ?? initialState, state);
      writes.forEach(([key, text]) => records.set(key, text));
      removals.forEach((key) => records.delete(key));
    });

    expect(decodeSlice(persistence, "notes", [...records])).toEqual(states.at(-1));
  });

  fc.assert(property, { seed: 1 });
});
