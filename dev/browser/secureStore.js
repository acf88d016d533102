const KEY_PREFIX = "secure/";

export const secureStore = {
  getItemAsync: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItemAsync: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
