import { createStackNavigator } from "@react-navigation/stack";
import { renderAsync } from "@testing-library/react-native";

import Layout from "~/layout";

const Stack = createStackNavigator();

/**
 * Renders one screen inside the app's providers. `visits` collects the
 * `{name, params}` of each other screen that it tries to open.
 */
export async function renderScreen(Screen, { params } = {}) {
  const visits = [];
  await renderAsync(
    <Layout
      onUnhandledAction={({ type, payload }) =>
        visits.push({ name: payload?.name ?? type, params: payload?.params })
      }
    >
      <Stack.Navigator screenOptions={{ animation: "none" }}>
        <Stack.Screen
          name="UnderTest"
          component={Screen}
          initialParams={params}
        />
      </Stack.Navigator>
    </Layout>,
  );
  return { visits };
}
