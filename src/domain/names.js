import { MAX_NAME_COUNT } from "../config/limits";
import { getNameKey } from "./nameList";
import { sampleIndexes } from "./sampling";
import { formatCount, formatList } from "./text";
import { assertIntegerInRange, InputError } from "./validation";

export const POOL_EMPTY_MESSAGE = "All names drawn";

/** Multiset difference: each item of `removedNames` removes one entry of `names`. */
const subtractNames = (names, removedNames) => {
  const removalCounts = new Map();
  for (const key of removedNames.map(getNameKey)) {
    removalCounts.set(key, (removalCounts.get(key) ?? 0) + 1);
  }
  return names.filter((name) => {
    const key = getNameKey(name);
    const removalCount = removalCounts.get(key) ?? 0;
    removalCounts.set(key, removalCount - 1);
    return removalCount <= 0;
  });
};

/**
 * Splits a list by its pool record. Only `drawn` is stored, so an edit of `names`
 * keeps drawn names drawn, adds new names to `remaining` and drops removed ones.
 */
export const getNamePool = (names, drawn) => ({
  remaining: subtractNames(names, drawn),
  drawn: subtractNames(drawn, subtractNames(drawn, names)),
});

/** The entries that take part in a draw with this input. */
export const listEntrants = ({ names, noRepeat, drawn = [] }) =>
  noRepeat ? subtractNames(names, drawn) : names;

/**
 * Draws `count` distinct entries. With `noRepeat`, entries in `drawn` are excluded
 * and the payload has `remainingCount`.
 * @throws {InputError} if fewer than `count` entries remain.
 */
export const drawNames = (input, drawInteger) => {
  const { names, count, noRepeat } = input;
  assertIntegerInRange("names.length", names.length, 1, MAX_NAME_COUNT);
  assertIntegerInRange("count", count, 1, MAX_NAME_COUNT);
  const entrants = listEntrants(input);
  const entrantCount = entrants.length;
  if (entrantCount === 0) {
    throw new InputError(POOL_EMPTY_MESSAGE);
  }
  if (count > entrantCount) {
    throw new InputError(
      `Only ${formatCount(entrantCount, "name")} left. Draw fewer or reset the pool.`,
    );
  }
  const picked = sampleIndexes(entrantCount, count, drawInteger).map(
    (index) => entrants[index],
  );
  return noRepeat
    ? { picked, entrantCount, remainingCount: entrantCount - count }
    : { picked, entrantCount };
};

export const getNamePoolState = ({ picked }, { drawn = [] }) => ({
  drawn: [...drawn, ...picked],
});

export const summarizeNames = ({ picked, entrantCount }) =>
  `Drawn from ${formatCount(entrantCount, "name")}: ${formatList(picked)}.`;
