import { StyleSheet, View } from "react-native";
import { SPACING } from "../../config/layout";
import IconTile from "./IconTile";
import RowText from "./RowText";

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
    <RowText
      title={title}
      description={description}
      titleLineCount={numberOfLines}
      descriptionLineCount={numberOfLines}
    />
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
});

export default ListRow;
