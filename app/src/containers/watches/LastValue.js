import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { formatRelative } from "~/i18n/time";
import useClock from "~/lib/useClock";
import { SPACE, useThemed } from "~/theme";

/** What a watch last read and when that changed. Other props go to the value. */
export default function LastValue({ watch, ...props }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const caption = useClock(() =>
    watch.lastChangedAt
      ? t("watches.valueChanged", { when: formatRelative(watch.lastChangedAt) })
      : t("watches.valueUnchanged"),
  );
  if (watch.lastValue === null) return null;

  return (
    <View style={[styles.value, watch.lastChangedAt && styles.changed]}>
      <Text testID="watch-value" {...props}>
        {watch.lastValue}
      </Text>
      <Text variant="meta">{caption}</Text>
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  value: {
    paddingLeft: SPACE.gap,
    borderLeftWidth: 3,
    borderColor: colors.divider,
  },
  changed: { borderColor: colors.primary },
});
