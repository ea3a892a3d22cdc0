import { useTranslation } from "react-i18next";

import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import CheckEntry from "~/containers/watches/CheckEntry";

import useChecks from "./useChecks";

export default function LatestChange({ watch }) {
  const { t } = useTranslation();
  const check = useChecks(watch, { changed: true, limit: 1 }).data?.items[0];
  // Changes from before an edit of the target or condition are only history.
  if (!check || !watch.lastChangedAt) return null;

  return (
    <Section title={t("watches.latestChange")} testID="watch-latest-change">
      <RowGroup>
        <CheckEntry key={check.id} watch={watch} check={check} startsOpen />
      </RowGroup>
    </Section>
  );
}
