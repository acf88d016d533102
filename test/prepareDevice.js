import { DEVICE_SCOPE, getAccountScope, loadScope, saveScope } from "../src/store/persistence/scopes";
import { openNewSession } from "../src/store/sessionLifecycle";
import { buildMe } from "./builders";
import { createFakeServices } from "./fakeServices";

export const TEST_TOKEN = "test-token";

async function saveState(storage, scope, state) {
  const stored = await loadScope(storage, scope);
  const merged = Object.entries(stored).map(([name, fields]) => [name, { ...fields, ...state[name] }]);
  await saveScope(storage, scope, stored, Object.fromEntries(merged));
}

/**
 * Returns the services of a device on which the app ran before.
 * @param {object} [options]
 * @param {object | null} [options.user] The signed-in member, or null for a fresh installation.
 * @param {object} [options.routes] Replies of the fake API.
 * @param {object} [options.state] Stored fields by slice name.
 * @param {object} [options.services] Services that replace the default fakes.
 * @param {boolean} [options.isConnected]
 */
export async function prepareDevice({ user = buildMe(), routes, state = {}, services: overrides, isConnected } = {}) {
  const services = createFakeServices(overrides);
  services.network.setConnected(isConnected ?? true);
  await saveState(services.storage, DEVICE_SCOPE, state);

  if (user) {
    services.api.on("GET /me", user);
    const store = await openNewSession(services, { token: TEST_TOKEN, user });
    await store.close();
    await saveState(services.storage, getAccountScope(user.id), state);
  }
  Object.entries(routes ?? {}).forEach(([route, reply]) => services.api.on(route, reply));
  return services;
}
