import { useTranslation } from "react-i18next";

import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";

import OptionRow from "./OptionRow";

// Each unit's size in the option's own measure, smallest first.
const MINUTES = { minute: 1, hour: 60, day: 24 * 60 };

const OPTIONS = [
  {
    name: "maxAlertsPerMinute",
    icon: "speedometer",
    units: { alert: 1 },
    suggested: 5,
    testID: "source-flood",
  },
  {
    name: "alertAgainAfterMin",
    icon: "bell-plus-outline",
    units: MINUTES,
    suggested: 30,
    testID: "source-again",
  },
  // A daily job that runs a little late is not yet silent.
  {
    name: "expectEveryMin",
    icon: "heart-pulse",
    units: MINUTES,
    suggested: 25 * 60,
    testID: "source-silence",
  },
];

export default function OptionsSection({ source, save }) {
  const { t } = useTranslation();
  return (
    <Section title={t("sources.options.title")}>
      <RowGroup>
        {OPTIONS.map((option) => (
          <OptionRow
            key={option.name}
            {...option}
            value={source[option.name]}
            onChange={(value) => save({ [option.name]: value })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
