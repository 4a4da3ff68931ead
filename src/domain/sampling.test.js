import {
  createForcedRecorder,
  createSeededRecorder,
} from "../../dev/testing/seededBytes";
import { sampleIndexes, shuffleItems } from "./sampling";

/** Every sequence of values for successive draws over `rangeSizes`. */
const enumerateDraws = (rangeSizes) =>
  rangeSizes.reduce(
    (sequences, rangeSize) =>
      sequences.flatMap((sequence) =>
        Array.from({ length: rangeSize }, (_, value) => [...sequence, value]),
      ),
    [[]],
  );

describe("shuffleItems", () => {
  it("yields each permutation of four items exactly once", () => {
    const permutations = enumerateDraws([4, 3, 2]).map((values) =>
      shuffleItems(
        ["a", "b", "c", "d"],
        createForcedRecorder(values).drawInteger,
      ).join(""),
    );

    expect(permutations.sort().join(" ")).toBe(
      "abcd abdc acbd acdb adbc adcb bacd badc bcad bcda bdac bdca cabd cadb cbad cbda cdab cdba dabc dacb dbac dbca dcab dcba",
    );
  });

  it("draws over shrinking ranges", () => {
    const { drawInteger, draws } = createSeededRecorder();

    shuffleItems(["a", "b", "c", "d"], drawInteger);

    expect(draws.map((draw) => draw.rangeSize)).toEqual([4, 3, 2]);
  });

  it("leaves its argument unchanged", () => {
    const items = ["a", "b", "c"];

    shuffleItems(items, createForcedRecorder([0, 0]).drawInteger);

    expect(items).toEqual(["a", "b", "c"]);
  });
});

describe("sampleIndexes", () => {
  it("yields each ordered triple of four indexes exactly once", () => {
    const samples = enumerateDraws([4, 3, 2]).map((values) =>
      sampleIndexes(4, 3, createForcedRecorder(values).drawInteger).join(""),
    );

    expect(samples.sort().join(" ")).toBe(
      "012 013 021 023 031 032 102 103 120 123 130 132 201 203 210 213 230 231 301 302 310 312 320 321",
    );
  });

  it("throws when count exceeds populationSize", () => {
    expect(() =>
      sampleIndexes(2, 3, createSeededRecorder().drawInteger),
    ).toThrow("count must be an integer from 0 to 2, received 3");
  });
});
