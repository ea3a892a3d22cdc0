import { useNavigation } from "@react-navigation/native";
import { RULES_MAX } from "@webhook-inbox/contract/limits";
import { rule as ruleSchema } from "@webhook-inbox/contract/schemas/sources";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import RuleSentence from "~/containers/RuleSentence";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useRulePreview from "~/hooks/useRulePreview";
import useSchemaForm from "~/hooks/useSchemaForm";
import { showMessage } from "~/stores";

import ConditionsSection from "./ConditionsSection";
import EffectsSection from "./EffectsSection";
import PlaceRow from "./PlaceRow";
import PreviewSection from "./PreviewSection";
import {
  isFilledIn,
  ownFault,
  startingRule,
  toFields,
  toRule,
} from "./ruleForm";
import useRuleSlot from "./useRuleSlot";

export default function RuleEditor({ source, save, number, card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { original, others, write, ...slot } = useRuleSlot(
    source,
    save,
    number,
  );
  const isSaved = slot.place >= 0;
  const isFull = others.length >= RULES_MAX;
  const [chosenPlace, setChosenPlace] = useState(null);
  // A rule made from a card goes first, or an older rule could keep that card.
  const usualPlace = isSaved ? slot.place : card ? 0 : others.length;
  const place = Math.min(chosenPlace ?? usualPlace, others.length);
  const listWith = (rule) => [
    ...others.slice(0, place),
    rule,
    ...others.slice(place),
  ];

  async function finish(rules, message) {
    await write(rules);
    showMessage(message);
    allowLeaving();
    navigation.goBack();
  }

  const form = useSchemaForm({
    schema: ruleSchema,
    defaultValues: toFields(original ?? startingRule(source, card)),
    toBody: toRule,
    onSubmit: (rule) =>
      finish(listWith(rule), t("sources.rule.saved")).catch((error) => {
        throw Object.assign(error, ownFault(error, place));
      }),
  });
  const allowLeaving = useLeaveGuard(form.dirty || place !== usualPlace);
  const remove = useAction(() => finish(others, t("sources.rule.deleted")), {
    confirm: {
      ...t("sources.rule.confirmDelete", { returnObjects: true }),
      destructive: true,
    },
  });

  const rule = toRule(form.watch());
  const isComplete = rule.when.every(isFilledIn);
  const preview = useRulePreview(
    source,
    isComplete && !isFull ? listWith(rule) : null,
  );
  const fault = preview.stale ? null : ownFault(preview.error, place);

  return (
    <Page testID="rule">
      {isFull && (
        <Notice
          tone="error"
          message={t("sources.rule.full", { limit: RULES_MAX })}
        />
      )}
      {Boolean(number) && !isSaved && (
        <Notice
          tone="warning"
          message={t("sources.rule.gone")}
          testID="rule-gone"
        />
      )}
      <Card>
        <RuleSentence rule={rule} />
      </Card>
      <ConditionsSection form={form} sourceId={source.id} fault={fault} />
      <EffectsSection form={form}>
        {others.length > 0 && (
          <PlaceRow others={others} value={place} onChange={setChosenPlace} />
        )}
      </EffectsSection>
      {!isFull && (
        <PreviewSection preview={isComplete ? preview : null} place={place} />
      )}
      <Button
        label={t("sources.rule.save")}
        icon="check"
        busy={form.busy}
        disabled={form.disabled || isFull}
        onPress={form.submit}
        testID="rule-save"
      />
      {isSaved && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={t("sources.rule.delete")}
          disabled={remove.disabled}
          onPress={remove.run}
          testID="rule-delete"
        />
      )}
    </Page>
  );
}
