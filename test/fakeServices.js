import { createFakeApi, dropConnection } from "./fakeApi";
import { createFakeNetwork } from "./fakes/network";
import { createFakeSecureStore, createFakeStorage } from "./fakes/storage";

/** Returns a fake of every service in src/services/index.js. Together they are one device, with `api` as its server. */
export function createFakeServices({ api = createFakeApi(), ...overrides } = {}) {
  const network = createFakeNetwork();
  return {
    api,
    apiUrl: "https://api.koyoi.test",
    browser: { open: jest.fn() },
    fetch: async (...args) => (network.isConnected ? api.fetch(...args) : dropConnection()),
    imageCache: { clear: jest.fn() },
    network,
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn() },
    storage: createFakeStorage(),
    systemSettings: { open: jest.fn() },
    ...overrides,
  };
}
