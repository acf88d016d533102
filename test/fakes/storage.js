/** The part of AsyncStorage that the app uses. `items` lets a test see what the device holds. */
export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: jest.fn(async (records) => records.forEach(([key, text]) => items.set(key, text))),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
}

export function createFakeSecureStore() {
  const items = new Map();
  return {
    items,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
}
