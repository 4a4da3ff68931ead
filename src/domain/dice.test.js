import { createForcedRecorder } from "../../dev/testing/seededBytes";
import { TIER_LIMITS } from "../config/limits";
import { clampDiceInput, rollDice } from "./dice";
import { getDiceGrid } from "./diceGrid";
import {
  formatDiceBreakdown,
  formatDiceNotation,
  summarizeDice,
} from "./diceText";

const rollFaces = (faces, input) =>
  rollDice(
    { sides: 6, count: faces.length, ...input },
    createForcedRecorder(faces.map((face) => face - 1)).drawInteger,
  );

describe("rollDice", () => {
  it.each([2, 4, 6, 8, 10, 12, 20, 100, 37, 1000])(
    "maps forced bytes to 1 and the top face of a d%i",
    (sides) => {
      const { drawInteger } = createForcedRecorder([0, sides - 1, sides]);

      expect(rollDice({ sides, count: 3 }, drawInteger).values).toEqual([
        1,
        sides,
        1,
      ]);
    },
  );

  it("returns only the four base fields without options", () => {
    expect(rollFaces([3, 5, 1], { modifier: 0, keep: "all" })).toStrictEqual({
      sides: 6,
      count: 3,
      values: [3, 5, 1],
      total: 9,
    });
  });

  it.each([
    ["highest", [5, 2, 5], 5, [1, 2]],
    ["lowest", [5, 2, 2], 2, [0, 2]],
    ["dropLowest", [2, 6, 2, 4], 12, [0]],
    ["dropLowest", [3], 3, []],
  ])("with keep %s totals %j as %i", (keep, faces, total, droppedIndexes) => {
    expect(rollFaces(faces, { keep })).toMatchObject({ total, droppedIndexes });
  });

  it.each([
    ["sides", 1],
    ["sides", 1001],
    ["count", 0],
    ["count", 13],
    ["modifier", 100],
    ["modifier", -100],
  ])("throws for %s of %i", (parameterName, value) => {
    expect(() => rollFaces([1], { [parameterName]: value })).toThrow(
      `${parameterName} must be an integer`,
    );
  });
});

describe.each([
  {
    payload: rollFaces([3, 5, 1]),
    notation: "3d6",
    breakdown: "3 + 5 + 1 = 9",
    summary: "Rolled three d6, total 9: 3, 5, 1.",
  },
  {
    payload: rollFaces([3, 17], { sides: 20, keep: "highest", modifier: 5 }),
    notation: "2d20 highest + 5",
    breakdown: "17 + 5 = 22",
    summary:
      "Rolled two d20, keeping the highest, plus 5, total 22: 17. Not counted: 3.",
  },
  {
    payload: rollFaces([2], { modifier: -3 }),
    notation: "1d6 − 3",
    breakdown: "2 − 3 = −1",
    summary: "Rolled one d6, minus 3, total −1: 2.",
  },
])("the wording of $notation", ({ payload, notation, breakdown, summary }) => {
  it("has its notation", () => {
    expect(formatDiceNotation(payload)).toBe(notation);
  });

  it("has its breakdown", () => {
    expect(formatDiceBreakdown(payload)).toBe(breakdown);
  });

  it("has its summary", () => {
    expect(summarizeDice(payload)).toBe(summary);
  });
});

describe("clampDiceInput", () => {
  it.each([
    ["free", { sides: 37, count: 12 }, { sides: 6, count: 6 }],
    ["free", { sides: 100, count: 6 }, { sides: 100, count: 6 }],
    ["pro", { sides: 37, count: 12 }, { sides: 37, count: 12 }],
  ])("on the %s tier turns %j into %j", (tier, input, expectedInput) => {
    expect(clampDiceInput(input, TIER_LIMITS[tier])).toEqual(expectedInput);
  });
});

describe("getDiceGrid", () => {
  it.each([
    [1, 300, { columnCount: 1, cellSize: 176 }],
    [4, 300, { columnCount: 2, cellSize: 150 }],
    [12, 300, { columnCount: 4, cellSize: 75 }],
    [12, 100, { columnCount: 6, cellSize: 50 }],
  ])("fits %i dice into 300 by %i", (count, height, expectedGrid) => {
    expect(getDiceGrid(count, { width: 300, height }, 176)).toEqual(
      expectedGrid,
    );
  });
});
