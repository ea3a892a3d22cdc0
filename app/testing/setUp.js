import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => require("./standIns/bottomSheet"));
jest.mock("expo-notifications", () => require("./standIns/notifications"));
jest.mock("expo-secure-store", () => require("./standIns/secureStore"));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

configure({ asyncUtilTimeout: 20_000 });

// The cache's day-long timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval,
  clearInterval,
});

afterEach(async () => {
  const stores = require("~/stores");
  await stores.endSession();
  stores.setOnline(true);
  stores.useFeedback.setState(stores.useFeedback.getInitialState());
});
