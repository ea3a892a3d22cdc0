import { useTranslation } from "react-i18next";

import Row from "~/components/Row";
import { formatRelative } from "~/i18n/time";
import useClock from "~/lib/useClock";

/** Whether anything has yet to move to the new key, and how long it has left. */
export default function OldKeyRow({ prefix, working, endsAt, lastUsedAt }) {
  const { t } = useTranslation();
  const description = useClock(() => {
    const stillWorks = working && Date.parse(endsAt) > Date.now();
    return [
      t(`sources.oldKey.${stillWorks ? "ends" : "ended"}`, {
        when: formatRelative(endsAt),
      }),
      lastUsedAt
        ? t("sources.oldKey.used", { when: formatRelative(lastUsedAt) })
        : t("sources.oldKey.unused"),
    ].join(" ");
  });

  return (
    <Row
      icon={lastUsedAt ? "key-alert-outline" : "history"}
      tone={lastUsedAt ? "warning" : "secondary"}
      label={t("sources.oldKey.label", { prefix })}
      description={description}
      testID="source-old-key"
    />
  );
}
