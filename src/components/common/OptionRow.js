import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../config/layout";
import RowText from "./RowText";

/** A title, with an optional description, beside a control. */
const OptionRow = ({ title, description, descriptionLineCount, children }) => (
  <View style={styles.row}>
    <RowText
      title={title}
      description={description}
      descriptionLineCount={descriptionLineCount}
    />
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});

export default OptionRow;
