import { useTranslation } from "react-i18next";

import Page from "~/components/Page";
import RowGroup from "~/components/RowGroup";
import Text from "~/components/Text";
import WhenReady from "~/components/WhenReady";
import QuietSwitchRow from "~/containers/QuietSwitchRow";
import UsualHoursRow from "~/containers/UsualHoursRow";
import useSettings from "~/hooks/useSettings";
import { MONDAY_FIRST } from "~/lib/quietWeek";

import { HourScale } from "./DayPicture";
import DayRow from "./DayRow";

export default function QuietHours() {
  const { t } = useTranslation();
  const query = useSettings();

  return (
    <Page onRefresh={query.refresh} testID="quiet-week-screen">
      <WhenReady query={query}>
        {({ quietHours }) => (
          <>
            <RowGroup>
              <QuietSwitchRow quietHours={quietHours} />
              <UsualHoursRow quietHours={quietHours} />
            </RowGroup>
            <Text variant="secondary">{t("quiet.week.intro")}</Text>
            <RowGroup>
              <HourScale />
              {MONDAY_FIRST.map((day) => (
                <DayRow key={day} day={day} quietHours={quietHours} />
              ))}
            </RowGroup>
          </>
        )}
      </WhenReady>
    </Page>
  );
}
