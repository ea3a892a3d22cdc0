import { FONTS, SPACE, useTheme } from "~/theme";

export default function useHeaderOptions() {
  const { colors } = useTheme();
  return {
    headerStyle: { backgroundColor: colors.header },
    headerShadowVisible: false,
    headerTintColor: colors.onHeader,
    headerTitleAlign: "left",
    headerTitleStyle: { fontFamily: FONTS.semibold, fontSize: 17 },
    headerRightContainerStyle: { paddingRight: SPACE.tight },
  };
}
