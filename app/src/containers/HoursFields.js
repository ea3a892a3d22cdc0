import { quietPeriod } from "@webhook-inbox/contract/schemas/settings";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Text from "~/components/Text";
import TimeField from "~/components/TimeField";
import { DAY_MIN, spanOf } from "~/lib/quietWeek";
import { SPACE } from "~/theme";

import { useChangeForm } from "./ChangeSheet";

/** A sheet's form of `{start, end}`, which cannot be saved while they are equal. */
export function useHoursForm({ start, end }, onSubmit) {
  const form = useChangeForm({
    schema: quietPeriod,
    values: { start, end },
    onSubmit,
  });
  const typed = useWatch({ control: form.control });
  return { ...form, disabled: form.disabled || typed.start === typed.end };
}

function describeLength(hours, t) {
  const { start, end } = spanOf(hours);
  const parts = {
    hours: Math.floor((end - start) / 60),
    minutes: (end - start) % 60,
  };
  const length = Object.entries(parts)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`quiet.hours.${unit}`, { count }))
    .join(" ");
  return t(`quiet.hours.${end > DAY_MIN ? "nextDay" : "sameDay"}`, { length });
}

export default function HoursFields({ control }) {
  const { t } = useTranslation();
  const hours = useWatch({ control });
  const isEmpty = hours.start === hours.end;

  return (
    <>
      <View style={styles.times}>
        {["start", "end"].map((name) => (
          <TimeField
            key={name}
            control={control}
            name={name}
            label={t(`quiet.hours.${name}`)}
            testID={`quiet-hours-${name}`}
          />
        ))}
      </View>
      {hours.start && hours.end ? (
        <Text
          variant="secondary"
          tone={isEmpty ? "error" : "secondary"}
          aria-live="polite"
          testID="quiet-hours-length"
        >
          {isEmpty ? t("quiet.hours.same") : describeLength(hours, t)}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", gap: SPACE.gap },
});
