import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Icon from "~/components/Icon";
import { formatCount } from "~/i18n/numbers";
import { useInbox } from "~/stores";
import { FONTS, TAB_BAR_HEIGHT, useTheme } from "~/theme";

import frameScreen from "./frameScreen";
import tabs from "./screens/tabs";
import useHeaderOptions from "./useHeaderOptions";

const Tab = createBottomTabNavigator();

export default function Tabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const header = useHeaderOptions();
  const unread = useInbox(({ counts }) => formatCount(counts?.unread));

  return (
    <Tab.Navigator
      screenLayout={frameScreen}
      screenOptions={{
        ...header,
        tabBarHideOnKeyboard: Platform.OS === "android",
        // Beside the icon, the label would lie under the badge.
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.secondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: {
          start: 18,
          end: "auto",
          color: colors.onError,
          fontFamily: FONTS.semibold,
          fontSize: 11,
        },
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontSize: 13,
          lineHeight: 18,
        },
      }}
    >
      {tabs.map(({ name, path, icon, component }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarButtonTestID: `tab-${path}`,
            ...(name === "Inbox" &&
              unread && {
                tabBarBadge: unread,
                tabBarAccessibilityLabel: t("inbox.tabWithUnread", { unread }),
              }),
            tabBarIcon: ({ color, focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
