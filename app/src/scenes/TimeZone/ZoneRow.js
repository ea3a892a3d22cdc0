import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Icon from "~/components/Icon";
import Pill from "~/components/Pill";
import Row from "~/components/Row";
import { cityOf, formatUtcOffset } from "~/i18n/quietTimes";
import { useThemed } from "~/theme";

export default function ZoneRow({ zone, chosen, onDevice, ...props }) {
  const { t } = useTranslation();
  const styles = useThemed(stylesFor);
  const { name, country = name, utcOffsetMin } = zone;
  const offset = utcOffsetMin !== undefined && formatUtcOffset(utcOffsetMin);

  return (
    <Row
      role="radio"
      aria-checked={chosen}
      label={cityOf(name)}
      description={[country, offset].filter(Boolean).join(" · ")}
      style={styles.row}
      testID={`zone-${name}`}
      {...props}
    >
      {onDevice && <Pill label={t("quiet.zone.onDevice")} />}
      <Icon
        name={chosen ? "radiobox-marked" : "radiobox-blank"}
        tone={chosen ? "primary" : "outline"}
      />
    </Row>
  );
}

const stylesFor = ({ colors }) => ({
  row: {
    backgroundColor: colors.card,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
});
