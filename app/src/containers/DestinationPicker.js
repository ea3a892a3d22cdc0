import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";

import Button from "~/components/Button";
import ChoiceRows from "~/components/ChoiceRows";
import NavRow from "~/components/NavRow";
import Sheet from "~/components/Sheet";
import SwitchRow from "~/components/SwitchRow";
import WhenReady from "~/components/WhenReady";
import useDestinations from "~/hooks/useDestinations";
import { SPACE } from "~/theme";

import { DESTINATION_ICONS, statusOf } from "./DestinationRow";

function optionFor(t, destination) {
  const { id, kind, target } = destination;
  const status = statusOf(destination);
  return {
    value: id,
    icon: DESTINATION_ICONS[kind],
    label: target,
    description: [
      t(`destinations.kind.${kind}`),
      status && t(`destinations.status.${status}`),
    ]
      .filter(Boolean)
      .join(" · "),
  };
}

/**
 * A row that opens the destinations in a sheet. `value` is a list of ids, or
 * null for what `nullLabel` says. `onChange` comes once, when the sheet closes.
 */
export default function DestinationPicker({
  value = null,
  onChange,
  disabled,
  nullLabel,
}) {
  const { t } = useTranslation();
  const query = useDestinations();
  const [open, setOpen] = useState(false);
  const [draft, setDraft] = useState(value);
  const title = t("destinations.title");

  function summary() {
    if (value === null) return nullLabel;
    if (!query.data)
      return t("destinations.picker.some", { count: value.length });
    // A stored choice can name a destination that was removed since.
    const chosen = query.data.filter(({ id }) => value.includes(id));
    return chosen.length === 1
      ? chosen[0].target
      : t("destinations.picker.some", { count: chosen.length });
  }

  function show() {
    setDraft(value);
    setOpen(true);
  }

  function close() {
    setOpen(false);
    if (draft !== value) onChange(draft);
  }

  function choices(destinations) {
    const allIds = destinations.map(({ id }) => id);
    return (
      <>
        <SwitchRow
          icon="checkbox-multiple-outline"
          label={nullLabel}
          value={draft === null}
          onChange={(usual) => setDraft(usual ? null : allIds)}
          testID="destination-picker-usual"
        />
        <Divider />
        {draft !== null && (
          <ChoiceRows
            multiple
            label={title}
            options={destinations.map((each) => optionFor(t, each))}
            value={draft.filter((id) => allIds.includes(id))}
            onChange={setDraft}
            testID="destination-picker"
          />
        )}
        <Button
          label={t("common.done")}
          icon="check"
          onPress={close}
          style={styles.done}
          testID="destination-picker-done"
        />
      </>
    );
  }

  return (
    <>
      <NavRow
        icon="send-outline"
        label={title}
        value={summary()}
        disabled={disabled}
        onPress={show}
        testID="destination-picker"
      />
      <Sheet visible={open} title={title} onClose={close} flush>
        <WhenReady query={query}>{choices}</WhenReady>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  done: { marginHorizontal: SPACE.page, marginTop: SPACE.gap },
});
