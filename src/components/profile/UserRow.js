import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "../../theme/tokens";
import AppText from "../ui/AppText";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Highlight from "../ui/Highlight";
import Icon from "../ui/Icon";

/**
 * A member in a list, with the matches of a search `query` marked. It takes either `onPress` or a `trailing` button,
 * since buttons must not nest.
 */
export default function UserRow({ user, query, trailing, onPress }) {
  return (
    <Card onPress={onPress} style={styles.row}>
      <Avatar user={user} />
      <View style={styles.labels}>
        <AppText variant="name" numberOfLines={1}>
          <Highlight text={user.display_name} query={query} />
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          <Highlight text={`@${user.handle}`} query={query} />
        </AppText>
      </View>
      {trailing ?? <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  labels: { flex: 1 },
});
