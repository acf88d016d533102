import NetInfo from "@react-native-community/netinfo";

// The library's reachability test would contact a Google server. Our own requests tell whether the API is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
