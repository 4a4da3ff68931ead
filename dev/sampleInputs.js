import { createSampleNames } from "./sampleNames";

/** A typical input for each tool. */
export const SAMPLE_INPUTS = {
  order: { names: createSampleNames(7) },
  number: { min: 1, max: 100, count: 3, noRepeat: true },
  names: { names: createSampleNames(7), count: 1, noRepeat: true },
  teams: { names: createSampleNames(7), teamCount: 3 },
  coin: {},
  dice: { sides: 6, count: 3 },
  ladder: {
    players: createSampleNames(4),
    prizes: ["Cook", "Dishes", "Shop", "Music"],
  },
};
