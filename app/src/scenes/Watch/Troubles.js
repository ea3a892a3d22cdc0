import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";

/** Whatever keeps a change from reaching the owner. */
export default function Troubles({ watch }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastError, consecutiveErrors: count, cannotNotify } = watch;
  const planNotice = {
    tone: "warning",
    action: {
      label: t("watches.trouble.plans"),
      onPress: () => navigation.navigate("Paywall"),
      testID: "watch-plans",
    },
  };

  return (
    <>
      {count > 0 && (
        <Notice
          icon="alert-circle-outline"
          tone="error"
          title={t("watches.trouble.failed", { count })}
          message={lastError}
          testID="watch-error"
        />
      )}
      {watch.pausedByPlan && (
        <Notice
          {...planNotice}
          icon="pause"
          title={t("watches.trouble.pausedByPlan")}
          message={t("watches.trouble.pausedByPlanMeaning")}
          testID="watch-paused-by-plan"
        />
      )}
      {cannotNotify ? (
        <Notice
          {...planNotice}
          icon="bell-off-outline"
          title={t("watches.cannotNotify")}
          message={cannotNotify}
          testID="watch-cannot-notify"
        />
      ) : null}
    </>
  );
}
