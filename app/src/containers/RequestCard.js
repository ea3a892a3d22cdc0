import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import { formatDateTime } from "~/i18n/time";
import { SPACE } from "~/theme";

const OUTCOME_LOOKS = {
  accepted: { icon: "check", tone: "success" },
  merged: { icon: "call-merge", tone: "primary" },
  repeated: { icon: "repeat", tone: "secondary" },
  discarded: { icon: "filter-remove-outline", tone: "warning" },
  refused: { icon: "cancel", tone: "error" },
};

/** One request to a source and what became of it. It opens its card, if it made one. */
export default function RequestCard({ request }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { outcome, notificationId: id } = request;

  return (
    <Card
      onPress={id && (() => navigation.push("Notification", { id }))}
      style={styles.card}
      testID="source-request"
    >
      <View style={styles.top}>
        <Pill
          label={t(`sources.activity.${outcome}`)}
          {...OUTCOME_LOOKS[outcome]}
        />
        <Text variant="meta">
          {t("sources.activity.stamp", {
            prefix: request.keyPrefix,
            when: formatDateTime(request.at, { seconds: true }),
          })}
        </Text>
      </View>
      {request.title ? <Text weight="semibold">{request.title}</Text> : null}
      <Text variant="secondary">{request.reason}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.tight },
  top: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.tight,
  },
});
