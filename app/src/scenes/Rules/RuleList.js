import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Notice from "~/components/Notice";
import Page from "~/components/Page";
import { REACH_LOOKS } from "~/components/ReachIcon";
import Text from "~/components/Text";
import useAction from "~/hooks/useAction";
import useLeaveGuard from "~/hooks/useLeaveGuard";
import useRulePreview from "~/hooks/useRulePreview";
import { askToConfirm } from "~/stores";

import RuleCard from "./RuleCard";
import SaveBar from "./SaveBar";
import useArrangement from "./useArrangement";

export default function RuleList({ source, save }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries, rules, dirty, swap, setEnabled, undo } = useArrangement(
    source.rules,
  );
  const preview = useRulePreview(source, rules);
  const saving = useAction(() => save({ rules }), {
    done: t("sources.rules.saved"),
  });
  useLeaveGuard(dirty);

  async function open(screen, params) {
    const isSaved =
      !dirty ||
      ((await askToConfirm(
        t("sources.rules.saveFirst", { returnObjects: true }),
      )) &&
        (await saving.run()));
    if (isSaved) navigation.push(screen, { id: source.id, ...params });
  }

  const add = {
    label: t("sources.rules.add"),
    icon: "plus",
    disabled: saving.disabled,
    onPress: () => open("NewRule"),
    testID: "rules-add",
  };

  if (rules.length === 0) {
    return (
      <Page>
        <EmptyState
          icon="format-list-numbered"
          title={t("sources.rules.emptyTitle")}
          message={t("sources.rules.emptyMessage")}
          action={add}
        />
      </Page>
    );
  }
  return (
    <>
      <Page testID="rules">
        <Text variant="secondary">
          {t("sources.rules.intro", { name: source.name })}
        </Text>
        {rules.map((rule, index) => (
          <RuleCard
            key={entries[index].place}
            rule={rule}
            index={index}
            isLast={index === rules.length - 1}
            sends={preview.stale ? undefined : preview.sends}
            disabled={saving.disabled}
            onOpen={() => open("Rule", { number: index + 1 })}
            onMove={(step) => swap(index, index + step)}
            onSwitch={(enabled) => setEnabled(index, enabled)}
          />
        ))}
        <Notice
          icon={REACH_LOOKS[source.reach].icon}
          message={t("sources.rules.otherwise", {
            reach: t(`common.reach.${source.reach}`),
          })}
        />
        <Button variant={dirty ? "secondary" : "primary"} {...add} />
      </Page>
      {dirty && <SaveBar preview={preview} saving={saving} onUndo={undo} />}
    </>
  );
}
