export default function backToWatches(navigation) {
  navigation.popTo("Tabs", { screen: "Watches" });
}
