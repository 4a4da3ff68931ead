import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { TOOL_DISPLAY } from "../config/tools";
import CoinScreen from "../screens/CoinScreen";
import DiceScreen from "../screens/DiceScreen";
import HistoryScreen from "../screens/HistoryScreen";
import LadderScreen from "../screens/LadderScreen";
import PickScreen from "../screens/PickScreen";
import ToolTabBar from "./ToolTabBar";

const Tab = createBottomTabNavigator();

const renderTabBar = (props) => <ToolTabBar {...props} />;

const ToolTabs = () => (
  <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tab.Screen
      name="Dice"
      component={DiceScreen}
      options={{ icon: TOOL_DISPLAY.dice.icon }}
    />
    <Tab.Screen
      name="Coin"
      component={CoinScreen}
      options={{ icon: TOOL_DISPLAY.coin.icon }}
    />
    <Tab.Screen
      name="Pick"
      component={PickScreen}
      options={{ icon: "shuffle-variant" }}
    />
    <Tab.Screen
      name="Ladder"
      component={LadderScreen}
      options={{ icon: TOOL_DISPLAY.ladder.icon }}
    />
    <Tab.Screen
      name="History"
      component={HistoryScreen}
      options={{ icon: "history" }}
    />
  </Tab.Navigator>
);

export default ToolTabs;
