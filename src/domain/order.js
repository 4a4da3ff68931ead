import { MAX_NAME_COUNT } from "../config/limits";
import { shuffleItems } from "./sampling";
import { formatCount, formatOrdinal } from "./text";
import { assertIntegerInRange } from "./validation";

export const shuffleOrder = ({ names }, drawInteger) => {
  assertIntegerInRange("names.length", names.length, 1, MAX_NAME_COUNT);
  return { picked: shuffleItems(names, drawInteger) };
};

export const summarizeOrder = ({ picked }) =>
  [
    `Shuffled ${formatCount(picked.length, "name")}.`,
    ...picked.map((name, index) => `${formatOrdinal(index + 1)}: ${name}.`),
  ].join(" ");
