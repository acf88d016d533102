import { createFakeApi, dropConnection } from "./fakeApi";
import { createFakeNetwork } from "./fakes/network";
import { createFakePhotoFiles } from "./fakes/photoFiles";
import { createFakePhotoPicker } from "./fakes/photoPicker";
import { createFakeSecureStore, createFakeStorage } from "./fakes/storage";

/** Returns a fake of every service in src/services/index.js. Together they are one device, with `api` as its server. */
export function createFakeServices({ api = createFakeApi(), ...overrides } = {}) {
  const network = createFakeNetwork();
  const fetch = async (...args) => (network.isConnected ? api.fetch(...args) : dropConnection());
  return {
    api,
    apiUrl: "https://api.koyoi.test",
    browser: { open: jest.fn() },
    fetch,
    fileCache: { saveResponse: jest.fn(async (_response, fileName) => `file:///cache/${fileName}`), clear: jest.fn() },
    localAuthentication: { isEnrolled: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    network,
    passkeyBrowser: { authorize: jest.fn(async () => null) },
    photoFiles: createFakePhotoFiles({ fetch }),
    photoPicker: createFakePhotoPicker(),
    screenProtection: { setEnabled: jest.fn() },
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn() },
    storage: createFakeStorage(),
    systemSettings: { open: jest.fn() },
    ...overrides,
  };
}
