import { StyleSheet, View } from "react-native";
import { List, useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import IconTile from "../common/IconTile";

/** `accessory` is decoration: the whole row is the control. */
const SettingsRow = ({ icon, accessory, role = "button", ...itemProps }) => {
  const { fonts } = useTheme();
  return (
    <List.Item
      role={role}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      titleStyle={fonts.bodyStrong}
      descriptionStyle={fonts.caption}
      style={styles.item}
      contentStyle={styles.content}
      left={() => <IconTile icon={icon} />}
      right={() => <View style={styles.accessory}>{accessory}</View>}
      {...itemProps}
    />
  );
};

const styles = StyleSheet.create({
  item: { paddingLeft: 14, paddingRight: 14, paddingVertical: 3 },
  content: { paddingLeft: SPACING.md },
  accessory: { justifyContent: "center", paddingLeft: SPACING.sm },
});

export default SettingsRow;
