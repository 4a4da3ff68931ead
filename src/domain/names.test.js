import * as fc from "fast-check";
import {
  createForcedRecorder,
  createSeededRecorder,
  PROPERTY_OPTIONS,
} from "../../dev/testing/seededBytes";
import { drawNames, getNamePool } from "./names";

const NAMES = ["Maya", "Leo", "Priya"];

describe("drawNames", () => {
  it("draws distinct entries in one draw, with repeats between draws allowed", () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const { picked } = drawNames(
          { names: NAMES, count: 3, noRepeat: false },
          createSeededRecorder(seed).drawInteger,
        );

        expect(picked.sort()).toEqual(["Leo", "Maya", "Priya"]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it("excludes drawn names with noRepeat", () => {
    const input = { names: NAMES, count: 1, noRepeat: true, drawn: ["Maya"] };

    expect(drawNames(input, createForcedRecorder([0]).drawInteger)).toEqual({
      picked: ["Leo"],
      entrantCount: 2,
      remainingCount: 1,
    });
  });

  it.each([
    [NAMES, "All names drawn"],
    [["Maya", "Leo"], "Only 1 name left. Draw fewer or reset the pool."],
  ])("refuses two more names after %j", (drawn, expectedMessage) => {
    const input = { names: NAMES, count: 2, noRepeat: true, drawn };

    expect(() => drawNames(input, createSeededRecorder().drawInteger)).toThrow(
      expectedMessage,
    );
  });
});

describe("getNamePool", () => {
  it("removes one copy of a duplicate for each time it was drawn", () => {
    expect(getNamePool(["Leo", "Leo", "Maya"], ["Leo"]).remaining).toEqual([
      "Leo",
      "Maya",
    ]);
  });

  it("keeps a name drawn when its case is corrected", () => {
    expect(getNamePool(["Leo", "Maya"], ["leo"]).remaining).toEqual(["Maya"]);
  });

  it("omits a drawn name that left the list", () => {
    expect(getNamePool(["Leo", "Maya"], ["Jun", "Leo"]).drawn).toEqual(["Leo"]);
  });
});
