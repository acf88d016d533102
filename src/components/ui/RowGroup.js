import { Children, Fragment } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../../theme/tokens";
import AppText from "./AppText";
import Card from "./Card";
import Divider from "./Divider";
import SectionLabel from "./SectionLabel";

/** A card of rows with a divider between its direct children. */
export default function RowGroup({ title, footer, children }) {
  return (
    <View style={styles.group}>
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 ? <Divider /> : null}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <AppText variant="caption" color="textMuted" style={styles.footer}>
          {footer}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  card: { paddingVertical: 0 },
  footer: { paddingHorizontal: SPACING.xs },
});
