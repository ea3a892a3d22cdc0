import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import permission from "~/notifications/permission";
import { askAlertPermission, useAlertPermission } from "~/stores";

const NOTICES = {
  askable: { icon: "bell-ring-outline", onPress: askAlertPermission },
  blocked: { tone: "warning", onPress: permission.openSettings },
  blockedInBrowser: { tone: "warning" },
  unsupported: { tone: "warning" },
};

/** Explains before the system asks, and says how to undo a refusal. */
export default function PermissionNotice() {
  const { t } = useTranslation();
  const name = useAlertPermission(({ status }) =>
    status === "blocked" && !permission.openSettings
      ? "blockedInBrowser"
      : status,
  );
  if (!(name in NOTICES)) return null;
  const { icon = "bell-off-outline", tone, onPress } = NOTICES[name];

  return (
    <Notice
      icon={icon}
      tone={tone}
      title={t(`inbox.permission.${name}.title`)}
      message={t(`inbox.permission.${name}.message`)}
      action={
        onPress && {
          label: t(`inbox.permission.${name}.action`),
          onPress,
          testID: "permission-action",
        }
      }
      testID="permission-notice"
    />
  );
}
