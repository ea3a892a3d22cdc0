import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Text from "~/components/Text";
import { RADIUS, SPACE, useThemed } from "~/theme";

import Mark from "./Mark";

const onOneLine = (text) => text.replace(/\s+/g, " ");
const literally = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");

/** What a read found besides the value, with the awaited words marked. */
export default function Excerpt({ watch: { excerpt, text, preview } }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  if (!excerpt || onOneLine(excerpt) === onOneLine(preview.at(-1).text))
    return null;
  const pieces = text
    ? excerpt.split(new RegExp(`(${literally(text)})`, "i"))
    : [excerpt];

  return (
    <View style={styles.excerpt} testID="watch-excerpt">
      <Text variant="meta" weight="semibold">
        {t("watches.excerpt")}
      </Text>
      <Text variant="secondary" tone="text" selectable>
        {pieces.map((piece, index) =>
          index % 2 ? (
            <Mark key={index} tone="warning">
              {piece}
            </Mark>
          ) : (
            piece
          ),
        )}
      </Text>
    </View>
  );
}

const stylesFor = ({ colors }) => ({
  excerpt: {
    padding: SPACE.gap,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.cardMuted,
  },
});
