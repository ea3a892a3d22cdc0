import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import ReachIcon from "~/components/ReachIcon";
import Text from "~/components/Text";
import { formatRelative } from "~/i18n/time";
import { excerptOf } from "~/lib/cardText";
import useClock from "~/lib/useClock";
import { SPACE, useThemed } from "~/theme";

import CardPills from "./CardPills";

/** A card in a list, which opens its detail. Other props go to the button. */
export default function NotificationCard({ card, ...props }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemed(stylesFor);
  const age = useClock(() => formatRelative(card.lastAt));
  const excerpt = excerptOf(card);

  return (
    <Card
      muted={card.read}
      onPress={() => navigation.navigate("Notification", { id: card.id })}
      style={styles.card}
      testID="notification-card"
      {...props}
    >
      <View style={styles.line}>
        {!card.read && (
          <View
            role="img"
            aria-label={t("inbox.unread")}
            style={styles.dot}
            testID="card-unread"
          />
        )}
        <Text
          variant="secondary"
          weight="semibold"
          numberOfLines={1}
          style={styles.sender}
        >
          {card.sourceName}
        </Text>
        <CardPills card={card} />
      </View>
      <View>
        <Text
          weight={card.read ? "regular" : "bold"}
          numberOfLines={2}
          testID="card-title"
        >
          {card.title}
        </Text>
        {excerpt ? (
          <Text variant="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
      </View>
      <View style={styles.line}>
        <ReachIcon reach={card.reach} />
        <Text variant="meta" style={styles.age}>
          {age}
        </Text>
      </View>
    </Card>
  );
}

const stylesFor = ({ colors }) => ({
  card: { gap: 6, paddingVertical: 12 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.tight,
  },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colors.primary,
  },
  sender: { flex: 1, minWidth: 60 },
  age: { marginLeft: "auto" },
});
