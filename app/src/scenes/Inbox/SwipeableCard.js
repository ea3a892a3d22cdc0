import { memo, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import NotificationCard from "~/containers/NotificationCard";
import useCanEdit from "~/hooks/useCanEdit";
import { deleteCard, markCard } from "~/stores";
import { SPACE } from "~/theme";

import SwipeAction, { ACTION_WIDTH } from "./SwipeAction";

const SLOT_WIDTH = ACTION_WIDTH + SPACE.tight;

let lastSwiped = null;

function actionsFor({ id, read }, t) {
  return [
    {
      name: "mark",
      icon: read ? "email-outline" : "check",
      label: t(read ? "inbox.markUnread" : "inbox.markRead"),
      run: () => markCard(id, !read),
    },
    {
      name: "delete",
      icon: "delete-outline",
      label: t("common.delete"),
      destructive: true,
      run: () => deleteCard(id),
    },
  ];
}

/**
 * A swipe to the right marks the card. A swipe to the left, or a long press,
 * uncovers both actions: deleting cannot be undone, so it takes a tap too.
 */
function SwipeableCard({ card }) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const row = useRef(null);
  const [swipe, setSwipe] = useState(null);
  const actions = actionsFor(card, t);
  const [mark] = actions;

  // The list reuses this row for other cards, which must not arrive swiped.
  useEffect(() => {
    if (swipe === null || swipe.id === card.id) return;
    row.current.reset();
    setSwipe(null);
  }, [swipe, card.id]);

  function begin(direction) {
    if (lastSwiped !== row) lastSwiped?.current?.close();
    lastSwiped = row;
    setSwipe({ id: card.id, direction });
  }

  function perform(action) {
    row.current.close();
    action.run();
  }

  function uncover() {
    begin("left");
    row.current.openRight();
  }

  // Covered buttons are left out, or the keyboard and readers would find them.
  const strip = (direction, offered) => (
    <View style={[styles[direction], { width: offered.length * SLOT_WIDTH }]}>
      {swipe &&
        (swipe.direction ?? direction) === direction &&
        offered.map((action) => (
          <SwipeAction
            key={action.name}
            action={action}
            onPress={() => perform(action)}
          />
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={row}
      enabled={canEdit}
      overshootFriction={8}
      renderLeftActions={() => strip("right", [mark])}
      renderRightActions={() => strip("left", actions)}
      // A drag that has not yet moved is reported as "left", so both sides show.
      onSwipeableOpenStartDrag={() => begin(null)}
      onSwipeableWillOpen={(direction) => {
        begin(direction);
        if (direction === "right") perform(mark);
      }}
      onSwipeableClose={() => setSwipe(null)}
      containerStyle={styles.row}
    >
      <NotificationCard
        card={card}
        {...(canEdit && {
          onLongPress: uncover,
          accessibilityActions: actions.map(({ name, label }) => ({
            name,
            label,
          })),
          onAccessibilityAction: ({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName).run(),
        })}
        // With a mouse, a swipe is also a press.
        {...(swipe && { onPress: () => {}, onLongPress: undefined })}
      />
    </Swipeable>
  );
}

export default memo(SwipeableCard);

const styles = StyleSheet.create({
  row: { overflow: "visible", marginBottom: SPACE.gap },
  right: { flexDirection: "row" },
  left: { flexDirection: "row", justifyContent: "flex-end", gap: SPACE.tight },
});
