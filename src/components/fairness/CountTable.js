import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { SPACING } from "../../config/layout";
import ControlLabel from "../common/ControlLabel";
import SurfaceCard from "../common/SurfaceCard";

const renderCells = (cells, textProps) =>
  cells.map((cell, index) => (
    <ControlLabel
      key={index}
      align={index === 0 ? "left" : "right"}
      style={styles.cell}
      {...textProps}
    >
      {cell}
    </ControlLabel>
  ));

/** A chart's text equivalent. A screen reader hears each row with its column titles. */
const CountTable = ({ columnTitles, rows, footer }) => {
  const { colors } = useTheme();
  return (
    <SurfaceCard style={styles.card}>
      <View aria-hidden style={styles.row}>
        {renderCells(columnTitles, { tone: "secondaryText" })}
      </View>
      {rows.map((cells, rowIndex) => (
        <View
          key={cells[0]}
          accessible
          aria-label={cells
            .map((cell, index) => `${columnTitles[index]}: ${cell}`)
            .join(", ")}
          style={[
            styles.row,
            rowIndex % 2 === 0 && { backgroundColor: colors.background },
          ]}
        >
          {renderCells(cells, { variant: "body" })}
        </View>
      ))}
      {footer}
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.sm },
  row: {
    flexDirection: "row",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: SPACING.sm,
  },
  cell: { flex: 1, fontVariant: ["tabular-nums"] },
});

export default CountTable;
