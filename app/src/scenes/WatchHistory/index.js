import { EVENTS } from "@webhook-inbox/contract/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Chips from "~/components/Chips";
import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";
import RowGroup from "~/components/RowGroup";
import { NextPage } from "~/components/ShowMore";
import WhenReady from "~/components/WhenReady";
import NotificationCard from "~/containers/NotificationCard";
import CheckEntry from "~/containers/watches/CheckEntry";
import WhenFound from "~/containers/watches/WhenFound";
import useServerList from "~/hooks/useServerList";
import useWatch, { watchPath } from "~/hooks/useWatch";

const VIEWS = ["checks", "changes", "cards"];
// Each change is shown unfolded, with its diff.
const CHANGES_PER_PAGE = 15;

function useEntries(id, view) {
  const checks = `${watchPath(id)}/checks`;
  const [path, params] = {
    checks: [checks],
    changes: [checks, { changed: true, limit: CHANGES_PER_PAGE }],
    cards: ["/notifications", { watchId: id }],
  }[view];
  return useServerList(path, {
    params,
    refetchOn: [
      EVENTS.watchChecked,
      EVENTS.notificationUpdated,
      EVENTS.notificationDeleted,
      EVENTS.inboxChanged,
    ],
  });
}

function Entries({ watch, view, entries }) {
  const { t } = useTranslation();
  if (entries.length === 0)
    return (
      <EmptyState icon="history" message={t(`watches.history.empty.${view}`)} />
    );
  if (view === "cards")
    return entries.map((card) => (
      <NotificationCard key={card.id} card={card} />
    ));
  return (
    <RowGroup key={view}>
      {entries.map((check) => (
        <CheckEntry
          key={check.id}
          watch={watch}
          check={check}
          startsOpen={view === "changes"}
        />
      ))}
    </RowGroup>
  );
}

export default function WatchHistory({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [view, setView] = useState(VIEWS[0]);
  const query = useWatch(id);
  const list = useEntries(id, view);

  return (
    <WhenFound query={query}>
      {(watch) => (
        <Page onRefresh={list.refresh} testID="watch-history">
          <Chips
            label={t("watches.history.show")}
            options={VIEWS.map((value) => ({
              value,
              label: t(`watches.history.view.${value}`),
            }))}
            value={view}
            onChange={setView}
            testID="watch-history"
          />
          <WhenReady query={list}>
            {(entries) => (
              <Entries watch={watch} view={view} entries={entries} />
            )}
          </WhenReady>
          <NextPage query={list} testID="watch-history-more" />
        </Page>
      )}
    </WhenFound>
  );
}
