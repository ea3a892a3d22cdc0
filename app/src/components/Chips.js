import { StyleSheet, View } from "react-native";

import Chip from "./Chip";

/** A single choice among short `options`: `{value, label, icon?}`. */
export default function Chips({
  label,
  options,
  value,
  onChange,
  disabled,
  testID,
}) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map(({ value: own, ...option }) => (
        <Chip
          key={String(own)}
          role="radio"
          aria-checked={own === value}
          selected={own === value}
          disabled={disabled}
          onPress={() => onChange(own)}
          testID={testID && `${testID}-${own}`}
          {...option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
