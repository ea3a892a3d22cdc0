import { useCalendars } from "expo-localization";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import useAction from "~/hooks/useAction";
import useQuietStatus from "~/hooks/useQuietStatus";
import useSettings, { saveSettings } from "~/hooks/useSettings";
import { cityOf } from "~/i18n/quietTimes";
import { declineZoneChange, useDevice } from "~/stores";
import { RADIUS, SPACE, useThemed } from "~/theme";

/** After travel, offers once to move quiet hours to the device's clock. */
export default function ZoneOffer() {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const [{ timeZone }] = useCalendars();
  const settings = useSettings().data;
  const status = useQuietStatus();
  const declined = useDevice((state) => state.declinedZoneChange);
  const accept = useAction(() => saveSettings({ timeZone }));

  if (!timeZone || !status || !settings?.quietHours.enabled) return null;
  const change = { from: settings.timeZone, to: timeZone };
  const isDeclined =
    declined?.from === change.from && declined.to === change.to;
  const isSameClock =
    timeZone === settings.timeZone ||
    status.utcOffsetMin === moment().utcOffset();
  if (isSameClock || isDeclined) return null;

  return (
    <View style={styles.offer} testID="zone-offer">
      <Notice
        icon="airplane"
        title={t("quiet.zone.offer.title", { device: cityOf(timeZone) })}
        message={t("quiet.zone.offer.message", {
          saved: cityOf(settings.timeZone),
        })}
      />
      <View style={styles.answers}>
        <Button
          variant="text"
          label={t("quiet.zone.offer.decline")}
          onPress={() => declineZoneChange(change)}
          testID="zone-offer-decline"
        />
        <Button
          variant="text"
          label={t("quiet.zone.offer.accept")}
          busy={accept.busy}
          disabled={accept.disabled}
          onPress={accept.run}
          testID="zone-offer-accept"
        />
      </View>
    </View>
  );
}

const stylesFor = ({ tints }) => ({
  offer: { backgroundColor: tints.primary, borderRadius: RADIUS.card },
  answers: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: -SPACE.gap,
    paddingHorizontal: SPACE.tight,
  },
});
