import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import AppIcon from "./AppIcon";

const IconTile = ({ icon, size = 40 }) => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        {
          width: size,
          height: size,
          borderRadius: size * 0.34,
          backgroundColor: colors.primaryContainer,
        },
      ]}
    >
      <AppIcon name={icon} size={size * 0.55} tone="primary" />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", alignSelf: "center" },
});

export default IconTile;
