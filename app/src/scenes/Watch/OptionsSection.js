import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import PickerRow from "~/components/PickerRow";
import ReachPicker from "~/components/ReachPicker";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import { INTERVAL_OPTIONS } from "~/containers/watches/choices";
import useStopIgnoring from "~/containers/watches/useStopIgnoring";
import useAction from "~/hooks/useAction";

const KINDS_THAT_IGNORE = ["page_any", "page_part"];

export default function OptionsSection({ watch, save }) {
  const { t } = useTranslation();
  const change = useAction(save);
  const stopIgnoring = useStopIgnoring(watch);

  return (
    <Section title={t("watches.options.title")}>
      <RowGroup>
        <PickerRow
          icon="timer-outline"
          label={t("watches.options.interval")}
          options={INTERVAL_OPTIONS}
          value={watch.intervalMin}
          disabled={change.disabled}
          onChange={(intervalMin) => change.run({ intervalMin })}
          testID="watch-interval"
        />
        <ReachPicker
          value={watch.reach}
          disabled={change.disabled}
          onChange={(reach) => change.run({ reach })}
          testID="watch-reach"
        />
        {KINDS_THAT_IGNORE.includes(watch.kind) && (
          <SwitchRow
            icon="filter-off-outline"
            label={t("watches.options.everyChange")}
            description={t(
              `watches.options.${watch.everyChange ? "everyChangeOn" : "everyChangeOff"}`,
            )}
            value={watch.everyChange}
            disabled={change.disabled}
            onChange={(everyChange) => change.run({ everyChange })}
            testID="watch-every-change"
          />
        )}
        {watch.ignores.map(({ id, label }) => (
          <Row
            key={id}
            icon="eye-off-outline"
            label={t(
              `watches.ignores.${watch.everyChange ? "suspended" : "active"}`,
            )}
            description={label}
            testID="watch-ignore"
          >
            <IconButton
              icon="close"
              label={t("watches.ignores.remove", { label })}
              disabled={stopIgnoring.disabled}
              onPress={() => stopIgnoring.run(id)}
              testID="watch-ignore-remove"
            />
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
