import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import askBeforeUnload from "~/lib/askBeforeUnload";
import { askToConfirm } from "~/stores";

/**
 * Asks before the screen is left while `unsaved`; `wording` replaces parts of
 * the question. Call the returned function before navigating away after a save.
 */
export default function useLeaveGuard(unsaved, wording) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useRef(false);

  useEffect(() => (unsaved ? askBeforeUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      allowed.current ||
      (await askToConfirm({
        title: t("common.leave.title"),
        message: t("common.leave.message"),
        confirmLabel: t("common.leave.confirm"),
        cancelLabel: t("common.leave.cancel"),
        destructive: true,
        ...wording,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    allowed.current = true;
  };
}
