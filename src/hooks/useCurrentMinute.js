import { useSyncExternalStore } from "react";

const MINUTE_MS = 60_000;

const listeners = new Set();
let currentTime = Date.now();
let timer;

function updateTime() {
  currentTime = Date.now();
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  if (listeners.size === 1) {
    currentTime = Date.now();
    timer = setInterval(updateTime, MINUTE_MS);
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Returns the time in epoch milliseconds, updated once a minute by one timer for all callers. */
export default function useCurrentMinute() {
  return useSyncExternalStore(subscribe, () => currentTime);
}
