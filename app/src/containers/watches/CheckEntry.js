import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Icon from "~/components/Icon";
import Row from "~/components/Row";
import Text from "~/components/Text";
import { formatDateTime } from "~/i18n/time";
import { SPACE } from "~/theme";

import IgnoreAction from "./IgnoreAction";
import IgnoredChanges from "./IgnoredChanges";
import WordDiff from "./WordDiff";

const OUTCOME_LOOKS = {
  failed: { icon: "alert-circle-outline", tone: "error" },
  changed: { icon: "swap-horizontal-circle", tone: "primary" },
  baseline: { icon: "flag-outline", tone: "secondary" },
  same: { icon: "check-circle-outline", tone: "secondary" },
};

export function outcomeOf({ error, baseline, changed }) {
  if (error) return "failed";
  if (baseline) return "baseline";
  return changed ? "changed" : "same";
}

function Findings({ watch, check }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { changed, diff, ignored, note, notificationId: id } = check;

  return (
    <View style={styles.findings}>
      {diff && <WordDiff diff={diff} />}
      {ignored.length > 0 && <IgnoredChanges ignored={ignored} />}
      {changed && !id && !note && (
        <Text variant="secondary">{t("watches.check.notAwaited")}</Text>
      )}
      {check.ignorable && !watch.everyChange && (
        <IgnoreAction watch={watch} check={check} />
      )}
      {id && (
        <Button
          variant="text"
          icon="inbox-outline"
          label={t("watches.check.openCard")}
          onPress={() => navigation.push("Notification", { id })}
          testID="check-card"
        />
      )}
    </View>
  );
}

/** One check in a `RowGroup`. It unfolds to show what changed and what was ignored. */
export default function CheckEntry({ watch, check, startsOpen = false }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(startsOpen);
  const outcome = outcomeOf(check);
  const count = check.ignored.length;
  const unfolds = check.changed || count > 0;
  const lines = [
    // An open diff already shows the new value.
    !(open && check.diff) && (check.error ?? check.value),
    check.note,
    count > 0 && t("watches.check.ignored", { count }),
  ];

  return (
    <View testID={`check-${outcome}`}>
      <Row
        {...OUTCOME_LOOKS[outcome]}
        label={t(`watches.check.${outcome}`)}
        value={formatDateTime(check.at)}
        description={lines.filter(Boolean).join("\n")}
        {...(unfolds && {
          onPress: () => setOpen(!open),
          "aria-expanded": open,
        })}
      >
        <View style={styles.chevron}>
          {unfolds && (
            <Icon
              name={open ? "chevron-up" : "chevron-down"}
              tone="secondary"
            />
          )}
        </View>
      </Row>
      {unfolds && open && <Findings watch={watch} check={check} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // Also where there is none, so that the times line up.
  chevron: { width: 22 },
  findings: {
    gap: SPACE.gap,
    paddingHorizontal: SPACE.page,
    paddingBottom: SPACE.gap,
  },
});
