import { useState } from "react";
import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import ShowMore from "~/components/ShowMore";
import { formatDateTime } from "~/i18n/time";

const SHOWN_AT_FIRST = 5;

export default function Occurrences({ card: { count, occurrences } }) {
  const { t } = useTranslation();
  const [expanded, setExpanded] = useState(false);
  const shown = expanded ? occurrences : occurrences.slice(0, SHOWN_AT_FIRST);
  const latest = occurrences.length - 1;
  const bodiesDiffer = new Set(occurrences.map(({ body }) => body)).size > 1;

  return (
    <Section
      title={t("inbox.detail.occurrences", { count })}
      description={
        occurrences.length < count && t("inbox.detail.kept", { latest })
      }
    >
      <RowGroup>
        {shown.map(({ at, body }, index) => {
          const number = index === latest ? 1 : count - index;
          return (
            <Row
              key={number}
              label={formatDateTime(at, { seconds: true })}
              value={`#${number}`}
              description={bodiesDiffer && body}
              testID="notification-occurrence"
            />
          );
        })}
        {shown.length < occurrences.length && (
          <ShowMore
            onPress={() => setExpanded(true)}
            testID="notification-more-occurrences"
          />
        )}
      </RowGroup>
    </Section>
  );
}
