import { useState } from "react";
import { useTranslation } from "react-i18next";

import Notice from "~/components/Notice";
import useQuietStatus from "~/hooks/useQuietStatus";
import { formatCount } from "~/i18n/numbers";
import { formatEnd } from "~/i18n/quietTimes";
import useClock from "~/lib/useClock";
import { useInbox } from "~/stores";

import QuietSheet from "./QuietSheet";

export default function QuietBar() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const endsAt = useQuietStatus()?.until;
  const held = useInbox(({ counts }) => formatCount(counts?.held));
  // Offline, the saved answer may tell of a night that is over.
  const until = useClock(() =>
    Date.parse(endsAt) > Date.now() ? formatEnd(endsAt) : null,
  );

  return (
    <>
      {until && (
        <Notice
          icon="weather-night"
          tone="quiet"
          title={t(`quiet.status.${held ? "activeWithHeld" : "active"}`, {
            until,
            held,
          })}
          action={{
            label: t("quiet.now.options"),
            onPress: () => setOpen(true),
            testID: "quiet-bar-options",
          }}
          testID="quiet-bar"
        />
      )}
      <QuietSheet visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
