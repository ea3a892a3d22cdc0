import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { Platform, View } from "react-native";
import { TextInput } from "react-native-paper";

import { SPACE, useThemed } from "~/theme";

import { InsideSheet } from "./Sheet";
import Text from "./Text";

// A phone's sheet rises above the keyboard only for its own kind of input.
const SHEET_PROPS = Platform.select({
  native: { render: (props) => <BottomSheetTextInput {...props} /> },
});

/** A labelled input with its `error`, or else its `hint`, under it. */
export default function TextBox({ label, hint, error, style, ...props }) {
  const styles = useThemed(stylesFor);
  const insideSheet = useContext(InsideSheet);

  return (
    <View style={[styles.field, style]}>
      <Text variant="secondary" weight="semibold" tone="text" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        accessibilityLabel={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        style={[styles.input, !props.multiline && styles.oneLine]}
        contentStyle={props.multiline && styles.manyLines}
        {...(insideSheet && SHEET_PROPS)}
        {...props}
      />
      {error ? (
        <Text variant="secondary" tone="error" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  field: { gap: SPACE.tight },
  input: { backgroundColor: colors.card },
  oneLine: { height: 50 },
  manyLines: { minHeight: 96, paddingTop: 12, paddingBottom: 12 },
});
