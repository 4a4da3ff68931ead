import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../config/layout";
import AppIconButton from "./AppIconButton";
import Screen from "./Screen";

/** The frame of a screen pushed over the tabs. */
const StackScreen = ({ title, headerButtons, children }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen
      title={title}
      leadingButton={
        <AppIconButton
          icon="arrow-left"
          size={24}
          tone="text"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      }
      trailingButtons={headerButtons}
    >
      <View
        style={[
          styles.body,
          { paddingBottom: Math.max(insets.bottom, SPACING.md) },
        ]}
      >
        {children}
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
});

export default StackScreen;
