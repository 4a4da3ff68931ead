import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import AppText from "./AppText";
import IconTile from "./IconTile";

/** An icon tile, a title over a description, and `children` at the end. */
const ListRow = ({
  icon,
  title,
  description,
  numberOfLines,
  children,
  ...viewProps
}) => (
  <View style={styles.row} {...viewProps}>
    <IconTile icon={icon} />
    <View style={styles.text}>
      <AppText variant="bodyStrong" align="left" numberOfLines={numberOfLines}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        tone="secondaryText"
        numberOfLines={numberOfLines}
      >
        {description}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});

export default ListRow;
