import { useId, useLayoutEffect } from "react";

import { useOverlayLayers } from "../../context/OverlayContext";

/**
 * Shows `children` in the overlay host while mounted. They render outside the screen, so they do not receive its
 * route or form context.
 */
export default function Overlay({ onClose, children }) {
  const id = useId();
  const { showLayer, closeLayer } = useOverlayLayers();

  useLayoutEffect(() => showLayer(id, children, onClose), [id, children, onClose, showLayer]);
  useLayoutEffect(() => () => closeLayer(id), [id, closeLayer]);

  return null;
}
