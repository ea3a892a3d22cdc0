import { Children, Fragment } from "react";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import { RADIUS } from "~/theme";

import Card from "./Card";

/** A card of rows with a hairline between them. */
export default function RowGroup({ children, ...props }) {
  return (
    <Card style={styles.group} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, borderRadius: RADIUS.card, overflow: "hidden" },
});
