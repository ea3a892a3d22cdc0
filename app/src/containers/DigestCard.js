import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Card from "~/components/Card";
import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Text from "~/components/Text";
import { formatDateTime } from "~/i18n/time";
import useClock from "~/lib/useClock";
import { SPACE } from "~/theme";

/** When a digest went out, and how much it held from whom. */
export default function DigestCard({ digest, onPress }) {
  const { t } = useTranslation();
  const when = useClock(() => formatDateTime(digest.at));

  return (
    <Card onPress={onPress} style={styles.card} testID="digest-card">
      <View style={styles.line}>
        <Icon name="tray-full" tone="quiet" size={18} />
        <Text variant="secondary" weight="semibold" style={styles.when}>
          {when}
        </Text>
        {digest.criticalCount > 0 && (
          <Pill
            tone="error"
            label={t("quiet.digests.critical", { count: digest.criticalCount })}
          />
        )}
      </View>
      <View>
        <Text weight="bold">{digest.title}</Text>
        <Text variant="secondary" numberOfLines={3}>
          {digest.sources
            .map((source) => t("quiet.digests.source", source))
            .join(" · ")}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 12 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.tight },
  when: { flex: 1 },
});
