import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Button from "./Button";
import Icon from "./Icon";
import Text from "./Text";

/** `action` holds the props of the button that says what to do next. */
export default function EmptyState({ icon, title, message, action, testID }) {
  return (
    <View style={styles.state} testID={testID}>
      <Icon name={icon} size={48} />
      {title ? (
        <Text variant="title" style={styles.centred}>
          {title}
        </Text>
      ) : null}
      {message ? (
        <Text tone="secondary" style={styles.centred}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 380,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.gap,
    padding: SPACE.section,
  },
  centred: { textAlign: "center" },
  action: { alignSelf: "stretch", marginTop: SPACE.gap },
});
