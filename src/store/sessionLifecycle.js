// Each session has its own store. A late response or a queued request of one account can therefore neither reach the
// next account's state nor be sent with its token.

import { queueTokenRevocation } from "../api/revocation";
import { createStore } from "./createStore";
import { ACCOUNT_SLICES, selectHasUnsentWork } from "./persistedSlices";
import { DEVICE_SCOPE, eraseScope, getAccountScope, loadScope } from "./persistence/scopes";
import { selectCurrentUser, selectToken, sessionEnded, sessionSlice, signedIn } from "./sessionSlice";

const CREDENTIALS_KEY = "credentials";

/** @returns {Promise<{token: string, userId: string} | null>} */
export async function loadCredentials({ secureStore }) {
  return JSON.parse(await secureStore.getItemAsync(CREDENTIALS_KEY));
}

async function openSignedOutStore(services, endReason = null) {
  const deviceState = await loadScope(services.storage, DEVICE_SCOPE);
  const storedState = { ...deviceState, session: sessionSlice.getInitialState() };
  return createStore({ services, scopes: [DEVICE_SCOPE], storedState, session: { endReason } });
}

async function openAccountStore(services, userId, session) {
  const scopes = [DEVICE_SCOPE, getAccountScope(userId)];
  const states = await Promise.all(scopes.map((scope) => loadScope(services.storage, scope)));
  return createStore({ services, scopes, storedState: Object.assign({}, ...states), session });
}

async function eraseAccount(services, userId) {
  await eraseScope(services.storage, getAccountScope(userId));
  await Promise.all(ACCOUNT_SLICES.map((persistence) => persistence.erase?.(services, userId)));
}

/** Opens the store of the session that the device holds, without a request. */
export async function openSavedSession(services) {
  const credentials = await loadCredentials(services);
  if (!credentials) return openSignedOutStore(services);

  const store = await openAccountStore(services, credentials.userId, { token: credentials.token });
  if (selectCurrentUser(store.getState())) return store;

  // The iOS keychain outlasts an uninstall. A token without its stored profile is from an earlier installation.
  await store.close();
  await services.secureStore.deleteItemAsync(CREDENTIALS_KEY);
  return openSignedOutStore(services);
}

/** Saves the server's `{token, user}` and opens that account's store. */
export async function openNewSession(services, { token, user }) {
  await services.secureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify({ token, userId: user.id }));
  return openAccountStore(services, user.id, { token, user });
}

async function endSession(services, state, reason) {
  const user = selectCurrentUser(state);
  // The member did not choose to leave, so unsent work stays for the same account's next sign-in.
  const keepsUnsentWork = (reason === "expired" || reason === "banned") && selectHasUnsentWork(state);

  if (reason === "signed_out") await queueTokenRevocation(services, selectToken(state));
  await services.secureStore.deleteItemAsync(CREDENTIALS_KEY);
  await Promise.all([services.fileCache.clear(), services.notifications.clear()]);
  if (user && !keepsUnsentWork) await eraseAccount(services, user.id);
  return openSignedOutStore(services, reason);
}

/** Closes `store` when a session starts or ends in it, and calls `onChange` with a promise of the next store. */
export function watchSession(services, store, onChange) {
  store.startListening({
    predicate: (action) => signedIn.match(action) && action.payload.user !== null,
    effect: ({ payload: session }) => onChange(store.close().then(() => openNewSession(services, session))),
  });
  store.startListening({
    actionCreator: sessionEnded,
    effect: ({ payload: reason }, { getOriginalState }) => {
      const state = getOriginalState();
      onChange(store.close().then(() => endSession(services, state, reason)));
    },
  });
}
