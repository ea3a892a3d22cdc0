import { createStackNavigator } from "@react-navigation/stack";
import { useTranslation } from "react-i18next";

import IconButton from "~/components/IconButton";
import SignIn from "~/scenes/SignIn";
import { SPACE } from "~/theme";

import frameScreen from "./frameScreen";
import screens from "./screens";
import Tabs from "./Tabs";
import useHeaderOptions from "./useHeaderOptions";

const Stack = createStackNavigator();

export default function Navigation({ signedIn }) {
  const { t } = useTranslation();
  const header = useHeaderOptions();

  return (
    <Stack.Navigator
      // A link opened while signed out is followed after signing in.
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      screenOptions={({ navigation }) => ({
        ...header,
        // On the web, pages scroll under the header rather than with it.
        cardStyle: { flex: 1 },
        headerLeftContainerStyle: { paddingLeft: SPACE.tight },
        headerLeft: () => (
          <IconButton
            icon="arrow-left"
            tone="onHeader"
            label={t("common.back")}
            onPress={navigation.goBack}
            testID="header-back"
          />
        ),
      })}
    >
      {signedIn ? (
        <>
          <Stack.Screen
            name="Tabs"
            component={Tabs}
            options={{ headerShown: false }}
          />
          {screens.map(({ name, title, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              layout={frameScreen}
              options={{ title: t(title), ...options }}
            />
          ))}
        </>
      ) : (
        <Stack.Screen
          name="SignIn"
          component={SignIn}
          options={{ title: t("signIn.title"), headerShown: false }}
        />
      )}
    </Stack.Navigator>
  );
}
