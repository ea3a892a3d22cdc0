import { RULE_CONDITIONS_MAX } from "@webhook-inbox/contract/limits";
import { useFieldArray } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Section from "~/components/Section";
import useServerData from "~/hooks/useServerData";
import { sourcePath } from "~/hooks/useSource";

import ConditionCard from "./ConditionCard";
import { BLANK_CONDITION } from "./ruleForm";

/** `fault` is what the preview found wrong: `{field, message}`. */
export default function ConditionsSection({ form, sourceId, fault }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: "when",
  });
  const offered =
    useServerData(`${sourcePath(sourceId)}/fields`).data?.items ?? [];

  return (
    <Section
      title={t("sources.rule.if")}
      description={t("sources.rule.conditions", { count: fields.length })}
    >
      {fields.map(({ id }, index) => (
        <ConditionCard
          key={id}
          form={form}
          index={index}
          offered={offered}
          fault={fault?.field === `when[${index}].value` && fault.message}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < RULE_CONDITIONS_MAX && (
        <Button
          variant="secondary"
          icon="plus"
          label={t("sources.rule.addCondition")}
          onPress={() => append(BLANK_CONDITION, { shouldFocus: false })}
          testID="rule-add-condition"
        />
      )}
    </Section>
  );
}
