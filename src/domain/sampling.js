import { assertIntegerInRange } from "./validation";

/** Fisher–Yates shuffle into a new array, in `items.length - 1` draws. */
export const shuffleItems = (items, drawInteger) => {
  const shuffled = items.slice();
  for (let index = shuffled.length - 1; index > 0; index -= 1) {
    const swapIndex = drawInteger(index + 1);
    const item = shuffled[index];
    shuffled[index] = shuffled[swapIndex];
    shuffled[swapIndex] = item;
  }
  return shuffled;
};

/**
 * Draws `count` distinct integers from [0, populationSize) in exactly `count`
 * draws and O(count) memory. Each drawn position is refilled with the value in
 * the last position, and only those replacements are stored.
 */
export const sampleIndexes = (populationSize, count, drawInteger) => {
  assertIntegerInRange("count", count, 0, populationSize);
  const replacements = new Map();
  const indexes = [];
  while (indexes.length < count) {
    const lastPosition = populationSize - indexes.length - 1;
    const position = drawInteger(lastPosition + 1);
    indexes.push(replacements.get(position) ?? position);
    replacements.set(position, replacements.get(lastPosition) ?? lastPosition);
  }
  return indexes;
};
