import {
  createForcedRecorder,
  createSeededRecorder,
} from "../../dev/testing/seededBytes";
import { pickNumbers, summarizeNumbers } from "./numbers";

describe("pickNumbers", () => {
  it("reaches both ends of the full range", () => {
    const { drawInteger } = createForcedRecorder([0, 2e9]);

    expect(
      pickNumbers(
        { min: -1e9, max: 1e9, count: 2, noRepeat: false },
        drawInteger,
      ),
    ).toEqual({ min: -1e9, max: 1e9, values: [-1e9, 1e9] });
  });

  it("repeats a number without noRepeat", () => {
    const { drawInteger } = createForcedRecorder([2, 2]);

    expect(
      pickNumbers({ min: 1, max: 5, count: 2, noRepeat: false }, drawInteger)
        .values,
    ).toEqual([3, 3]);
  });

  it("yields all of 1 to 100 with noRepeat", () => {
    const { values } = pickNumbers(
      { min: 1, max: 100, count: 100, noRepeat: true },
      createSeededRecorder().drawInteger,
    );

    expect(values.sort((first, second) => first - second)).toEqual(
      Array.from({ length: 100 }, (_, index) => index + 1),
    );
  });

  it.each([
    [1, 100],
    [-1e9, 1e9],
  ])(
    "takes exactly 100 draws for 100 distinct numbers from %i to %i",
    (min, max) => {
      const { drawInteger, draws } = createSeededRecorder();

      pickNumbers({ min, max, count: 100, noRepeat: true }, drawInteger);

      expect(draws).toHaveLength(100);
    },
  );

  it.each([
    ["min", -1e9 - 1],
    ["max", 1e9 + 1],
    ["max", 0],
    ["count", 0],
    ["count", 6],
  ])("throws for %s of %i", (parameterName, value) => {
    const input = {
      min: 1,
      max: 5,
      count: 1,
      noRepeat: true,
      [parameterName]: value,
    };

    expect(() =>
      pickNumbers(input, createSeededRecorder().drawInteger),
    ).toThrow(`${parameterName} must be an integer`);
  });
});

describe("summarizeNumbers", () => {
  it("separates grouped numbers with semicolons", () => {
    expect(summarizeNumbers({ min: -5, max: 5000, values: [1200, -3] })).toBe(
      "Picked 2 numbers from −5 to 5,000: 1,200; −3.",
    );
  });
});
