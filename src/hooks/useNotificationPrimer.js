import { useId } from "react";
import NotificationPrimer from "../components/notification/NotificationPrimer";
import { useOverlayLayers } from "../context/OverlayContext";

/** Returns a function that explains notifications and then, if the member agrees, shows the system prompt. */
export default function useNotificationPrimer() {
  const id = useId();
  const { showLayer, closeLayer } = useOverlayLayers();
  const closePrimer = () => closeLayer(id);

  return () => showLayer(id, <NotificationPrimer onClose={closePrimer} />, closePrimer);
}
