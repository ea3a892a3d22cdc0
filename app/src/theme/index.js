export { useTheme } from "react-native-paper";

export * from "./metrics";
export { THEMES } from "./themes";
export { default as useThemed } from "./useThemed";
