import { EVENTS } from "@webhook-inbox/contract/events";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useServerData from "~/hooks/useServerData";

const NAMED_MAX = 5;

function namesOf({ sources, watches }, t) {
  const unnamed = sources.length - NAMED_MAX;
  return [
    ...sources
      .slice(0, NAMED_MAX)
      .map(({ name, byRule }) =>
        byRule ? t("quiet.senders.byRule", { name }) : name,
      ),
    unnamed > 0 && t("quiet.senders.more", { count: unnamed }),
    watches.length > 0 && t("quiet.senders.watches", { count: watches.length }),
  ]
    .filter(Boolean)
    .join(", ");
}

/** Says by name who can get through quiet hours. */
export default function LoudSenders({ allowCritical }) {
  const { t } = useTranslation();
  const { data } = useServerData("/quiet/senders", {
    refetchOn: [EVENTS.sourcesChanged, EVENTS.watchesChanged],
  });
  if (!data) return null;

  // A watch never marks its notifications critical.
  const names = namesOf(allowCritical ? data : { ...data, watches: [] }, t);
  const when = allowCritical ? "always" : "ifCritical";
  return (
    <Notice
      icon={names ? "bell-ring-outline" : "sleep"}
      tone="quiet"
      message={t(`quiet.senders.${names ? when : "none"}`, { names })}
      testID="quiet-senders"
    />
  );
}
