import { useState } from "react";
import { StyleSheet, View } from "react-native";

import Icon from "~/components/Icon";
import Notice from "~/components/Notice";
import Pill from "~/components/Pill";
import RowGroup from "~/components/RowGroup";
import ShowMore from "~/components/ShowMore";
import Text from "~/components/Text";
import { t } from "~/i18n";
import { formatDateTime } from "~/i18n/time";
import { SPACE } from "~/theme";

import { effectPhrases } from "./RuleSentence";

const SHOWN_AT_FIRST = 4;

/** "3 of the last 50 sends would have gone differently." */
export function summarisePreview({ sends, error, stale }) {
  if (stale) return t("sources.preview.trying");
  if (error) return error.message;
  if (sends.length === 0) return t("sources.preview.noSends");
  return t(
    sends.length === 1 ? "sources.preview.only" : "sources.preview.changed",
    {
      count: sends.filter(({ changed }) => changed).length,
      total: sends.length,
    },
  );
}

function Treatment({ critical, ...rest }) {
  return effectPhrases({ ...rest, critical: critical || null }).map(
    ({ text, tone = "secondary" }) => (
      <Pill key={text} label={text} tone={tone} />
    ),
  );
}

function ChangedSend({ title, at, before, after }) {
  return (
    <View style={styles.send} testID="preview-send">
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.change}>
        <Treatment {...before} />
        <View role="img" aria-label={t("sources.preview.becomes")}>
          <Icon name="arrow-right" size={16} tone="secondary" />
        </View>
        <Treatment {...after} />
        <Text variant="meta" style={styles.time}>
          {formatDateTime(at)}
        </Text>
      </View>
    </View>
  );
}

/** The `sends` of a preview that would have gone differently, and how. */
export default function RulePreview({ sends }) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const changed = sends.filter((send) => send.changed);
  const tooLarge = sends.filter((send) => send.tooLarge);

  return (
    <>
      {tooLarge.length > 0 && (
        <Notice
          tone="warning"
          message={t("sources.preview.tooLarge", {
            count: tooLarge.length,
            title: tooLarge[0].title,
          })}
          testID="preview-too-large"
        />
      )}
      {changed.length > 0 && (
        <RowGroup>
          {changed.slice(0, limit).map((send) => (
            <ChangedSend key={send.id} {...send} />
          ))}
          {changed.length > limit && (
            <ShowMore onPress={() => setLimit(Infinity)} />
          )}
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  send: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACE.tight,
  },
  time: { marginLeft: "auto" },
});
