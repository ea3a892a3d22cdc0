import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import CardList from "./CardList";
import Filters from "./Filters";
import QuietButton from "./QuietButton";
import RefreshButton from "./RefreshButton";

export default function Inbox({ navigation }) {
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <View style={styles.buttons}>
          <QuietButton />
          <RefreshButton />
        </View>
      ),
    });
  }, [navigation]);

  return (
    <View style={styles.screen} testID="inbox">
      <Filters />
      <CardList />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  buttons: { flexDirection: "row" },
});
