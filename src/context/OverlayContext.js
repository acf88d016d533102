import { createContext, use, useState } from "react";
import { StyleSheet, View } from "react-native";

import OverlayLayer from "../components/ui/OverlayLayer";

const OverlayContext = createContext(null);

function createLayerActions(setLayers) {
  return {
    /** Adds the layer `id` on top, or replaces its content. `onClose` handles the backdrop and the back button. */
    showLayer(id, content, onClose) {
      const shownLayer = { id, content, onClose, isOpen: true };
      setLayers((layers) =>
        layers.some((layer) => layer.id === id)
          ? layers.map((layer) => (layer.id === id ? shownLayer : layer))
          : [...layers, shownLayer],
      );
    },
    /** Starts the exit animation, during which the layer keeps its last content. */
    closeLayer(id) {
      setLayers((layers) => layers.map((layer) => (layer.id === id ? { ...layer, isOpen: false } : layer)));
    },
    removeLayer(id) {
      setLayers((layers) => layers.filter((layer) => layer.id !== id || layer.isOpen));
    },
  };
}

/**
 * Renders sheets, dialogs and the photo viewer above `children`. React Native's Modal is not used, because iOS
 * presents one modal at a time and would present it above the toast and the app lock.
 */
export function OverlayProvider({ children }) {
  const [layers, setLayers] = useState([]);
  const [actions] = useState(() => createLayerActions(setLayers));
  const topLayer = layers.filter((layer) => layer.isOpen).pop();

  return (
    <OverlayContext value={actions}>
      <View style={styles.content} aria-hidden={topLayer !== undefined} collapsable={false}>
        {children}
      </View>
      {layers.map((layer) => (
        <OverlayLayer key={layer.id} layer={layer} isTop={layer === topLayer} onExited={actions.removeLayer} />
      ))}
    </OverlayContext>
  );
}

export function useOverlayLayers() {
  return use(OverlayContext);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
