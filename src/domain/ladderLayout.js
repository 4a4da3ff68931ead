import { LADDER_ROW_COUNT } from "../config/limits";

export const PLAYER_LABEL_HEIGHT = 18;

const MIN_SLOT_WIDTH = 45;
const MAX_COLUMN_PITCH = 220;
const STAGGER_GAP = 5;
/** Room between neighboring slots, through which a staggered column's line passes. */
const STAGGERED_SLOT_GAP = 7;

const getElementSizes = (isStaggered, columnPitch) => {
  if (isStaggered) {
    return {
      slotWidth: 2 * columnPitch - STAGGERED_SLOT_GAP,
      badgeSize: 27,
      prizeHeight: 28,
    };
  }
  return columnPitch >= 75
    ? { slotWidth: columnPitch - 10, badgeSize: 42, prizeHeight: 40 }
    : { slotWidth: columnPitch - 3, badgeSize: 36, prizeHeight: 36 };
};

/**
 * Positions, in points, on a board of `width` by `height`. When the columns are too
 * close for their labels, players and prizes alternate between two rows.
 */
export const getLadderLayout = (columnCount, width, height) => {
  const isStaggered = width / columnCount < MIN_SLOT_WIDTH;
  const columnPitch = isStaggered
    ? (width + STAGGERED_SLOT_GAP) / (columnCount + 1)
    : Math.min(width / columnCount, MAX_COLUMN_PITCH);
  const { slotWidth, badgeSize, prizeHeight } = getElementSizes(
    isStaggered,
    columnPitch,
  );
  const playerHeight = PLAYER_LABEL_HEIGHT + badgeSize;
  const playerOffset = isStaggered ? playerHeight + 2 : 0;
  const prizeOffset = isStaggered ? prizeHeight + STAGGER_GAP : 0;
  const firstX = (width - columnPitch * (columnCount - 1)) / 2;

  const columns = Array.from({ length: columnCount }, (_, index) => {
    const isLowerRow = index % 2 === 1;
    const x = firstX + index * columnPitch;
    const playerTop = isLowerRow ? playerOffset : 0;
    return {
      x,
      slotLeft: x - slotWidth / 2,
      playerTop,
      lineTop: playerTop + playerHeight,
      lineBottom: height - prizeHeight - (isLowerRow ? 0 : prizeOffset),
    };
  });

  const rowsTop = playerOffset + playerHeight;
  const rowPitch = (columns[0].lineBottom - rowsTop) / (LADDER_ROW_COUNT + 1);
  const rowYs = Array.from(
    { length: LADDER_ROW_COUNT },
    (_, row) => rowsTop + (row + 1) * rowPitch,
  );

  return {
    width,
    height,
    isStaggered,
    slotWidth,
    badgeSize,
    prizeHeight,
    columns,
    rowPitch,
    rowYs,
  };
};
