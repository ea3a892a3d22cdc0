import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import usePageScroll from "~/components/usePageScroll";
import WhenReady from "~/components/WhenReady";
import useCanEdit from "~/hooks/useCanEdit";
import useServerList from "~/hooks/useServerList";
import { SOURCE_EVENTS } from "~/hooks/useSource";
import { SPACE } from "~/theme";

import SourceCard from "./SourceCard";

export default function Sources({ navigation }) {
  const { t } = useTranslation();
  const query = useServerList("/sources", { refetchOn: SOURCE_EVENTS });
  const scroll = usePageScroll(query.refresh);
  const add = {
    label: t("sources.list.add"),
    icon: "plus",
    disabled: !useCanEdit(),
    onPress: () => navigation.navigate("NewSource"),
    testID: "sources-add",
  };

  const renderSource = ({ item }) => (
    <View style={styles.item}>
      <SourceCard
        source={item}
        onPress={() => navigation.navigate("Source", { id: item.id })}
      />
    </View>
  );

  return (
    <WhenReady query={query}>
      {(sources) =>
        sources.length === 0 ? (
          <EmptyState
            icon="key-outline"
            title={t("sources.list.emptyTitle")}
            message={t("sources.list.emptyMessage")}
            action={add}
            testID="sources-empty"
          />
        ) : (
          <FlashList
            {...scroll}
            data={sources}
            keyExtractor={({ id }) => id}
            renderItem={renderSource}
            ListHeaderComponent={<Button {...add} />}
            maintainVisibleContentPosition={{ disabled: true }}
            onEndReached={query.loadMore}
            testID="sources-list"
          />
        )
      }
    </WhenReady>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: SPACE.gap } });
