const EVENT_NAMES = ["online", "offline"];

export const network = {
  subscribe(listener) {
    const report = () => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, report));
    report();
    return () => EVENT_NAMES.forEach((name) => window.removeEventListener(name, report));
  },
};
