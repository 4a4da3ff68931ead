import { useNavigation } from "@react-navigation/native";
import AppIconButton from "./AppIconButton";
import Screen from "./Screen";

/** The frame of a tab: `headerButtons` precede the settings gear. */
const TabScreen = ({ title, headerButtons, children }) => {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      trailingButtons={
        <>
          {headerButtons}
          <AppIconButton
            icon="cog-outline"
            size={24}
            label="Settings"
            onPress={() => navigation.navigate("AppSettings")}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
};

export default TabScreen;
