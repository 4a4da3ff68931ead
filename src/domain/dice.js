import { MAX_DIE_SIDES, MIN_DIE_SIDES, PRO_LIMITS } from "../config/limits";
import { assertIntegerInRange } from "./validation";

const COUNT_WORDS =
  "one two three four five six seven eight nine ten eleven twelve".split(" ");

export const rollDice = ({ sides, count }, drawInteger) => {
  assertIntegerInRange("sides", sides, MIN_DIE_SIDES, MAX_DIE_SIDES);
  assertIntegerInRange("count", count, 1, PRO_LIMITS.maxDiceCount);
  const values = [];
  for (let index = 0; index < count; index += 1) {
    values.push(drawInteger(sides) + 1);
  }
  const total = values.reduce((sum, value) => sum + value, 0);
  return { sides, count, values, total };
};

export const summarizeDice = ({ sides, count, values, total }) =>
  `Rolled ${COUNT_WORDS[count - 1]} d${sides}, total ${total}: ${values.join(", ")}.`;
