import { baseApi } from "../api/baseApi";
import { generatedApi } from "../api/generated/endpoints";
import { selectIsForeground, selectIsOnline } from "./deviceSlice";

const INITIAL_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 15_000;

function selectShouldProbe(state) {
  return state.device.isConnected && !state.device.isServerReachable && selectIsForeground(state);
}

function whenSelectorTurnsTrue(selector) {
  return (_action, state, previousState) => selector(state) && !selector(previousState);
}

/** Polls an unreachable server until it answers, and refetches the subscribed queries on reconnect. */
export function addConnectionListeners(startListening) {
  startListening({
    predicate: whenSelectorTurnsTrue(selectIsOnline),
    effect: (_action, { dispatch }) => dispatch(baseApi.internalActions.onOnline()),
  });

  startListening({
    predicate: whenSelectorTurnsTrue(selectShouldProbe),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      for (let attempt = 0; ; attempt += 1) {
        await delay(Math.min(INITIAL_PROBE_DELAY_MS * 2 ** attempt, MAX_PROBE_DELAY_MS));
        if (!selectShouldProbe(getState())) return;
        // The base query records whether the server answered.
        await dispatch(generatedApi.endpoints.getHealth.initiate(undefined, { subscribe: false, forceRefetch: true }));
      }
    },
  });
}
