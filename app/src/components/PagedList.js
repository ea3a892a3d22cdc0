import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACE } from "~/theme";

import Button from "./Button";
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
  const { t } = useTranslation();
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
      ListFooterComponent={
        query.hasMore ? (
          <Button
            variant="text"
            label={t("common.showMore")}
            busy={query.loadingMore}
            onPress={query.loadMore}
          />
        ) : null
      }
      testID={testID}
    />
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: SPACE.gap } });
