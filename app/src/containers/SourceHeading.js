import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import IconTile from "~/components/IconTile";
import Text from "~/components/Text";
import { formatRelative } from "~/i18n/time";
import useClock from "~/lib/useClock";

export const KIND_ICONS = {
  token: "console-line",
  webhook: "webhook",
  agent: "robot-outline",
};

/** A source's name, kind and last-seen time, with `children` at the right. */
export default function SourceHeading({ source, children }) {
  const { t } = useTranslation();
  const seen = useClock(() =>
    source.lastSeenAt
      ? t("sources.seen", { when: formatRelative(source.lastSeenAt) })
      : t("sources.neverSeen"),
  );

  return (
    <View style={styles.heading}>
      <IconTile name={KIND_ICONS[source.kind]} />
      <View style={styles.texts}>
        <Text weight="bold">{source.name}</Text>
        <Text variant="secondary">
          {t(`sources.kind.${source.kind}`)} · {seen}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  texts: { flex: 1 },
});
