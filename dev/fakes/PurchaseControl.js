import { useState, useSyncExternalStore } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { navigationRef } from "../../src/navigation/navigationRef";
import { PURCHASE_OUTCOMES } from "./storefront";

const subscribeToNavigation = (listener) => navigationRef.addListener("state", listener);
const isPremiumScreenOpen = () => navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === "Premium";

/** Floats over the Premium screen. Each tap selects another outcome for the fake store's next purchase. */
export default function PurchaseControl({ storefront }) {
  const isVisible = useSyncExternalStore(subscribeToNavigation, isPremiumScreenOpen);
  const [outcomeIndex, setOutcomeIndex] = useState(0);
  if (!isVisible) return null;

  function selectNextOutcome() {
    const nextIndex = (outcomeIndex + 1) % PURCHASE_OUTCOMES.length;
    storefront.setNextOutcome(PURCHASE_OUTCOMES[nextIndex]);
    setOutcomeIndex(nextIndex);
  }

  return (
    <Pressable role="button" testID="dev-control" hitSlop={8} onPress={selectNextOutcome} style={styles.control}>
      <Text style={styles.label}>{`Fake store: ${PURCHASE_OUTCOMES[outcomeIndex]}`}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: {
    position: "absolute",
    // Below the header on any phone, since the control is outside the safe area provider.
    top: 128,
    right: 8,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: 16,
    backgroundColor: "#266c5f",
  },
  label: { color: "#ffffff", fontSize: 12, fontWeight: "700" },
});
