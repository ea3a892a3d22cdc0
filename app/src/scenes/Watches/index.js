import { FlashList } from "@shopify/flash-list";
import { EVENTS } from "@webhook-inbox/contract/events";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Text from "~/components/Text";
import usePageScroll from "~/components/usePageScroll";
import WhenReady from "~/components/WhenReady";
import useCanEdit from "~/hooks/useCanEdit";
import useServerData from "~/hooks/useServerData";
import useServerList from "~/hooks/useServerList";
import { WATCH_EVENTS } from "~/hooks/useWatch";
import { SPACE } from "~/theme";

import WatchCard from "./WatchCard";

const renderWatch = ({ item }) => (
  <View style={styles.item}>
    <WatchCard watch={item} />
  </View>
);

export default function Watches({ navigation }) {
  const { t } = useTranslation();
  const query = useServerList("/watches", { refetchOn: WATCH_EVENTS });
  const { data: usage } = useServerData("/watches/usage", {
    refetchOn: [EVENTS.watchesChanged, EVENTS.userChanged],
  });
  const scroll = usePageScroll(query.refresh);
  const add = {
    label: t("watches.list.add"),
    icon: "plus",
    disabled: !useCanEdit(),
    onPress: () =>
      navigation.navigate(usage?.canCreate === false ? "Paywall" : "NewWatch"),
    testID: "watches-add",
  };

  return (
    <WhenReady query={query}>
      {(watches) =>
        watches.length === 0 ? (
          <EmptyState
            icon="eye-outline"
            title={t("watches.list.emptyTitle")}
            message={t("watches.list.emptyMessage")}
            action={add}
            testID="watches-empty"
          />
        ) : (
          <FlashList
            {...scroll}
            data={watches}
            keyExtractor={({ id }) => id}
            renderItem={renderWatch}
            ListHeaderComponent={<Button {...add} />}
            ListFooterComponent={
              usage?.limit ? (
                <Text
                  variant="meta"
                  style={styles.usage}
                  testID="watches-usage"
                >
                  {t("watches.list.usage", usage)}
                </Text>
              ) : null
            }
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.loadMore}
            testID="watches-list"
          />
        )
      }
    </WhenReady>
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: SPACE.gap },
  usage: { paddingTop: SPACE.page, textAlign: "center" },
});
