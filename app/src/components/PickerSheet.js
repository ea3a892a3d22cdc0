import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { SPACE } from "~/theme";

import Button from "./Button";
import ChoiceRows from "./ChoiceRows";
import Sheet from "./Sheet";

/** `ChoiceRows` in a sheet. A single choice closes it; several end with Done. */
export default function PickerSheet({
  visible,
  title,
  onClose,
  onChange,
  multiple,
  ...choices
}) {
  const { t } = useTranslation();

  function choose(value) {
    if (!multiple) onClose();
    onChange(value);
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} flush>
      <ChoiceRows
        label={title}
        multiple={multiple}
        onChange={choose}
        {...choices}
      />
      {multiple && (
        <Button
          label={t("common.done")}
          icon="check"
          onPress={onClose}
          style={styles.done}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  done: { marginHorizontal: SPACE.page, marginTop: SPACE.gap },
});
