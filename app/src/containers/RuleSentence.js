import { REACH_LOOKS } from "~/components/ReachIcon";
import Text from "~/components/Text";
import { t } from "~/i18n";

const NEGATIVE_OPS = ["notEquals", "notContains"];

export const mayBeEmpty = (op) => op === "equals" || op === "notEquals";

export const fieldLabel = (field) =>
  field.startsWith("payload.") ? field : t(`sources.field.${field}`);

/** Whether a condition on `critical` asks for sends that are marked so. */
export const wantsCritical = ({ op, value }) =>
  /true/i.test(value) !== NEGATIVE_OPS.includes(op);

function conditionParts({ field, op, value }) {
  if (field === "critical")
    return [
      {
        text: t(`sources.sentence.critical.${wantsCritical({ op, value })}`),
        weight: "bold",
      },
    ];
  const blank = mayBeEmpty(op) ? t("sources.sentence.empty") : "…";
  return [
    { text: `${fieldLabel(field)} ${t(`sources.op.${op}`)} ` },
    { text: String(value).trim() || blank, weight: "bold" },
  ];
}

/** What a rule does, or what became of a send, as `{text, tone?}` phrases. */
export function effectPhrases({ discard, reach, critical, destinationIds }) {
  if (discard)
    return [{ text: t("sources.sentence.discard"), tone: "warning" }];
  const phrases = [
    reach && {
      text: t(`common.reach.${reach}`),
      tone: REACH_LOOKS[reach].tone,
    },
    critical != null && { text: t(`sources.sentence.mark.${critical}`) },
    destinationIds && {
      text: t("sources.sentence.destinations", {
        count: destinationIds.length,
      }),
    },
  ].filter(Boolean);
  return phrases.length > 0 ? phrases : [{ text: t("sources.sentence.keep") }];
}

function sentenceParts({ when, then }) {
  const conditions = when.flatMap((condition, index) => [
    { text: t(index === 0 ? "sources.sentence.if" : "sources.sentence.and") },
    ...conditionParts(condition),
  ]);
  return [
    ...(when.length > 0
      ? conditions
      : [{ text: t("sources.sentence.always") }]),
    ...effectPhrases(then).flatMap((phrase) => [
      { text: ", " },
      { ...phrase, weight: "bold" },
    ]),
  ];
}

/** "If title contains failed, Break through" */
export const ruleInWords = (rule) =>
  sentenceParts(rule)
    .map(({ text }) => text)
    .join("");

export default function RuleSentence({ rule }) {
  return (
    <Text testID="rule-sentence">
      {sentenceParts(rule).map(({ text, ...look }, index) => (
        <Text key={index} {...look}>
          {text}
        </Text>
      ))}
    </Text>
  );
}
