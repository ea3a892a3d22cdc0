import { EVENTS } from "@webhook-inbox/contract/events";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import PagedList from "~/components/PagedList";
import Section from "~/components/Section";
import WhenReady from "~/components/WhenReady";
import DigestCard from "~/containers/DigestCard";
import NotificationCard from "~/containers/NotificationCard";
import useServerData from "~/hooks/useServerData";
import useServerList from "~/hooks/useServerList";
import { refreshServerData } from "~/network/serverCache";
import { SPACE } from "~/theme";

import DeliverySummary from "./DeliverySummary";

export default function Digest({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useServerData(`/digests/${encodeURIComponent(id)}`, {
    refetchOn: [EVENTS.deliveriesChanged],
  });
  const cards = useServerList("/notifications", {
    params: { digestId: id },
    refetchOn: [EVENTS.notificationUpdated, EVENTS.notificationDeleted],
  });

  return (
    <WhenReady query={query}>
      {(digest) => (
        <PagedList
          // Keyed, since tapping an alert puts another digest on this screen.
          key={id}
          query={cards}
          onRefresh={refreshServerData}
          header={
            <View style={styles.header}>
              <DigestCard digest={digest} />
              <DeliverySummary deliveries={digest.deliveries} />
              <Section title={t("quiet.digest.cards")} />
            </View>
          }
          renderCard={(card) => <NotificationCard card={card} />}
          empty={
            <EmptyState
              icon="delete-outline"
              message={t("quiet.digest.deleted")}
            />
          }
          testID="digest"
        />
      )}
    </WhenReady>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.gap } });
