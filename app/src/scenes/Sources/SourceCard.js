import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import ReachIcon from "~/components/ReachIcon";
import { useMuteEnd } from "~/containers/MuteRow";
import SourceHeading from "~/containers/SourceHeading";
import { SPACE } from "~/theme";

export default function SourceCard({ source, onPress }) {
  const { t } = useTranslation();
  const count = source.rules.length;
  const muteEnd = useMuteEnd(source);
  const pills = [
    count > 0 && { label: t("sources.rules.count", { count }) },
    source.signed && { label: t("sources.list.signed"), tone: "success" },
    muteEnd && { label: t("sources.mute.muted"), tone: "quiet" },
    source.revoked && { label: t("sources.key.revoked"), tone: "error" },
  ].filter(Boolean);

  return (
    <Card onPress={onPress} muted={source.revoked} testID="source-card">
      <SourceHeading source={source}>
        <Icon name="chevron-right" tone="secondary" />
      </SourceHeading>
      <View style={styles.facts}>
        <View style={styles.reach}>
          <ReachIcon reach={source.reach} />
        </View>
        {pills.map((pill) => (
          <Pill key={pill.label} {...pill} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.tight,
  },
  reach: { flexGrow: 1 },
});
