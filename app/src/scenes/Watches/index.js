import { EVENTS } from "@webhook-inbox/contract/events";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Page from "~/components/Page";
import PagedList from "~/components/PagedList";
import Text from "~/components/Text";
import useCanEdit from "~/hooks/useCanEdit";
import useServerData from "~/hooks/useServerData";
import useServerList from "~/hooks/useServerList";
import { WATCH_EVENTS } from "~/hooks/useWatch";
import { SPACE } from "~/theme";

import WatchCard from "./WatchCard";

export default function Watches({ navigation }) {
  const { t } = useTranslation();
  const query = useServerList("/watches", { refetchOn: WATCH_EVENTS });
  const { data: usage } = useServerData("/watches/usage", {
    refetchOn: [EVENTS.watchesChanged, EVENTS.userChanged],
  });
  const add = {
    label: t("watches.list.add"),
    icon: "plus",
    disabled: !useCanEdit(),
    onPress: () =>
      navigation.navigate(usage?.canCreate === false ? "Paywall" : "NewWatch"),
    testID: "watches-add",
  };

  return query.data?.length === 0 ? (
    <Page onRefresh={query.refresh}>
      <EmptyState
        icon="eye-outline"
        title={t("watches.list.emptyTitle")}
        message={t("watches.list.emptyMessage")}
        action={add}
        testID="watches-empty"
      />
    </Page>
  ) : (
    <PagedList
      query={query}
      header={
        <View style={styles.header}>
          <Button {...add} />
          {usage?.limit ? (
            <Text variant="meta" style={styles.usage} testID="watches-usage">
              {t("watches.list.usage", usage)}
            </Text>
          ) : null}
        </View>
      }
      renderCard={(watch) => <WatchCard watch={watch} />}
      testID="watches-list"
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.gap, paddingBottom: SPACE.gap },
  usage: { textAlign: "center" },
});
