import {
  CAPPED_WATCHES,
  TRIAL_NOTIFICATIONS,
} from "@webhook-inbox/contract/limits";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import RowGroup from "~/components/RowGroup";
import PlanRow from "~/containers/PlanRow";

function limitsMet({ plan, trialNotificationsUsed, watches }) {
  if (plan === "send") return ["sendPlan"];
  return [
    plan === "trial" &&
      trialNotificationsUsed >= TRIAL_NOTIFICATIONS &&
      "notifications",
    !watches.canCreate && "watches",
  ].filter(Boolean);
}

/** Why the Paywall is showing: the limits that were met, or else the present plan. */
export default function Standing({ user }) {
  const { t } = useTranslation();
  const limits = limitsMet(user);
  if (limits.length === 0) {
    return (
      <RowGroup>
        <PlanRow user={user} />
      </RowGroup>
    );
  }

  return limits.map((limit) => (
    <Notice
      key={limit}
      icon="lock-outline"
      tone="warning"
      {...t(`account.paywall.limit.${limit}`, {
        notifications: TRIAL_NOTIFICATIONS,
        watches: CAPPED_WATCHES,
        returnObjects: true,
      })}
      testID="paywall-limit"
    />
  ));
}
