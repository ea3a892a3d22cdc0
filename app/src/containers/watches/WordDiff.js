import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { RADIUS, SPACE, useTheme, useThemed } from "~/theme";

import diffPlaces from "./diffPlaces";
import FirstFew from "./FirstFew";
import Mark from "./Mark";

const TONES = {
  before: "error",
  removed: "error",
  after: "success",
  added: "success",
};

function Side({ name, parts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useThemed(stylesFor);

  return (
    <View
      style={[styles.side, { borderColor: colors[TONES[name] ?? "divider"] }]}
    >
      {name && (
        <Text variant="meta" weight="semibold" tone={TONES[name]}>
          {t(`watches.diff.${name}`)}
        </Text>
      )}
      <Text variant="secondary" tone="text" selectable>
        {parts.map(({ op, text }, index) =>
          op === "same" ? (
            text
          ) : (
            <Mark
              key={index}
              tone={TONES[op]}
              struck={op === "removed"}
              testID={`diff-${op}`}
            >
              {text}
            </Mark>
          ),
        )}
      </Text>
    </View>
  );
}

/** Each changed place as it was and as it is, named in words as well as colours. */
export default function WordDiff({ diff }) {
  const styles = useThemed(stylesFor);
  return (
    <FirstFew testID="diff-more">
      {diffPlaces(diff).map((sides, index) => (
        <View key={index} style={styles.place} testID="diff-place">
          {sides.map((side, at) => (
            <Side key={at} {...side} />
          ))}
        </View>
      ))}
    </FirstFew>
  );
}

const stylesFor = ({ colors }) => ({
  place: {
    borderRadius: RADIUS.input,
    overflow: "hidden",
    backgroundColor: colors.cardMuted,
  },
  side: {
    borderLeftWidth: 3,
    paddingHorizontal: SPACE.gap,
    paddingVertical: SPACE.tight,
  },
});
