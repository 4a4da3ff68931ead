import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

/** The visual part of a switch. The enclosing row carries the role and takes the press. */
const AppSwitch = ({ value }) => (
  <View aria-hidden style={styles.container}>
    <Switch value={value} />
  </View>
);

const styles = StyleSheet.create({
  container: { justifyContent: "center", pointerEvents: "none" },
});

export default AppSwitch;
