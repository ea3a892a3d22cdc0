import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useTranslation } from "react-i18next";

import pickerTime from "~/lib/pickerTime";

import Button from "./Button";

export default function TimePicker({ label, value, onChange, testID }) {
  const { t } = useTranslation();
  const dialog = { ...pickerTime(value, onChange), is24Hour: true };
  return (
    <Button
      variant="secondary"
      icon="clock-outline"
      label={value}
      accessibilityLabel={t("quiet.hours.pick", { label, time: value })}
      onPress={() => DateTimePickerAndroid.open(dialog)}
      testID={testID}
    />
  );
}
