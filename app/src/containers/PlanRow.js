import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import { formatDateTime } from "~/i18n/time";

export const PLAN_ICONS = {
  trial: "gift-outline",
  send: "send-outline",
  watch: "eye-outline",
};

function termOf({ plan, planExpiresAt }) {
  if (plan === "trial") return planExpiresAt ? "ended" : "trial";
  return planExpiresAt ? "until" : "endless";
}

/** The plan that `user` has now, and how long it lasts. */
export default function PlanRow({ user }) {
  const { t } = useTranslation();
  const { plan, planExpiresAt } = user;
  return (
    <Row
      icon={PLAN_ICONS[plan]}
      label={t("account.plan.current")}
      value={t(`account.plan.name.${plan}`)}
      description={t(`account.plan.term.${termOf(user)}`, {
        time: planExpiresAt && formatDateTime(planExpiresAt),
      })}
      testID="plan-current"
    />
  );
}
