import { QueryClientProvider } from "@tanstack/react-query";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmDialog } from "./components/molecules/ConfirmDialog";
import { Failure } from "./components/molecules/Failure";
import { Screen } from "./components/molecules/Screen";
import { Toasts } from "./components/molecules/Toasts";
import { Navigation } from "./navigation/Navigation";
import { queryClient } from "./state/queries";
import { startUp, useStartup } from "./state/startup";
import { useAppTheme } from "./state/useAppTheme";

preventAutoHideAsync();
startUp();

const styles = StyleSheet.create({ root: { flex: 1 } });

function Shell({ error }) {
  useEffect(() => void hide(), []);
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider theme={useAppTheme()}>
            <StatusBar style="light" />
            {error ? (
              <Screen scroll={false}>
                <Failure error={error} onRetry={startUp} />
              </Screen>
            ) : (
              <Navigation />
            )}
            <ConfirmDialog />
            <Toasts />
          </ThemeProvider>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App() {
  const { ready, error } = useStartup();
  return ready || error ? <Shell error={error} /> : null;
}
