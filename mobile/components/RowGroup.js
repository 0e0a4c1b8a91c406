import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../constants/theme.js";
import { Card } from "./Card.js";
import { Divider } from "./Divider.js";

/** A card of ListRow children with a divider between each pair. */
export function RowGroup({ children, style, ...viewProps }) {
  return (
    <Card style={[styles.group, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.xxs },
  divider: { marginHorizontal: SPACING.row },
});
