import { View } from "react-native";

import Text from "~/components/Text";
import { DAY_MIN, quietSpansOn } from "~/lib/quietWeek";
import { RADIUS, SPACE, useThemed } from "~/theme";

const MARKED_HOURS = ["00", "06", "12", "18", "24"];

const share = (minutes) => `${(100 * minutes) / DAY_MIN}%`;

export function HourScale() {
  const styles = useThemed(stylesFor);
  return (
    <View aria-hidden style={styles.scale}>
      {MARKED_HOURS.map((hour) => (
        <Text key={hour} variant="meta">
          {hour}
        </Text>
      ))}
    </View>
  );
}

/** One day from midnight to midnight, with its quiet parts filled in. */
export default function DayPicture({ day, quietHours }) {
  const styles = useThemed(stylesFor);
  return (
    <View style={styles.track}>
      {MARKED_HOURS.slice(1, -1).map((hour) => (
        <View
          key={hour}
          style={[styles.part, styles.mark, { left: share(hour * 60) }]}
        />
      ))}
      {quietSpansOn(quietHours, day).map(({ start, end }, index) => (
        <View
          key={index}
          style={[
            styles.part,
            quietHours.enabled ? styles.quiet : styles.off,
            { left: share(start), width: share(end - start) },
          ]}
        />
      ))}
    </View>
  );
}

const stylesFor = ({ colors, tints }) => ({
  scale: {
    flexDirection: "row",
    justifyContent: "space-between",
    // Half a label less than the rows', which centres each on its hour.
    paddingHorizontal: SPACE.page - 7,
    paddingVertical: SPACE.tight,
  },
  track: {
    height: 14,
    overflow: "hidden",
    borderRadius: RADIUS.input,
    backgroundColor: tints.secondary,
  },
  part: { position: "absolute", top: 0, bottom: 0 },
  mark: { width: 1, backgroundColor: colors.card },
  quiet: { backgroundColor: colors.quiet },
  off: { backgroundColor: colors.outline },
});
