import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import Page from "~/components/Page";
import usePageScroll from "~/components/usePageScroll";
import WhenReady from "~/components/WhenReady";
import QuietBar from "~/containers/QuietBar";
import ZoneOffer from "~/containers/ZoneOffer";
import {
  loadMoreCards,
  refreshInbox,
  shownListName,
  useInbox,
  withEdits,
} from "~/stores";
import { SPACE } from "~/theme";

import MoreCards from "./MoreCards";
import NoCards from "./NoCards";
import PermissionNotice from "./PermissionNotice";
import StaleNotice from "./StaleNotice";
import SwipeableCard from "./SwipeableCard";

// The list keeps its first visible row in place. With the notices as a row, new
// cards show under them at the top, and move nothing for a reader further down.
const NOTICES = { id: "notices" };

const renderRow = ({ item }) =>
  item === NOTICES ? <Notices /> : <SwipeableCard card={item} />;
const typeOf = (row) => (row === NOTICES ? "notices" : "card");
const idOf = ({ id }) => id;

function Notices() {
  return (
    <View style={styles.notices}>
      <PermissionNotice />
      <QuietBar />
      <ZoneOffer />
      <StaleNotice />
      {/* Brings one gap after the notices, and none when there are none. */}
      <View />
    </View>
  );
}

function Cards({ cards }) {
  const scroll = usePageScroll(refreshInbox);
  const rows = useMemo(() => [NOTICES].concat(cards), [cards]);
  return (
    <FlashList
      {...scroll}
      contentContainerStyle={{ ...scroll.contentContainerStyle, paddingTop: 0 }}
      data={rows}
      renderItem={renderRow}
      getItemType={typeOf}
      keyExtractor={idOf}
      ListFooterComponent={MoreCards}
      onEndReached={loadMoreCards}
      onEndReachedThreshold={3}
      testID="inbox-list"
    />
  );
}

export default function CardList() {
  const list = useInbox((state) => state[shownListName(state)]);
  const filter = useInbox((state) => state.filter);
  const unsaved = useInbox((state) => state.unsaved);
  const error = useInbox((state) => state.error);
  const cards = useMemo(
    () => (list ? withEdits(list.items, unsaved) : undefined),
    [list, unsaved],
  );

  // Keyed, so that another filter starts at the top.
  if (cards?.length > 0)
    return <Cards key={JSON.stringify(filter)} cards={cards} />;
  return (
    <Page onRefresh={refreshInbox} style={styles.page}>
      <Notices />
      <WhenReady query={{ data: cards, error, refresh: refreshInbox }}>
        {() => (list.nextCursor ? <MoreCards /> : <NoCards filter={filter} />)}
      </WhenReady>
    </Page>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.gap, paddingTop: SPACE.tight },
  page: { paddingTop: 0 },
});
