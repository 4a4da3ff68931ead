import { StatusBar } from "expo-status-bar";
import { StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import FeedbackHost from "./src/components/common/FeedbackHost";
import RootErrorBoundary from "./src/components/common/RootErrorBoundary";
import StorageGate from "./src/components/common/StorageGate";
import TrialWelcome from "./src/components/pro/TrialWelcome";
import ShareHost from "./src/components/results/ShareHost";
import { DARK_THEME, LIGHT_THEME } from "./src/config/theme";
import { EntitlementProvider } from "./src/context/EntitlementContext";
import { SettingsProvider } from "./src/context/SettingsContext";
import { SpeechProvider } from "./src/context/SpeechContext";
import RootNavigator from "./src/navigation/RootNavigator";

/** The entry point creates `services`; docs/architecture.md lists them. */
const App = ({ services }) => {
  const theme = useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={theme}>
          <StatusBar style="auto" />
          <StorageGate services={services}>
            <RootErrorBoundary>
              <SettingsProvider>
                <EntitlementProvider>
                  <SpeechProvider>
                    <ShareHost>
                      <RootNavigator />
                    </ShareHost>
                    <FeedbackHost />
                    <TrialWelcome />
                  </SpeechProvider>
                </EntitlementProvider>
              </SettingsProvider>
            </RootErrorBoundary>
          </StorageGate>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
