import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SPACING } from "../../config/layout";

const MIN_ROWS_PER_COLUMN = 8;

/** Lays `children`, an array, out top to bottom in as many columns as `width` allows. */
const ColumnList = ({ width, minColumnWidth, rowGap, children }) => {
  const { fontScale } = useWindowDimensions();
  const columnCount = Math.max(
    1,
    Math.min(
      Math.floor(width / (minColumnWidth * fontScale)),
      Math.floor(children.length / MIN_ROWS_PER_COLUMN),
    ),
  );
  const rowCount = Math.ceil(children.length / columnCount);

  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View key={columnIndex} style={[styles.column, { gap: rowGap }]}>
          {children.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount)}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: SPACING.sm },
  column: { flex: 1 },
});

export default ColumnList;
