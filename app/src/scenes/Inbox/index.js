import { useLayoutEffect } from "react";
import { StyleSheet, View } from "react-native";

import CardList from "./CardList";
import Filters from "./Filters";
import RefreshButton from "./RefreshButton";

export default function Inbox({ navigation }) {
  useLayoutEffect(() => {
    navigation.setOptions({ headerRight: () => <RefreshButton /> });
  }, [navigation]);

  return (
    <View style={styles.screen} testID="inbox">
      <Filters />
      <CardList />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
