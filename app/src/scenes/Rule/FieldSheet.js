import { MESSAGE_FIELDS } from "@webhook-inbox/contract/enums";
import { RULE_FIELD_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import ChoiceRows from "~/components/ChoiceRows";
import Sheet from "~/components/Sheet";
import Text from "~/components/Text";
import TextBox from "~/components/TextBox";
import { fieldLabel } from "~/containers/RuleSentence";
import { SPACE } from "~/theme";

const ROWS_MAX = 30;
const PAYLOAD = "payload.";

/** Picks what a condition looks at: a part of the message, or of recent payloads. */
export default function FieldSheet({ offered, value, onChange, ...sheet }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const typed = search.trim();

  const examples = new Map(offered.map((each) => [each.field, each.examples]));
  const found = [...new Set([...MESSAGE_FIELDS, value, ...examples.keys()])]
    .map((field) => ({
      value: field,
      label: fieldLabel(field),
      description: examples.get(field)?.slice(0, 2).join(" · "),
    }))
    .filter((option) =>
      [option.label, ...(examples.get(option.value) ?? [])].some((text) =>
        text.toLowerCase().includes(typed.toLowerCase()),
      ),
    );
  const options = found.slice(0, ROWS_MAX);
  const ownPath = typed.startsWith(PAYLOAD) ? typed : PAYLOAD + typed;
  if (
    ownPath !== PAYLOAD &&
    !options.some((option) => option.value === ownPath)
  )
    options.push({
      value: ownPath,
      label: ownPath,
      description: t("sources.rule.ownPath"),
    });

  function choose(field) {
    sheet.onClose();
    onChange(field);
  }

  return (
    <Sheet {...sheet} flush>
      <TextBox
        label={t("sources.rule.searchFields")}
        defaultValue={search}
        onChangeText={setSearch}
        maxLength={RULE_FIELD_MAX_CHARS - PAYLOAD.length}
        autoCapitalize="none"
        autoCorrect={false}
        style={styles.inset}
        testID="rule-field-search"
      />
      <ChoiceRows
        label={sheet.title}
        options={options}
        value={value}
        onChange={choose}
        testID="rule-field"
      />
      {found.length > ROWS_MAX && (
        <Text variant="secondary" style={styles.inset}>
          {t("sources.rule.moreFields", { count: found.length - ROWS_MAX })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACE.page, marginVertical: SPACE.tight },
});
