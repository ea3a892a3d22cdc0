import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import Text from "~/components/Text";
import CardPills from "~/containers/CardPills";
import openLink from "~/containers/openLink";
import { formatDateTime } from "~/i18n/time";
import { bodyBelowTitle, isPrintedJson } from "~/lib/cardText";
import { SPACE } from "~/theme";

export default function Message({ card }) {
  const { t } = useTranslation();
  const { title, url } = card;
  const body = bodyBelowTitle(card);

  return (
    <Card>
      <View style={styles.top}>
        <Text variant="secondary" weight="semibold" style={styles.sender}>
          {card.sourceName}
        </Text>
        <CardPills card={card} />
      </View>
      <View>
        <Text
          variant="title"
          role="heading"
          aria-level={2}
          selectable
          testID="notification-title"
        >
          {title}
        </Text>
        <Text variant="meta">{formatDateTime(card.lastAt)}</Text>
      </View>
      {body ? (
        <Text
          variant={isPrintedJson(card.body) ? "code" : "body"}
          selectable
          testID="notification-body"
        >
          {body}
        </Text>
      ) : null}
      {url ? (
        <>
          <Text variant="secondary" numberOfLines={3} selectable>
            {url}
          </Text>
          <Button
            icon="open-in-new"
            label={t("inbox.detail.openLink")}
            onPress={() => openLink(url)}
            testID="notification-link"
          />
        </>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.tight,
  },
  sender: { flexGrow: 1, flexShrink: 1, maxWidth: "100%" },
});
