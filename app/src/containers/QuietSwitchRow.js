import { useTranslation } from "react-i18next";

import SwitchRow from "~/components/SwitchRow";
import useAction from "~/hooks/useAction";
import useQuietStatus from "~/hooks/useQuietStatus";
import { saveQuietHours } from "~/hooks/useSettings";
import { describeQuiet } from "~/i18n/quietTimes";
import useClock from "~/lib/useClock";

export default function QuietSwitchRow({ quietHours }) {
  const { t } = useTranslation();
  const status = useQuietStatus();
  const description = useClock(() => status && describeQuiet(status));
  const change = useAction(saveQuietHours);

  return (
    <SwitchRow
      icon="weather-night"
      tone="quiet"
      label={t("quiet.enabled")}
      description={description}
      value={quietHours.enabled}
      disabled={change.disabled}
      onChange={(enabled) => change.run({ enabled })}
      testID="quiet-enabled"
    />
  );
}
