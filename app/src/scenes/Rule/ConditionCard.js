import { RULE_OPS } from "@webhook-inbox/contract/enums";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Chip from "~/components/Chip";
import Chips from "~/components/Chips";
import IconButton from "~/components/IconButton";
import PickerSheet from "~/components/PickerSheet";
import { fieldLabel } from "~/containers/RuleSentence";
import { SPACE } from "~/theme";

import FieldSheet from "./FieldSheet";
import { BLANK_CONDITION, withField } from "./ruleForm";
import ValueField from "./ValueField";

export default function ConditionCard({
  form,
  index,
  offered,
  fault,
  onRemove,
}) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(null);
  const name = `when.${index}`;
  const testID = `condition-${index + 1}`;
  // A removed condition leaves the form's values just before its card goes.
  const condition = form.watch(name) ?? BLANK_CONDITION;
  const { field, op, value } = condition;
  const change = (next) =>
    form.setValue(name, next, { shouldDirty: true, shouldValidate: true });

  const chipFor = (part, label) => (
    <Chip
      icon="chevron-down"
      label={label}
      aria-label={`${t(`sources.rule.${part}`)}: ${label}`}
      onPress={() => setPicking(part)}
      testID={`${testID}-${part}`}
    />
  );
  const sheetFor = (part) => ({
    visible: picking === part,
    title: t(`sources.rule.${part}`),
    value: condition[part],
    onClose: () => setPicking(null),
  });

  return (
    <Card>
      <View style={styles.top}>
        <View style={styles.chips}>
          {chipFor("field", fieldLabel(field))}
          {field !== "critical" && chipFor("op", t(`sources.op.${op}`))}
        </View>
        <IconButton
          icon="close"
          tone="secondary"
          label={t("sources.rule.removeCondition", { number: index + 1 })}
          onPress={onRemove}
          testID={`${testID}-remove`}
        />
      </View>
      {field === "critical" ? (
        <Chips
          label={fieldLabel(field)}
          options={[true, false].map((each) => ({
            value: each,
            label: t(`sources.rule.isCritical.${each}`),
          }))}
          value={value}
          onChange={(chosen) => change({ ...condition, value: chosen })}
          testID={`${testID}-critical`}
        />
      ) : (
        <ValueField
          control={form.control}
          name={`${name}.value`}
          op={op}
          examples={offered.find((each) => each.field === field)?.examples}
          fault={fault}
          onPick={(example) => change({ ...condition, value: example })}
          testID={`${testID}-value`}
        />
      )}
      <FieldSheet
        {...sheetFor("field")}
        offered={offered}
        onChange={(chosen) => change(withField(condition, chosen))}
      />
      <PickerSheet
        {...sheetFor("op")}
        options={RULE_OPS.map((each) => ({
          value: each,
          label: t(`sources.op.${each}`),
          description: each === "matches" && t("sources.rule.patternMeaning"),
        }))}
        onChange={(chosen) => change({ ...condition, op: chosen })}
        testID="rule-op"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: "row", marginRight: -SPACE.gap },
  chips: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
