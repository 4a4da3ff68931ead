import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import ListRow from "../common/ListRow";

/** A setting whose controls, `children`, sit below its row and take focus on their own. */
const SettingWithControls = ({ children, ...rowProps }) => (
  <>
    <ListRow accessible {...rowProps} />
    <View style={styles.controls}>{children}</View>
  </>
);

const styles = StyleSheet.create({
  controls: { paddingHorizontal: 14, paddingBottom: SPACING.sm + 2 },
});

export default SettingWithControls;
