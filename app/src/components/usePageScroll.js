import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { RefreshControl } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, SPACE, useTheme } from "~/theme";

/**
 * The props that make a scroll view or list a page: a centred column clear of
 * the system bars and the keyboard, with pull to refresh if asked for.
 */
export default function usePageScroll(onRefresh) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }

  return {
    automaticallyAdjustKeyboardInsets: true,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: {
      ...COLUMN,
      flexGrow: 1,
      paddingTop: SPACE.page,
      paddingLeft: SPACE.page + insets.left,
      paddingRight: SPACE.page + insets.right,
      paddingBottom: SPACE.page + (aboveTabs ? 0 : insets.bottom),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refreshing}
        onRefresh={refresh}
        tintColor={colors.primary}
      />
    ),
  };
}
