import { input } from "@webhook-inbox/contract/schemas/common";
import { sourceChange } from "@webhook-inbox/contract/schemas/sources";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Chips from "~/components/Chips";
import NavRow from "~/components/NavRow";
import Text from "~/components/Text";
import TextField from "~/components/TextField";
import ChangeSheet, { useChangeForm } from "~/containers/ChangeSheet";
import useAction from "~/hooks/useAction";

function inLargestUnit(total, units) {
  const unit = Object.keys(units).findLast((each) => total % units[each] === 0);
  return { amount: total / units[unit], unit };
}

/** A source's numeric option `name`, which is off while `value` is null. */
export default function OptionRow({
  name,
  icon,
  units,
  suggested,
  value,
  onChange,
  testID,
}) {
  const { t } = useTranslation();
  const words = t(`sources.options.${name}`, { returnObjects: true });
  const limits = sourceChange.properties[name];

  function describe(total) {
    const { amount, unit } = inLargestUnit(total, units);
    return t(`sources.options.amount.${unit}`, { count: amount });
  }

  const form = useChangeForm({
    schema: input({ amount: { ...limits, type: "integer" } }),
    values: inLargestUnit(value ?? suggested, units),
    toBody: ({ amount, unit }) => ({
      amount: Number(amount) * units[unit],
    }),
    messages: {
      amount: t("sources.options.range", {
        least: describe(limits.minimum),
        most: describe(limits.maximum),
      }),
    },
    onSubmit: ({ amount }) => onChange(amount),
  });
  const turnOff = useAction(async () => {
    form.setOpen(false);
    await onChange(null);
  });
  const unitNames = Object.keys(units);

  return (
    <>
      <NavRow
        icon={icon}
        label={words.label}
        value={value ? describe(value) : t("sources.off")}
        description={words.meaning}
        disabled={turnOff.disabled}
        onPress={() => form.setOpen(true)}
        testID={testID}
      />
      <ChangeSheet
        form={form}
        title={words.label}
        testID={testID}
        after={
          value !== null && (
            <Button
              variant="secondary"
              icon="power"
              label={t("sources.options.turnOff")}
              disabled={turnOff.disabled}
              onPress={turnOff.run}
              testID={`${testID}-off`}
            />
          )
        }
      >
        <Text variant="secondary">{words.detail}</Text>
        <TextField
          control={form.control}
          name="amount"
          label={words.field}
          inputMode="numeric"
          onSubmitEditing={form.submit}
          testID={`${testID}-amount`}
        />
        {unitNames.length > 1 && (
          <Chips
            label={t("sources.options.unit.label")}
            options={unitNames.map((unit) => ({
              value: unit,
              label: t(`sources.options.unit.${unit}`),
            }))}
            value={form.watch("unit")}
            onChange={(unit) => {
              form.setValue("unit", unit);
              form.trigger("amount");
            }}
            testID={`${testID}-unit`}
          />
        )}
      </ChangeSheet>
    </>
  );
}
