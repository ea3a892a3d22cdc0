import screens from "./screens";
import tabs from "./screens/tabs";

const pathsOf = (list) =>
  Object.fromEntries(list.map(({ name, path }) => [name, path]));

export default {
  prefixes: ["webhookinbox://"],
  config: {
    path: "app",
    // A screen opened by its URL still has the tabs to go back to.
    initialRouteName: "Tabs",
    screens: {
      SignIn: "sign-in",
      Tabs: { screens: pathsOf(tabs) },
      ...pathsOf(screens),
    },
  },
};
