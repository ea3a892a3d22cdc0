import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Card from "~/components/Card";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import LastValue from "~/containers/watches/LastValue";
import WatchHeading from "~/containers/watches/WatchHeading";
import WatchStatus from "~/containers/watches/WatchStatus";

export default function WatchCard({ watch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, state, agentName, lastError } = watch;
  const isDraft = state === "draft";

  return (
    <Card
      muted={state === "paused"}
      onPress={() =>
        isDraft
          ? navigation.navigate("NewWatch", { draft: id })
          : navigation.navigate("Watch", { id })
      }
      testID="watch-card"
    >
      <WatchHeading watch={watch} numberOfLines={4} />
      {isDraft && (
        <View>
          {agentName ? (
            <Text variant="secondary" weight="semibold" tone="primary">
              {t("watches.fromAgent", { agentName })}
            </Text>
          ) : null}
          <Text variant="secondary">
            {t(`watches.list.${watch.confirmable ? "ready" : "incomplete"}`)}
          </Text>
        </View>
      )}
      <LastValue watch={watch} numberOfLines={2} />
      {lastError ? (
        <Text variant="secondary" tone="error" numberOfLines={2}>
          {lastError}
        </Text>
      ) : null}
      <WatchStatus watch={watch}>
        {watch.cannotNotify && !isDraft ? (
          <Pill
            icon="bell-off-outline"
            tone="warning"
            label={t("watches.cannotNotify")}
          />
        ) : null}
      </WatchStatus>
    </Card>
  );
}
