import { StackActions } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../context/ServicesContext";
import { navigationRef } from "../navigation/navigationRef";
import { getNotificationRoute } from "../navigation/notificationRoutes";

/** Opens the target of a tapped push or reminder. The app lock covers every screen, so a tap cannot pass it. */
export default function useNotificationTaps() {
  const { notifications } = useServices();

  useEffect(
    () => notifications.onTap((data) => navigationRef.dispatch(StackActions.push(...getNotificationRoute(data)))),
    [notifications],
  );
}
