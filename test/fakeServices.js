import { createBilling } from "../src/services/billing/createBilling";
import { createFakeApi, dropConnection } from "./fakeApi";
import { createFakeDatePicker } from "./fakes/datePicker";
import { createFakeNetwork } from "./fakes/network";
import { createFakeNotifications } from "./fakes/notifications";
import { createFakePhotoFiles } from "./fakes/photoFiles";
import { createFakePhotoPicker } from "./fakes/photoPicker";
import { createFakePush } from "./fakes/push";
import { createFakeSecureStore, createFakeStorage } from "./fakes/storage";
import { createFakeStorefront } from "./fakes/storefront";
import { createFakeWebSocket } from "./fakes/webSocket";

/** Returns a fake of every service in src/services/index.js. Together they are one device, with `api` as its server. */
export function createFakeServices({ api = createFakeApi(), storefront = createFakeStorefront(), ...overrides } = {}) {
  const network = createFakeNetwork();
  const fetch = async (...args) => (network.isConnected ? api.fetch(...args) : dropConnection());
  return {
    api,
    apiUrl: "https://api.koyoi.test",
    billing: createBilling(storefront),
    browser: { open: jest.fn() },
    datePicker: createFakeDatePicker(),
    fetch,
    fileCache: { saveResponse: jest.fn(async (_response, fileName) => `file:///cache/${fileName}`), clear: jest.fn() },
    localAuthentication: { isEnrolled: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    network,
    notifications: createFakeNotifications(),
    passkeyBrowser: { authorize: jest.fn(async () => null) },
    photoFiles: createFakePhotoFiles({ fetch }),
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(),
    secureStore: createFakeSecureStore(),
    sharing: { shareFile: jest.fn() },
    storage: createFakeStorage(),
    storefront,
    systemSettings: { open: jest.fn() },
    WebSocket: createFakeWebSocket(),
    ...overrides,
  };
}
