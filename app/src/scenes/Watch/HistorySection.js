import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import WhenReady from "~/components/WhenReady";
import CheckEntry from "~/containers/watches/CheckEntry";
import { formatDateTime } from "~/i18n/time";

import useChecks from "./useChecks";

const CHECKS_SHOWN = 4;

export default function HistorySection({ watch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useChecks(watch, { limit: CHECKS_SHOWN });
  const { id, nextCheckAt } = watch;

  return (
    <Section
      title={t("watches.history.title")}
      description={
        nextCheckAt &&
        t("watches.history.next", { when: formatDateTime(nextCheckAt) })
      }
      testID="watch-checks"
    >
      <WhenReady query={query}>
        {({ items }) => (
          <RowGroup>
            {items.map((check) => (
              <CheckEntry key={check.id} watch={watch} check={check} />
            ))}
            <NavRow
              icon="history"
              label={t("watches.history.open")}
              onPress={() => navigation.push("WatchHistory", { id })}
              testID="watch-open-history"
            />
          </RowGroup>
        )}
      </WhenReady>
    </Section>
  );
}
