import { rollDice } from "./dice";
import { generateLadder } from "./ladder";

export const TRIAL_COUNT = 10_000;

/** The 95th percentile of the chi-square distribution, by degrees of freedom. */
const CRITICAL_VALUES = {
  3: 7.815,
  5: 11.07,
  7: 14.067,
  9: 16.919,
  11: 19.675,
  19: 30.144,
  99: 123.225,
};

/** Pearson's test of a standard die's face `counts` against equal chances. */
export const testUniformity = (counts) => {
  const expectedCount =
    counts.reduce((sum, count) => sum + count, 0) / counts.length;
  const chiSquare = counts.reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  const degreesOfFreedom = counts.length - 1;
  const criticalValue = CRITICAL_VALUES[degreesOfFreedom];
  return {
    expectedCount,
    chiSquare,
    degreesOfFreedom,
    criticalValue,
    isSignificant: chiSquare > criticalValue,
  };
};

const createCounts = (length) => new Array(length).fill(0);

/**
 * An experiment accumulates `tally` over calls of `runTrial(drawInteger)`.
 * `batchSize` trials fit one turn of the event loop. Here `tally[face - 1]` is a count.
 */
export const createDieExperiment = (sides) => {
  const tally = createCounts(sides);
  const runTrial = (drawInteger) => {
    tally[rollDice({ sides, count: 1 }, drawInteger).total - 1] += 1;
  };
  return { tally, runTrial, batchSize: 1000 };
};

/**
 * Counts player-by-prize outcomes in `tally.shuffled`. `tally.unshuffled` counts the
 * same ladders as if each prize had stayed under its own line.
 */
export const createLadderExperiment = (playerCount) => {
  const indexes = [...createCounts(playerCount).keys()];
  const tally = {
    shuffled: indexes.map(() => createCounts(playerCount)),
    unshuffled: indexes.map(() => createCounts(playerCount)),
  };
  const runTrial = (drawInteger) => {
    const { prizes, mapping } = generateLadder(
      { players: indexes, prizes: indexes },
      drawInteger,
    );
    mapping.forEach((endColumn, playerIndex) => {
      tally.shuffled[playerIndex][prizes[endColumn]] += 1;
      tally.unshuffled[playerIndex][endColumn] += 1;
    });
  };
  return { tally, runTrial, batchSize: 50 };
};
