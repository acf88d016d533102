import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { appStateChanged, connectionChanged } from "../store/deviceSlice";

/** Keeps the device slice in step with the network and the app's foreground state. */
export default function useDeviceStatus() {
  const dispatch = useDispatch();
  const { network } = useServices();

  useEffect(() => network.subscribe((isConnected) => dispatch(connectionChanged(isConnected))), [dispatch, network]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => dispatch(appStateChanged(appState)));
    return () => subscription.remove();
  }, [dispatch]);
}
