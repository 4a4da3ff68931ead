import { MAX_NAME_COUNT } from "../config/limits";
import { getNameKey } from "./nameList";
import { sampleIndexes } from "./sampling";
import { formatCount } from "./text";
import { assertIntegerInRange, InputError } from "./validation";

/** The entries of `names` still in the pool. Each item of `drawn` removes one entry. */
export const getRemainingNames = (names, drawn) => {
  const drawnCounts = new Map();
  for (const key of drawn.map(getNameKey)) {
    drawnCounts.set(key, (drawnCounts.get(key) ?? 0) + 1);
  }
  return names.filter((name) => {
    const key = getNameKey(name);
    const drawnCount = drawnCounts.get(key) ?? 0;
    drawnCounts.set(key, drawnCount - 1);
    return drawnCount <= 0;
  });
};

/**
 * Draws `count` distinct entries. With `noRepeat`, entries in `drawn` are excluded.
 * @throws {InputError} if fewer than `count` entries remain.
 */
export const drawNames = (
  { names, count, noRepeat, drawn = [] },
  drawInteger,
) => {
  assertIntegerInRange("names.length", names.length, 1, MAX_NAME_COUNT);
  assertIntegerInRange("count", count, 1, MAX_NAME_COUNT);
  const pool = noRepeat ? getRemainingNames(names, drawn) : names;
  if (pool.length === 0) {
    throw new InputError("All names drawn");
  }
  if (count > pool.length) {
    throw new InputError(
      `Only ${formatCount(pool.length, "name")} left to draw.`,
    );
  }
  const picked = sampleIndexes(pool.length, count, drawInteger).map(
    (index) => pool[index],
  );
  return { picked, entrantCount: pool.length };
};

export const getNamePoolState = ({ picked }, { drawn = [] }) => ({
  drawn: [...drawn, ...picked],
});

export const summarizeNames = ({ picked, entrantCount }) =>
  `Drawn from ${formatCount(entrantCount, "name")}: ${picked.join(", ")}.`;
