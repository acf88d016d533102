import { nanoid } from "@reduxjs/toolkit";
import { useEffect, useState } from "react";
import { Provider } from "react-redux";

import { openSavedSession, watchSession } from "../store/sessionLifecycle";
import { useServices } from "./ServicesContext";

/** Provides the current session's store, and remounts its children whenever a session starts or ends. */
export default function StoreProvider({ children }) {
  const services = useServices();
  const [{ store, key, error }, setCurrent] = useState({});

  useEffect(() => {
    let pendingStore;

    function provideStore(promise) {
      // Nothing may act on the closed store while the next one opens.
      setCurrent({});
      pendingStore = promise.then(
        (opened) => {
          watchSession(services, opened, provideStore);
          setCurrent({ store: opened, key: nanoid() });
          return opened;
        },
        (failure) => setCurrent({ error: failure }),
      );
    }

    provideStore(openSavedSession(services));
    return () => pendingStore.then((opened) => opened?.close());
  }, [services]);

  if (error) throw error;
  if (!store) return null;
  return (
    <Provider key={key} store={store}>
      {children}
    </Provider>
  );
}
