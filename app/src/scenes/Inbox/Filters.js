import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Chip from "~/components/Chip";
import { formatCount } from "~/i18n/numbers";
import { filterInbox, useInbox } from "~/stores";
import { COLUMN, SPACE } from "~/theme";

import SourceSheet from "./SourceSheet";

function Filter({ selected, ...props }) {
  return (
    <Chip role="radio" aria-checked={selected} selected={selected} {...props} />
  );
}

export default function Filters() {
  const { t } = useTranslation();
  const { state, sourceId } = useInbox(({ filter }) => filter);
  const held = useInbox(({ counts }) => formatCount(counts?.held));
  const [choosing, setChoosing] = useState(false);
  const [sourceName, setSourceName] = useState(null);

  function chooseSource({ id, name }) {
    setChoosing(false);
    setSourceName(name);
    filterInbox({ sourceId: id });
  }

  return (
    <View
      role="radiogroup"
      aria-label={t("inbox.filters.label")}
      style={styles.filters}
    >
      <Filter
        label={t("inbox.filters.all")}
        selected={!state && !sourceId}
        onPress={() => filterInbox()}
        style={styles.whole}
        testID="inbox-filter-all"
      />
      <Filter
        label={held ? t("inbox.filters.held", { held }) : t("inbox.held")}
        selected={state === "held"}
        onPress={() => filterInbox({ state: "held" })}
        style={styles.whole}
        testID="inbox-filter-held"
      />
      <Filter
        icon="filter-variant"
        label={sourceId ? sourceName : t("inbox.filters.source")}
        selected={Boolean(sourceId)}
        onPress={() => setChoosing(true)}
        testID="inbox-filter-source"
      />
      <SourceSheet
        visible={choosing}
        value={sourceId}
        onChoose={chooseSource}
        onClose={() => setChoosing(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: {
    ...COLUMN,
    flexDirection: "row",
    gap: 8,
    paddingHorizontal: SPACE.page,
    paddingTop: SPACE.gap,
    paddingBottom: SPACE.tight,
  },
  whole: { flexShrink: 0 },
});
