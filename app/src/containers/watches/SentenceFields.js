import { SENTENCE_MAX_CHARS } from "@webhook-inbox/contract/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import TextField from "~/components/TextField";

const COUNTED_FROM_CHARS = SENTENCE_MAX_CHARS - 50;
// A keyboard's corrections would spoil addresses, selectors and keys.
const AS_TYPED = {
  autoCapitalize: "none",
  autoCorrect: false,
  autoComplete: "off",
};

/** The fields of a `useSentenceForm`. */
export default function SentenceFields({ form, savedHeaderName }) {
  const { t } = useTranslation();
  const [headerOpen, setHeaderOpen] = useState(false);
  const { length } = form.watch("sentence");
  const shared = {
    ...AS_TYPED,
    control: form.control,
    readOnly: form.busy,
    returnKeyType: "go",
    onSubmitEditing: form.submit,
  };

  return (
    <>
      <TextField
        {...shared}
        name="sentence"
        label={t("watches.sentence.label")}
        hint={
          length < COUNTED_FROM_CHARS
            ? t("watches.sentence.hint")
            : t("watches.sentence.count", { length, max: SENTENCE_MAX_CHARS })
        }
        placeholder={t("watches.sentence.placeholder")}
        multiline
        blurOnSubmit
        testID="watch-sentence"
      />
      {headerOpen || savedHeaderName ? (
        <>
          <TextField
            {...shared}
            name="headerName"
            label={t("watches.header.name")}
            hint={t(
              `watches.header.${savedHeaderName ? "nameSaved" : "nameHint"}`,
            )}
            testID="watch-header-name"
          />
          <TextField
            {...shared}
            name="headerValue"
            label={t("watches.header.value")}
            hint={t(
              `watches.header.${savedHeaderName ? "valueSaved" : "valueHint"}`,
            )}
            secureTextEntry
            testID="watch-header-value"
          />
        </>
      ) : (
        <Button
          variant="text"
          icon="lock-plus-outline"
          label={t("watches.header.add")}
          onPress={() => setHeaderOpen(true)}
          style={styles.add}
          testID="watch-header-add"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ add: { alignSelf: "flex-start" } });
