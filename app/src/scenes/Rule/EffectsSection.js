import { useTranslation } from "react-i18next";

import PickerRow from "~/components/PickerRow";
import ReachPicker from "~/components/ReachPicker";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import DestinationPicker from "~/containers/DestinationPicker";

/** `children` are further rows. */
export default function EffectsSection({ form, children }) {
  const { t } = useTranslation();
  const bind = (name) => ({
    value: form.watch(name),
    onChange: (value) => form.setValue(name, value, { shouldDirty: true }),
  });
  const words = (key) => t(`sources.rule.${key}`, { returnObjects: true });
  const isKept = form.watch("outcome") !== "discard";

  return (
    <Section title={t("sources.rule.then")}>
      <RowGroup>
        <ReachPicker
          {...bind("outcome")}
          extraOptions={[
            {
              value: null,
              icon: "equal",
              tone: "secondary",
              ...words("sameReach"),
            },
            {
              value: "discard",
              icon: "filter-remove-outline",
              tone: "warning",
              ...words("discard"),
            },
          ]}
          testID="rule-reach"
        />
        {isKept && (
          <PickerRow
            {...bind("critical")}
            icon="alert-octagon-outline"
            label={t("sources.rule.mark.label")}
            options={[null, true, false].map((value) => ({
              value,
              ...words(`mark.${value}`),
            }))}
            testID="rule-critical"
          />
        )}
        {isKept && (
          <DestinationPicker
            {...bind("destinationIds")}
            nullLabel={t("sources.rule.sameDestinations")}
          />
        )}
      </RowGroup>
      <RowGroup>
        {children}
        <SwitchRow
          {...bind("enabled")}
          icon="power"
          label={t("sources.rule.enabled")}
          testID="rule-enabled"
        />
      </RowGroup>
    </Section>
  );
}
