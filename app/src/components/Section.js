import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Text from "./Text";

export default function Section({ title, description, children, testID }) {
  return (
    <View style={styles.section} testID={testID}>
      <View>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
        </Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.gap, marginVertical: 8 },
});
