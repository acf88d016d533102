import { StyleSheet, View } from "react-native";
import { shallowEqual, useSelector } from "react-redux";

import { selectOutboxItems } from "../../store/outboxSlice";
import { SPACING } from "../../theme/tokens";
import OutboxCard from "./OutboxCard";

function selectOutboxIds(state) {
  return selectOutboxItems(state).map((item) => item.id);
}

/** The member's unposted stories, for the top of a feed. It renders nothing without any. */
export default function OutboxList() {
  const ids = useSelector(selectOutboxIds, shallowEqual);
  if (ids.length === 0) return null;

  return (
    <View style={styles.list}>
      {ids.map((id) => (
        <OutboxCard key={id} id={id} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, marginBottom: SPACING.md },
});
