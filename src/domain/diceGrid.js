/**
 * The grid of square cells, at most `maxCellSize` wide, that shows `count` dice
 * largest in `width` by `height`. Rows are balanced: four dice are 2 + 2, not 3 + 1.
 */
export const getDiceGrid = (count, { width, height }, maxCellSize) => {
  let bestGrid = { columnCount: count, cellSize: 0 };
  for (let rowCount = 1; rowCount <= count; rowCount += 1) {
    const columnCount = Math.ceil(count / rowCount);
    const cellSize = Math.floor(
      Math.min(width / columnCount, height / rowCount, maxCellSize),
    );
    if (cellSize > bestGrid.cellSize) {
      bestGrid = { columnCount, cellSize };
    }
  }
  return bestGrid;
};
