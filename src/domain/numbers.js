import { MAX_NUMBER_COUNT, MAX_NUMBER_MAGNITUDE } from "../config/limits";
import { sampleIndexes } from "./sampling";
import { formatCount, formatInteger, formatList } from "./text";
import { assertIntegerInRange } from "./validation";

export const pickNumbers = ({ min, max, count, noRepeat }, drawInteger) => {
  assertIntegerInRange("min", min, -MAX_NUMBER_MAGNITUDE, MAX_NUMBER_MAGNITUDE);
  assertIntegerInRange("max", max, min, MAX_NUMBER_MAGNITUDE);
  assertIntegerInRange("count", count, 1, MAX_NUMBER_COUNT);
  const rangeSize = max - min + 1;
  const offsets = noRepeat
    ? sampleIndexes(rangeSize, count, drawInteger)
    : Array.from({ length: count }, () => drawInteger(rangeSize));
  return { min, max, values: offsets.map((offset) => min + offset) };
};

export const formatRange = ({ min, max }) =>
  `${formatInteger(min)} to ${formatInteger(max)}`;

export const summarizeNumbers = (payload) =>
  `Picked ${formatCount(payload.values.length, "number")} from ${formatRange(payload)}: ${formatList(payload.values.map(formatInteger))}.`;
