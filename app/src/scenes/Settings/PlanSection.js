import { useNavigation } from "@react-navigation/native";
import { TRIAL_NOTIFICATIONS } from "@webhook-inbox/contract/limits";
import { useTranslation } from "react-i18next";

import Button from "~/components/Button";
import Row from "~/components/Row";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import WhenReady from "~/components/WhenReady";
import PlanRow from "~/containers/PlanRow";
import RestoreButton from "~/containers/RestoreButton";
import usePlan from "~/hooks/usePlan";

function UsageRow({ name, icon, count, limit, description }) {
  const { t } = useTranslation();
  const isFull = limit !== null && count >= limit;
  return (
    <Row
      icon={isFull ? "lock-outline" : icon}
      tone={isFull ? "warning" : "primary"}
      label={t(`account.plan.${name}`)}
      value={
        limit === null
          ? t("account.plan.unlimited")
          : t("account.plan.used", { used: count, limit })
      }
      description={description}
      testID={`plan-${name}`}
    />
  );
}

export default function PlanSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const query = usePlan();

  return (
    <Section title={t("account.plan.title")} testID="settings-plan">
      <WhenReady query={query}>
        {(user) => (
          <RowGroup>
            <PlanRow user={user} />
            <UsageRow
              name="notifications"
              icon="bell-outline"
              count={user.trialNotificationsUsed}
              limit={user.plan === "trial" ? TRIAL_NOTIFICATIONS : null}
            />
            <UsageRow
              name="watches"
              icon="eye-outline"
              description={
                user.plan === "send" && t("account.plan.noNewWatches")
              }
              {...user.watches}
            />
          </RowGroup>
        )}
      </WhenReady>
      <Button
        variant="secondary"
        icon="star-outline"
        label={t("account.plan.choose")}
        onPress={() => navigate("Paywall")}
        testID="plan-choose"
      />
      <RestoreButton testID="plan-restore" />
    </Section>
  );
}
