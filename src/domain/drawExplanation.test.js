import { STORED_RESULTS } from "../../dev/testing/storedResults";
import { explainDraws } from "./drawExplanation";

describe("explainDraws", () => {
  it.each(Object.values(STORED_RESULTS))(
    "explains every draw of a $tool result",
    (result) => {
      expect(explainDraws(result, true).map(({ draw }) => draw)).toEqual(
        result.draws,
      );
    },
  );

  it.each([
    ["dice", 1, "Die 2", "1,105,230,682 mod 6 = 4, plus 1 is 5"],
    ["coin", 0, "The flip", "7 mod 2 = 1, where 0 is Heads and 1 is Tails"],
    ["number", 0, "Number 1", "13 mod 10 = 3, minus 2 is 1"],
    [
      "number",
      1,
      "Number 2",
      "12 mod 9 = 3, minus 2 is 1. That was drawn earlier, and 7 took its place.",
    ],
    ["names", 1, "Name 2", "4 mod 2 = 0, the 1st of 2 left: Jun"],
    [
      "teams",
      0,
      "Shuffle, step 1",
      "6 mod 3 = 0, the 1st of 3 left: Maya joins Team 1",
    ],
    [
      "order",
      0,
      "Shuffle, step 1",
      "7 mod 3 = 1, the 2nd of 3 left: Leo goes 3rd",
    ],
    ["ladder", 3, "Lines 2–3, rung count", "6 mod 3 = 0, plus 2 is 2 rungs"],
    [
      "ladder",
      4,
      "Lines 2–3, rung 1",
      "10 mod 8 = 2, which picks row 4 from the rows still free",
    ],
    [
      "ladder",
      6,
      "Prize shuffle, step 1",
      "12 mod 3 = 0, the 1st of 3 left: Cook goes under line 3",
    ],
  ])("explains %s draw %i as %s", (tool, drawIndex, title, arithmetic) => {
    expect(explainDraws(STORED_RESULTS[tool], true)[drawIndex]).toMatchObject({
      title,
      arithmetic,
    });
  });

  it("claims no outcome for the draws of a mismatched result", () => {
    expect(explainDraws(STORED_RESULTS.dice, false)[0]).toMatchObject({
      title: "Draw 1",
      arithmetic: "2,671,428,116 mod 6 = 2",
    });
  });
});
