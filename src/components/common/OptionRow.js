import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../config/layout";
import AppText from "./AppText";

/** A title, with an optional description, beside a control. */
const OptionRow = ({ title, description, descriptionLineCount, children }) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <AppText variant="bodyStrong" align="left">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText
          variant="caption"
          tone="secondaryText"
          align="left"
          numberOfLines={descriptionLineCount}
        >
          {description}
        </AppText>
      )}
    </View>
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
  text: { flex: 1 },
});

export default OptionRow;
