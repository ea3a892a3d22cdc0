import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { NavigationContainer } from "@react-navigation/native";
import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";
import { useEffect } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  useColorScheme,
} from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";

import CrashGuard from "~/components/CrashGuard";
import Icon from "~/components/Icon";
import toggleOnSpace from "~/lib/toggleOnSpace";
import { queryClient } from "~/network/serverCache";
import { useDevice } from "~/stores";
import { THEMES } from "~/theme";

import ConfirmDialog from "./ConfirmDialog";
import MessageBar from "./MessageBar";

const PAPER_SETTINGS = { icon: (props) => <Icon {...props} /> };

function useChosenTheme() {
  const system = useColorScheme();
  const appearance = useDevice((state) => state.appearance);
  return THEMES[appearance] ?? THEMES[system] ?? THEMES.light;
}

/** Everything that screens expect around them. Other props go to the navigation container. */
export default function Layout({ children, ...navigationProps }) {
  const theme = useChosenTheme();

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.page);
  }, [theme]);
  useEffect(toggleOnSpace, []);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer theme={theme.navigation} {...navigationProps}>
            <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
              <StatusBar style="light" />
              <BottomSheetModalProvider>
                {/* On iOS each page makes room for the keyboard itself. */}
                <KeyboardAvoidingView
                  behavior="padding"
                  enabled={Platform.OS === "android"}
                  style={styles.fill}
                >
                  <CrashGuard>{children}</CrashGuard>
                </KeyboardAvoidingView>
              </BottomSheetModalProvider>
              <ConfirmDialog />
              <MessageBar />
            </PaperProvider>
          </NavigationContainer>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
