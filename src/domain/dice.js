import {
  MAX_DICE_MODIFIER,
  MAX_DIE_SIDES,
  MIN_DIE_SIDES,
  PRO_LIMITS,
  STANDARD_DIE_SIDES,
} from "../config/limits";
import { assertIntegerInRange } from "./validation";

export const NO_DICE_OPTIONS = { modifier: 0, keep: "all" };
export const DEFAULT_DICE_INPUT = { sides: 6, count: 2, ...NO_DICE_OPTIONS };

const listIndexesExcept = (values, keptValue) => {
  const keptIndex = values.indexOf(keptValue);
  return [...values.keys()].filter((index) => index !== keptIndex);
};

/** For each `keep` rule, the indexes of the dice that do not count. Ties go to the first die. */
const DROPPED_INDEX_FINDERS = {
  all: () => [],
  highest: (values) => listIndexesExcept(values, Math.max(...values)),
  lowest: (values) => listIndexesExcept(values, Math.min(...values)),
  // A single die always counts.
  dropLowest: (values) =>
    values.length > 1 ? [values.indexOf(Math.min(...values))] : [],
};

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

export const hasDiceOptions = ({ modifier = 0, keep = "all" }) =>
  modifier !== 0 || keep !== "all";

export const isCustomDie = (sides) => !STANDARD_DIE_SIDES.includes(sides);

export const listCountedValues = ({ values, droppedIndexes = [] }) =>
  values.filter((_, index) => !droppedIndexes.includes(index));

/** The payload has `modifier`, `keep` and `droppedIndexes` only when an option is active. */
export const rollDice = (input, drawInteger) => {
  const { sides, count, modifier = 0, keep = "all" } = input;
  assertIntegerInRange("sides", sides, MIN_DIE_SIDES, MAX_DIE_SIDES);
  assertIntegerInRange("count", count, 1, PRO_LIMITS.maxDiceCount);
  assertIntegerInRange(
    "modifier",
    modifier,
    -MAX_DICE_MODIFIER,
    MAX_DICE_MODIFIER,
  );

  const values = [];
  for (let index = 0; index < count; index += 1) {
    values.push(drawInteger(sides) + 1);
  }
  if (!hasDiceOptions(input)) {
    return { sides, count, values, total: sumValues(values) };
  }
  const droppedIndexes = DROPPED_INDEX_FINDERS[keep](values);
  const total =
    sumValues(listCountedValues({ values, droppedIndexes })) + modifier;
  return { sides, count, values, total, modifier, keep, droppedIndexes };
};

/** Brings `input` within a tier's `limits`: fewer dice, and a custom die back to d6. */
export const clampDiceInput = (input, { maxDiceCount, allowsCustomDice }) => ({
  ...input,
  count: Math.min(input.count, maxDiceCount),
  sides:
    isCustomDie(input.sides) && !allowsCustomDice
      ? DEFAULT_DICE_INPUT.sides
      : input.sides,
});
