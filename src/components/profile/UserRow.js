import { StyleSheet } from "react-native";

import { RADIUS } from "../../theme/tokens";
import Avatar from "../ui/Avatar";
import Card from "../ui/Card";
import Row from "../ui/Row";

/** A member in a list. It takes either `onPress` or a `trailing` button, since buttons must not nest. */
export default function UserRow({ user, trailing, onPress }) {
  return (
    <Card style={styles.card}>
      <Row
        leading={<Avatar user={user} />}
        title={user.display_name}
        titleVariant="name"
        subtitle={`@${user.handle}`}
        trailing={trailing}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, borderRadius: RADIUS.control },
});
