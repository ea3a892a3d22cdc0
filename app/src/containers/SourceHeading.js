import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "~/components/Icon";
import Text from "~/components/Text";
import { formatRelative } from "~/i18n/time";
import useClock from "~/lib/useClock";
import { RADIUS, TOUCH_SIZE, useThemed } from "~/theme";

export const KIND_ICONS = {
  token: "console-line",
  webhook: "webhook",
  agent: "robot-outline",
};

/** A source's name, kind and last-seen time, with `children` at the right. */
export default function SourceHeading({ source, children }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const seen = useClock(() =>
    source.lastSeenAt
      ? t("sources.seen", { when: formatRelative(source.lastSeenAt) })
      : t("sources.neverSeen"),
  );

  return (
    <View style={styles.heading}>
      <View style={styles.tile}>
        <Icon name={KIND_ICONS[source.kind]} size={24} />
      </View>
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

const stylesFor = ({ tints }) => ({
  heading: { flexDirection: "row", alignItems: "center", gap: 12 },
  tile: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
    backgroundColor: tints.primary,
  },
  texts: { flex: 1 },
});
