import { StyleSheet } from "react-native";

import { RADIUS } from "../../theme/tokens";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Highlight from "../ui/Highlight";
import Row from "../ui/Row";

/**
 * A member in a list, with the matches of a search `query` marked.
 * It takes either `onPress` or a `trailing` button, since buttons must not nest.
 */
export default function UserRow({ user, query, trailing, onPress }) {
  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar user={user} />}
        title={<Highlight text={user.display_name} query={query} />}
        titleVariant="name"
        subtitle={<Highlight text={`@${user.handle}`} query={query} />}
        trailing={trailing}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, borderRadius: RADIUS.control },
});
