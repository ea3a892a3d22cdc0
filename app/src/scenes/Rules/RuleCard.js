import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import RowGroup from "~/components/RowGroup";
import SwitchRow from "~/components/SwitchRow";
import Text from "~/components/Text";
import RuleSentence from "~/containers/RuleSentence";
import { SPACE } from "~/theme";

/** `sends` is the preview of the list that this rule is at `index` of. */
export default function RuleCard({
  rule,
  index,
  isLast,
  sends,
  disabled,
  onOpen,
  onMove,
  onSwitch,
}) {
  const { t } = useTranslation();
  const number = index + 1;
  const heading =
    rule.enabled && sends?.length > 0
      ? t("sources.rules.numberWithUse", {
          number,
          decided: sends.filter(
            ({ matchingRules }) => matchingRules[0] === index,
          ).length,
          total: sends.length,
        })
      : t("sources.rules.number", { number });

  return (
    <RowGroup muted={!rule.enabled}>
      <TouchableRipple
        role="button"
        onPress={() => onOpen()}
        testID={`rule-${number}`}
      >
        <View style={styles.top}>
          <View style={styles.grows}>
            <Text variant="meta">{heading}</Text>
            <RuleSentence rule={rule} />
          </View>
          <Icon name="chevron-right" tone="secondary" />
        </View>
      </TouchableRipple>
      <View style={styles.controls}>
        <IconButton
          icon="arrow-up"
          label={t("sources.rules.moveUp", { number })}
          disabled={disabled || index === 0}
          onPress={() => onMove(-1)}
          testID={`rule-${number}-up`}
        />
        <IconButton
          icon="arrow-down"
          label={t("sources.rules.moveDown", { number })}
          disabled={disabled || isLast}
          onPress={() => onMove(1)}
          testID={`rule-${number}-down`}
        />
        <SwitchRow
          label={t(rule.enabled ? "sources.on" : "sources.off")}
          aria-label={t("sources.rules.number", { number })}
          value={rule.enabled}
          disabled={disabled}
          onChange={onSwitch}
          style={styles.switch}
          testID={`rule-${number}-switch`}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.gap,
    padding: SPACE.page,
  },
  grows: { flex: 1, gap: 2 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.tight,
  },
  switch: { width: 135, marginLeft: "auto" },
});
