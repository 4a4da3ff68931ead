import { StyleSheet, View } from "react-native";
import { getDiceGrid } from "../../domain/diceGrid";
import { hasPips } from "./dieShapes";
import RestingDie from "./RestingDie";
import TumblingDie from "./TumblingDie";

const MAX_CELL_SIZE = 176;
const DIE_SHARE_OF_CELL = 0.9;
const TILT_DEGREES = [-7, 3, 9, -4, 6, -9, 2];

/**
 * `count` dice, as large as `area` allows. Without a `result` they show question
 * marks. Their tilt follows the result's id, so a repeated roll looks new.
 */
const DiceTray = ({ sides, count, result, area, isAnimating }) => {
  const { columnCount, cellSize } = getDiceGrid(count, area, MAX_CELL_SIZE);
  const size = cellSize * DIE_SHARE_OF_CELL;
  const tiltScale = hasPips(sides) ? 1 : 0.5;

  const renderDie = (_, index) => {
    const tilt =
      TILT_DEGREES[(index + Number(result?.id ?? 0)) % TILT_DEGREES.length] *
      tiltScale;
    return (
      <View
        key={index}
        style={[
          styles.cell,
          {
            width: cellSize,
            height: cellSize,
            transform: [{ rotate: `${tilt}deg` }],
          },
        ]}
      >
        {isAnimating ? (
          <TumblingDie
            rollId={result.id}
            sides={sides}
            size={size}
            dieIndex={index}
            dieCount={count}
          />
        ) : (
          <RestingDie
            sides={sides}
            size={size}
            value={result?.payload.values[index] ?? null}
            isDropped={result?.payload.droppedIndexes?.includes(index) ?? false}
          />
        )}
      </View>
    );
  };

  // The extra point keeps pixel rounding from wrapping a row early.
  return (
    <View style={[styles.grid, { width: columnCount * cellSize + 1 }]}>
      {Array.from({ length: count }, renderDie)}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  cell: { alignItems: "center", justifyContent: "center" },
});

export default DiceTray;
