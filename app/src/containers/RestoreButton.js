import { useTranslation } from "react-i18next";

import billing from "~/billing";
import Button from "~/components/Button";
import useAction from "~/hooks/useAction";
import { showMessage } from "~/stores";

export default function RestoreButton({ testID }) {
  const { t } = useTranslation();
  const restore = useAction(async () => {
    const { plan } = await billing.restore();
    showMessage(
      plan === "trial"
        ? t("account.restore.none")
        : t("account.restore.done", { name: t(`account.plan.name.${plan}`) }),
    );
  });

  return (
    <Button
      variant="text"
      icon="restore"
      label={t("account.restore.label")}
      busy={restore.busy}
      disabled={restore.disabled}
      onPress={restore.run}
      testID={testID}
    />
  );
}
