import { useCallback, useId } from "react";

import ConfirmDialog from "../components/ui/ConfirmDialog";
import { useOverlayLayers } from "../context/OverlayContext";

/**
 * Returns `confirm({ title, message?, icon?, confirmLabel, cancelLabel?, destructive? })`, which shows a dialog and
 * resolves to whether the member confirmed.
 */
export default function useConfirm() {
  const id = useId();
  const { showLayer, closeLayer } = useOverlayLayers();

  return useCallback(
    (options) =>
      new Promise((resolve) => {
        function handleAnswer(isConfirmed) {
          closeLayer(id);
          resolve(isConfirmed);
        }
        showLayer(id, <ConfirmDialog {...options} onAnswer={handleAnswer} />, () => handleAnswer(false));
      }),
    [id, showLayer, closeLayer],
  );
}
