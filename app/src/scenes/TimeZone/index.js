import { FlashList } from "@shopify/flash-list";
import { useCalendars } from "expo-localization";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "~/components/EmptyState";
import TextBox from "~/components/TextBox";
import usePageScroll from "~/components/usePageScroll";
import WhenReady from "~/components/WhenReady";
import useAction from "~/hooks/useAction";
import useServerData from "~/hooks/useServerData";
import useSettings, { saveSettings } from "~/hooks/useSettings";
import { declineZoneChange } from "~/stores";
import { COLUMN, SPACE } from "~/theme";

import findZones from "./findZones";
import ZoneRow from "./ZoneRow";

/** `names` lead the list, even an old name that it lacks, like Asia/Calcutta. */
function ledBy(names, zones) {
  const leading = [...new Set(names)].filter(Boolean);
  return [
    ...leading.map(
      (name) => zones.find((zone) => zone.name === name) ?? { name },
    ),
    ...zones.filter(({ name }) => !leading.includes(name)),
  ];
}

export default function TimeZone({ navigation }) {
  const { t } = useTranslation();
  const scroll = usePageScroll();
  const [search, setSearch] = useState("");
  const [{ timeZone: deviceZone }] = useCalendars();
  const savedZone = useSettings().data?.timeZone;
  const query = useServerData("/time-zones");
  const choose = useAction(async (timeZone) => {
    await saveSettings({ timeZone });
    // Whoever picks another zone on purpose needs no offer to go back.
    declineZoneChange({ from: timeZone, to: deviceZone });
    navigation.goBack();
  });

  const renderZone = ({ item }) => (
    <ZoneRow
      zone={item}
      chosen={item.name === savedZone}
      onDevice={item.name === deviceZone}
      disabled={choose.disabled}
      onPress={() => choose.run(item.name)}
    />
  );

  return (
    <View style={styles.screen} testID="time-zone">
      <TextBox
        label={t("quiet.zone.search")}
        placeholder={t("quiet.zone.example")}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.search}
        testID="zone-search"
      />
      <WhenReady query={query}>
        {({ items }) => (
          <FlashList
            {...scroll}
            // Keyed, so that each search starts at the top.
            key={search}
            contentContainerStyle={{
              ...scroll.contentContainerStyle,
              paddingTop: 0,
            }}
            data={
              search.trim()
                ? findZones(items, search)
                : ledBy([savedZone, deviceZone], items)
            }
            renderItem={renderZone}
            keyExtractor={({ name }) => name}
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <EmptyState icon="earth-off" message={t("quiet.zone.noMatch")} />
            }
          />
        )}
      </WhenReady>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  search: { ...COLUMN, padding: SPACE.page },
});
