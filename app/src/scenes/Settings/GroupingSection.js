import { MERGE_WINDOW_MS } from "@webhook-inbox/contract/limits";
import { MINUTE_MS } from "@webhook-inbox/contract/time";
import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";

export default function GroupingSection() {
  const { t } = useTranslation();
  return (
    <Section title={t("settings.grouping.title")}>
      <RowGroup>
        <Row
          icon="layers-outline"
          label={t("settings.grouping.window")}
          value={t("settings.grouping.minutes", {
            minutes: MERGE_WINDOW_MS / MINUTE_MS,
          })}
          description={t("settings.grouping.explanation")}
          testID="settings-grouping"
        />
      </RowGroup>
    </Section>
  );
}
