import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import { NextPage } from "./ShowMore";
import usePageScroll from "./usePageScroll";
import WhenReady from "./WhenReady";

/** A screen of cards from `useServerList`, which loads more as it scrolls. */
export default function PagedList({
  query,
  renderCard,
  header,
  empty,
  onRefresh = query.refresh,
  testID,
}) {
  const scroll = usePageScroll(onRefresh);

  return (
    <FlashList
      {...scroll}
      data={query.data ?? []}
      renderItem={({ item }) => (
        <View style={styles.row}>{renderCard(item)}</View>
      )}
      keyExtractor={({ id }) => id}
      onEndReached={query.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={<WhenReady query={query}>{() => empty}</WhenReady>}
      ListFooterComponent={<NextPage query={query} />}
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.gap } });
