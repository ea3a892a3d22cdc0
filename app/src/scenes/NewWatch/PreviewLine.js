import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Pill from "~/components/Pill";
import Text from "~/components/Text";
import { SPACE, useThemed } from "~/theme";

const NUMBER_SIZE = 28;

/** One numbered line of a preview, with `children` under it. */
export default function PreviewLine({ number, line, children }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const { name, missing } = line;
  const [text, ...notes] = line.text.split("\n");

  return (
    <View style={styles.line} testID={`watch-line-${name}`}>
      <View style={styles.numbered}>
        <View style={[styles.number, missing && styles.missing]}>
          <Text
            variant="secondary"
            weight="bold"
            tone={missing ? "warning" : "primary"}
          >
            {number}
          </Text>
        </View>
        <View style={styles.texts}>
          <View style={styles.top}>
            <Text variant="secondary">{t(`watches.line.${name}`)}</Text>
            {missing && (
              <Pill tone="warning" label={t("watches.line.missing")} />
            )}
          </View>
          <Text weight={missing ? "regular" : "semibold"} selectable>
            {text}
          </Text>
          {notes.length > 0 && (
            <Text variant="secondary">{notes.join("\n")}</Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const stylesFor = ({ tints }) => ({
  line: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
  numbered: { flexDirection: "row", alignItems: "flex-start", gap: 12 },
  number: {
    minWidth: NUMBER_SIZE,
    minHeight: NUMBER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: NUMBER_SIZE / 2,
    backgroundColor: tints.primary,
  },
  missing: { backgroundColor: tints.warning },
  texts: { flex: 1 },
  top: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.gap },
});
