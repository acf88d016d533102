import { openTestStore } from "../../../test/openTestStore";
import { TEST_TOKEN } from "../../../test/prepareDevice";
import { preferencesChanged, selectLanguagePreference, selectThemePreference } from "../preferencesSlice";

function flushStorage(store) {
  return store.dispatch((_dispatch, _getState, extra) => extra.flushStorage());
}

test("a change survives a restart", async () => {
  const device = await openTestStore();
  device.store.dispatch(preferencesChanged({ theme: "light" }));

  const { store } = await device.restart();

  expect(selectThemePreference(store.getState())).toBe("light");
});

test("changes within one tick share one write", async () => {
  const { store, services } = await openTestStore();
  services.storage.multiSet.mockClear();

  store.dispatch(preferencesChanged({ theme: "light" }));
  store.dispatch(preferencesChanged({ language: "ja" }));
  await flushStorage(store);

  expect(services.storage.multiSet).toHaveBeenCalledTimes(1);
});

test("flushing rejects when the write fails", async () => {
  const { store, services } = await openTestStore();
  services.storage.multiSet.mockRejectedValue(new Error("Disk full"));

  store.dispatch(preferencesChanged({ theme: "light" }));

  await expect(flushStorage(store)).rejects.toThrow("Disk full");
});

test("a change whose write failed is saved by the next write", async () => {
  const device = await openTestStore();
  device.services.storage.multiSet.mockRejectedValueOnce(new Error("Disk full"));
  device.store.dispatch(preferencesChanged({ theme: "light" }));
  await expect(flushStorage(device.store)).rejects.toThrow();

  const { store } = await device.restart();

  expect(selectThemePreference(store.getState())).toBe("light");
});

test("a closed store writes nothing", async () => {
  const device = await openTestStore();
  await device.store.close();
  device.store.dispatch(preferencesChanged({ language: "ja" }));

  const { store } = await device.restart();

  expect(selectLanguagePreference(store.getState())).toBe("system");
});

test("the token never reaches unencrypted storage", async () => {
  const { store, services } = await openTestStore();

  await flushStorage(store);

  expect(services.storage.items.size).toBeGreaterThan(0);
  expect([...services.storage.items.values()].join()).not.toContain(TEST_TOKEN);
});
