import { StyleSheet, View } from "react-native";

import IconTile from "~/components/IconTile";
import Text from "~/components/Text";

import { KIND_ICONS } from "./looks";

/** A watch's kind and sentence. */
export default function WatchHeading({ watch, numberOfLines }) {
  return (
    <View style={styles.heading}>
      <IconTile name={KIND_ICONS[watch.kind] ?? "help"} />
      <Text
        weight="semibold"
        numberOfLines={numberOfLines}
        style={styles.sentence}
      >
        {watch.sentence}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  sentence: { flex: 1, minWidth: 0, alignSelf: "center" },
});
