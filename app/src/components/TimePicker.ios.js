import DateTimePicker from "@react-native-community/datetimepicker";
import { StyleSheet } from "react-native";

import pickerTime from "~/lib/pickerTime";
import { TOUCH_SIZE, useTheme } from "~/theme";

export default function TimePicker({ label, value, onChange, testID }) {
  const { dark } = useTheme();
  return (
    <DateTimePicker
      {...pickerTime(value, onChange)}
      display="compact"
      themeVariant={dark ? "dark" : "light"}
      accessibilityLabel={label}
      style={styles.picker}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "flex-start", minHeight: TOUCH_SIZE },
});
