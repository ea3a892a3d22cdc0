import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import NavRow from "~/components/NavRow";
import RowGroup from "~/components/RowGroup";
import Section from "~/components/Section";
import SwitchRow from "~/components/SwitchRow";
import WhenReady from "~/components/WhenReady";
import QuietSwitchRow from "~/containers/QuietSwitchRow";
import UsualHoursRow from "~/containers/UsualHoursRow";
import ZoneOffer from "~/containers/ZoneOffer";
import useAction from "~/hooks/useAction";
import useSettings, { saveQuietHours } from "~/hooks/useSettings";
import { cityOf, formatWeekday } from "~/i18n/quietTimes";
import { MONDAY_FIRST } from "~/lib/quietWeek";

import LoudSenders from "./LoudSenders";

function describeWeek({ days = {} }, t) {
  const differing = MONDAY_FIRST.filter((day) => day in days);
  if (differing.length === 0) return t("quiet.week.same");
  return t("quiet.week.differing", {
    days: differing.map((day) => formatWeekday(day, "ddd")).join(", "),
  });
}

function Rows({ timeZone, quietHours }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const change = useAction(saveQuietHours);
  const { allowCritical } = quietHours;

  return (
    <>
      <RowGroup>
        <QuietSwitchRow quietHours={quietHours} />
        <UsualHoursRow quietHours={quietHours} />
        <NavRow
          icon="calendar-week"
          label={t("quiet.week.label")}
          value={describeWeek(quietHours, t)}
          onPress={() => navigate("QuietHours")}
          testID="quiet-week"
        />
        <NavRow
          icon="earth"
          label={t("quiet.zone.label")}
          value={cityOf(timeZone)}
          disabled={change.disabled}
          onPress={() => navigate("TimeZone")}
          testID="quiet-zone"
        />
        <SwitchRow
          icon="alarm-light-outline"
          tone="error"
          label={t("quiet.critical.label")}
          description={t(`quiet.critical.${allowCritical ? "on" : "off"}`)}
          value={allowCritical}
          disabled={change.disabled}
          onChange={(allowed) => change.run({ allowCritical: allowed })}
          testID="quiet-critical"
        />
      </RowGroup>
      <LoudSenders allowCritical={allowCritical} />
    </>
  );
}

export default function QuietHoursSection() {
  const { t } = useTranslation();
  const query = useSettings();
  return (
    <Section
      title={t("quiet.title")}
      description={t("quiet.explanation")}
      testID="settings-quiet"
    >
      <ZoneOffer />
      <WhenReady query={query}>
        {(settings) => <Rows {...settings} />}
      </WhenReady>
    </Section>
  );
}
