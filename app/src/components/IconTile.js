import { View } from "react-native";

import { RADIUS, TOUCH_SIZE, useThemed } from "~/theme";

import Icon from "./Icon";

/** The icon that leads a card's heading. */
export default function IconTile({ name }) {
  const styles = useThemed(stylesFor);
  return (
    <View style={styles.tile}>
      <Icon name={name} size={24} />
    </View>
  );
}

const stylesFor = ({ tints }) => ({
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    backgroundColor: tints.primary,
  },
});
