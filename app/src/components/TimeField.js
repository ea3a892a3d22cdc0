import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Text from "./Text";
import TimePicker from "./TimePicker";

/** A form's time of day, as "HH:mm", with its label and error. */
export default function TimeField({ control, name, label, testID }) {
  const { field, fieldState } = useController({ control, name });
  const { error } = fieldState;
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" tone="text" aria-hidden>
        {label}
      </Text>
      <TimePicker
        label={label}
        value={field.value}
        onChange={field.onChange}
        testID={testID}
      />
      {error && (
        <Text variant="secondary" tone="error" role="alert">
          {error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { flex: 1, gap: SPACE.tight } });
