import {
  LADDER_ROW_COUNT,
  MIN_LADDER_PLAYERS,
  PRO_LIMITS,
} from "../config/limits";
import { sampleIndexes, shuffleItems } from "./sampling";
import { assertIntegerInRange } from "./validation";

export const MIN_RUNGS_PER_GAP = 2;
const MAX_RUNGS_PER_GAP = 4;

const LEFT_TO_RIGHT_MARK = "\u200E";

const ALL_ROWS = Array.from({ length: LADDER_ROW_COUNT }, (_, row) => row);

/**
 * For each gap from the left, draws a rung count and then that many rows that the
 * previous gap did not use. Returns each gap's rows in the order drawn.
 */
export const drawRungRows = (columnCount, drawInteger) => {
  const rowsByGap = [];
  for (let gapIndex = 0; gapIndex < columnCount - 1; gapIndex += 1) {
    const previousRows = rowsByGap.at(-1) ?? [];
    const freeRows = ALL_ROWS.filter((row) => !previousRows.includes(row));
    const rungCount =
      MIN_RUNGS_PER_GAP +
      drawInteger(MAX_RUNGS_PER_GAP - MIN_RUNGS_PER_GAP + 1);
    const rowIndexes = sampleIndexes(freeRows.length, rungCount, drawInteger);
    rowsByGap.push(rowIndexes.map((index) => freeRows[index]));
  }
  return rowsByGap;
};

/** Returns rungs ordered by row, then by column. */
const listRungs = (rowsByGap) => {
  const rungs = [];
  for (const row of ALL_ROWS) {
    rowsByGap.forEach((rows, col) => {
      if (rows.includes(row)) {
        rungs.push({ col, row });
      }
    });
  }
  return rungs;
};

/**
 * Follows the ladder down from `startColumn`. `rungs` must be ordered by row.
 * Both the mapping and the drawn paths come from this function.
 */
export const tracePath = (rungs, startColumn) => {
  const crossings = [];
  let column = startColumn;
  for (const { col, row } of rungs) {
    if (column === col || column === col + 1) {
      const toColumn = column === col ? col + 1 : col;
      crossings.push({ row, fromColumn: column, toColumn });
      column = toColumn;
    }
  }
  return { crossings, endColumn: column };
};

/**
 * Draws the rungs gap by gap, then shuffles the prizes. Rungs alone favor nearby
 * columns; the shuffle is what makes every assignment equally likely.
 */
export const generateLadder = ({ players, prizes }, drawInteger) => {
  assertIntegerInRange(
    "players.length",
    players.length,
    MIN_LADDER_PLAYERS,
    PRO_LIMITS.maxLadderPlayers,
  );
  if (prizes.length !== players.length) {
    throw new RangeError(
      `prizes.length must equal players.length (${players.length}), received ${prizes.length}`,
    );
  }
  const rungs = listRungs(drawRungRows(players.length, drawInteger));
  return {
    players,
    prizes: shuffleItems(prizes, drawInteger),
    rungs,
    mapping: players.map((_, index) => tracePath(rungs, index).endColumn),
  };
};

/** `{ player, prize }` for each player of a LadderPayload, in player order. */
export const listAssignments = ({ players, prizes, mapping }) =>
  players.map((player, index) => ({ player, prize: prizes[mapping[index]] }));

/** For speech and screen readers. */
export const describeAssignment = ({ player, prize }) => `${player}: ${prize}`;

/** For display. The marks keep the arrow's direction between right-to-left names. */
export const formatAssignment = ({ player, prize }) =>
  `${LEFT_TO_RIGHT_MARK}${player}${LEFT_TO_RIGHT_MARK} → ${prize}`;

export const summarizeLadder = (payload) =>
  `Ladder results. ${listAssignments(payload).map(describeAssignment).join(". ")}.`;

/**
 * The index of the one player whose prize differs from a prize that everyone
 * else shares, as in "Who pays". -1 if there is no such player.
 */
export const findOutlierIndex = (assignments) => {
  const prizes = assignments.map(({ prize }) => prize);
  if (prizes.length < 3 || new Set(prizes).size !== 2) {
    return -1;
  }
  return prizes.findIndex(
    (prize) => prizes.indexOf(prize) === prizes.lastIndexOf(prize),
  );
};
