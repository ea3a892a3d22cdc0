import { EVENTS } from "@webhook-inbox/contract/events";
import { useTranslation } from "react-i18next";

import EmptyState from "~/components/EmptyState";
import PagedList from "~/components/PagedList";
import DigestCard from "~/containers/DigestCard";
import useServerList from "~/hooks/useServerList";

const PAGE_ITEMS = 20;

export default function Digests({ navigation }) {
  const { t } = useTranslation();
  const query = useServerList("/digests", {
    params: { limit: PAGE_ITEMS },
    refetchOn: [EVENTS.inboxChanged],
  });

  return (
    <PagedList
      query={query}
      renderCard={(digest) => (
        <DigestCard
          digest={digest}
          onPress={() => navigation.navigate("Digest", { id: digest.id })}
        />
      )}
      empty={
        <EmptyState
          icon="tray-full"
          title={t("quiet.digests.emptyTitle")}
          message={t("quiet.digests.emptyMessage")}
          action={{
            variant: "secondary",
            icon: "weather-night",
            label: t("quiet.digests.settings"),
            onPress: () => navigation.popTo("Tabs", { screen: "Settings" }),
            testID: "digests-settings",
          }}
          testID="digests-empty"
        />
      }
      testID="digests"
    />
  );
}
