import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";

import Text from "~/components/Text";
import { useHoursForm } from "~/containers/HoursFields";
import useCanEdit from "~/hooks/useCanEdit";
import { saveQuietHours } from "~/hooks/useSettings";
import { formatWeekday } from "~/i18n/quietTimes";
import { hoursOn } from "~/lib/quietWeek";
import { SPACE } from "~/theme";

import DayPicture from "./DayPicture";
import DaySheet from "./DaySheet";

export default function DayRow({ day, quietHours }) {
  const { t } = useTranslation();
  const canEdit = useCanEdit();
  const { start, end, days = {} } = quietHours;
  const hours = hoursOn(quietHours, day);
  const differs = day in days;
  const name = formatWeekday(day);
  const summary = hours ? t("quiet.range", hours) : t("quiet.week.noneStart");

  function save(chosen) {
    const isUsual = chosen?.start === start && chosen.end === end;
    return saveQuietHours({
      days: { ...days, [day]: isUsual ? undefined : chosen },
    });
  }
  const form = useHoursForm(hours ?? quietHours, save);

  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={t("quiet.week.day", { day: name, hours: summary })}
        disabled={!canEdit}
        onPress={() => form.setOpen(true)}
        testID={`quiet-day-${day}`}
      >
        <View style={styles.row}>
          <View style={styles.line}>
            <Text>{name}</Text>
            <Text
              variant="secondary"
              tone={differs ? "quiet" : "secondary"}
              weight={differs ? "bold" : "regular"}
            >
              {summary}
            </Text>
          </View>
          <DayPicture day={day} quietHours={quietHours} />
        </View>
      </TouchableRipple>
      <DaySheet
        form={form}
        title={t("quiet.week.sheet", { day: name })}
        shortcuts={{
          ...(differs && { usual: { start, end } }),
          ...(hours && { none: null }),
        }}
        save={save}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.tight,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.gap,
  },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
