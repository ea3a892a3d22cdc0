import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import Row from "./Row";

/** The whole row is the control, so the switch in it is only a picture. */
export default function SwitchRow({ value, onChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      {...props}
    >
      <View aria-hidden inert style={styles.picture}>
        <Switch value={value} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: "none" } });
