import { useTranslation } from "react-i18next";

import PickerRow from "~/components/PickerRow";
import { ruleInWords } from "~/containers/RuleSentence";

/** Where a rule stands among the `others`, from 0. */
export default function PlaceRow({ others, ...choice }) {
  const { t } = useTranslation();
  const options = [
    { value: 0, label: t("sources.rule.first") },
    ...others.map((rule, index) => ({
      value: index + 1,
      label: t("sources.rule.after", { number: index + 1 }),
      description: ruleInWords(rule),
    })),
  ];

  return (
    <PickerRow
      icon="format-list-numbered"
      label={t("sources.rule.place")}
      options={options}
      testID="rule-place"
      {...choice}
    />
  );
}
