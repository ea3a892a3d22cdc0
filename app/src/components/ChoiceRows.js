import { Fragment } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";

import Icon from "./Icon";
import Row from "./Row";

const MARKS = {
  radio: { on: "radiobox-marked", off: "radiobox-blank" },
  checkbox: { on: "checkbox-marked", off: "checkbox-blank-outline" },
};

const toggled = (values, value) =>
  values.includes(value)
    ? values.filter((each) => each !== value)
    : [...values, value];

/**
 * One row for each of `options`: `{value, label, description?, icon?, tone?}`.
 * With `multiple`, `value` is an array.
 */
export default function ChoiceRows({
  label,
  options,
  value,
  onChange,
  multiple,
  disabled,
  testID,
}) {
  const role = multiple ? "checkbox" : "radio";

  return (
    <View role={multiple ? "group" : "radiogroup"} aria-label={label}>
      {options.map(({ value: own, ...option }, index) => {
        const chosen = multiple ? value.includes(own) : value === own;
        return (
          <Fragment key={String(own)}>
            {index > 0 && <Divider />}
            <Row
              role={role}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(multiple ? toggled(value, own) : own)}
              testID={testID && `${testID}-${own}`}
              {...option}
            >
              <Icon
                name={MARKS[role][chosen ? "on" : "off"]}
                tone={chosen ? "primary" : "outline"}
              />
            </Row>
          </Fragment>
        );
      })}
    </View>
  );
}
