import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Card from "../ui/Card";

/** The frame of an item in the moderation queue or history. */
export default function TargetCard({ title, badge, children }) {
  return (
    <Card role="article" style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="name" role="heading" style={styles.title}>
          {title}
        </AppText>
        {badge}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
});
