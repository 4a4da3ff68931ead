import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTheme } from "react-native-paper";
import { useSettings } from "../context/SettingsContext";
import AppSettingsScreen from "../screens/AppSettingsScreen";
import FairnessLabScreen from "../screens/FairnessLabScreen";
import ProScreen from "../screens/ProScreen";
import ResultDetailScreen from "../screens/ResultDetailScreen";
import SavedSetupsScreen from "../screens/SavedSetupsScreen";
import ToolTabs from "./ToolTabs";

const Stack = createNativeStackNavigator();

const createNavigationTheme = ({ dark, colors }) => ({
  ...DefaultTheme,
  dark,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.error,
  },
});

const RootNavigator = () => {
  const theme = useTheme();
  const { isMotionReduced } = useSettings();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? "none" : "default",
        }}
      >
        <Stack.Screen name="Tools" component={ToolTabs} />
        <Stack.Screen name="SavedSetups" component={SavedSetupsScreen} />
        <Stack.Screen name="ResultDetail" component={ResultDetailScreen} />
        <Stack.Screen name="FairnessLab" component={FairnessLabScreen} />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
