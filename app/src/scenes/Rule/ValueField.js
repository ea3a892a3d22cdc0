import { useTranslation } from "react-i18next";
import { Platform, ScrollView, StyleSheet } from "react-native";

import Chip from "~/components/Chip";
import TextField from "~/components/TextField";

const KINDS = { matches: "pattern", gt: "number", lt: "number" };
// The iPhone's number pads have no minus sign.
const NUMBER_KEYS = Platform.select({
  ios: "numbers-and-punctuation",
  android: "numeric",
});

const SUITS = {
  text: () => true,
  number: (example) => Number.isFinite(Number(example)),
  pattern: () => false,
};

/** A condition's value, with `examples` from recent sends to pick instead of typing. */
export default function ValueField({
  op,
  examples = [],
  fault,
  onPick,
  ...field
}) {
  const { t } = useTranslation();
  const kind = KINDS[op] ?? "text";
  const suited = examples.filter(SUITS[kind]);

  return (
    <>
      <TextField
        {...field}
        {...t(`sources.rule.value.${kind}`, { returnObjects: true })}
        {...(fault && { error: fault })}
        keyboardType={kind === "number" ? NUMBER_KEYS : undefined}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {suited.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label={t("sources.rule.examples")}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.examples}
        >
          {suited.map((example) => (
            <Chip
              key={example}
              icon="history"
              label={example}
              onPress={() => onPick(example)}
              testID="rule-example"
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({ examples: { gap: 8 } });
