import { CAPPED_WATCHES } from "@webhook-inbox/contract/limits";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import billing from "~/billing";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import RestoreButton from "~/containers/RestoreButton";
import useAction from "~/hooks/useAction";

import PlanCard from "./PlanCard";
import Standing from "./Standing";

function suggestedProduct({ plan, watches }) {
  return plan === "trial" && watches.canCreate
    ? "send_monthly"
    : "watch_monthly";
}

export default function PlanChoice({ user, offer, onBought }) {
  const { t } = useTranslation();
  const [pickedId, pick] = useState(null);
  const productId = pickedId ?? suggestedProduct(user);
  const { plan } = offer.products.find(({ id }) => id === productId);
  const name = t(`account.plan.name.${plan}`);
  const isOff = offer.billing === "off";

  const purchase = useAction(
    () => billing.purchase(productId).then(() => onBought()),
    {
      done: t("account.paywall.bought", { name }),
      confirm: user.plan === "watch" &&
        plan === "send" && {
          title: t("account.paywall.downgrade.title"),
          message: t("account.paywall.downgrade.message", {
            limit: CAPPED_WATCHES,
          }),
          confirmLabel: t("account.paywall.downgrade.confirm"),
        },
    },
  );

  return (
    <>
      <Standing user={user} />
      {["send", "watch"].map((each) => (
        <PlanCard
          key={each}
          plan={each}
          products={offer.products.filter((product) => product.plan === each)}
          value={productId}
          onChange={pick}
        />
      ))}
      <Notice
        tone={isOff ? "warning" : "primary"}
        message={t(`account.paywall.billing.${offer.billing}`)}
        testID="paywall-billing"
      />
      <Button
        icon="check"
        label={t("account.paywall.purchase", { name })}
        busy={purchase.busy}
        disabled={purchase.disabled || isOff}
        onPress={purchase.run}
        testID="paywall-purchase"
      />
      <RestoreButton testID="paywall-restore" />
    </>
  );
}
