import { STORED_RESULTS } from "../../dev/testing/storedResults";
import { verifyResult } from "./replay";

const { dice, ladder } = STORED_RESULTS;

const changeFirstDraw = (changes) => ({
  ...dice,
  draws: [{ ...dice.draws[0], ...changes }, ...dice.draws.slice(1)],
});

describe("verifyResult", () => {
  it.each(Object.values(STORED_RESULTS))(
    "replays a stored $tool result",
    (result) => {
      expect(verifyResult(result)).toBe(true);
    },
  );

  it("replays a draw with a rejected value", () => {
    expect(verifyResult(changeFirstDraw({ rejected: [4294967292] }))).toBe(
      true,
    );
  });

  it.each([
    ["an altered total", { ...dice, payload: { ...dice.payload, total: 18 } }],
    [
      "an altered mapping",
      { ...ladder, payload: { ...ladder.payload, mapping: [0, 1, 2] } },
    ],
    ["an altered input", { ...dice, input: { sides: 8, count: 3 } }],
    ["a missing draw", { ...dice, draws: dice.draws.slice(0, 2) }],
    ["an unused draw", { ...dice, draws: [...dice.draws, dice.draws[0]] }],
    [
      "bytes that differ from the accepted value",
      changeFirstDraw({ bytesHex: "00000000" }),
    ],
    ["a rejected value below the limit", changeFirstDraw({ rejected: [2] })],
  ])("reports a mismatch for %s", (_, result) => {
    expect(verifyResult(result)).toBe(false);
  });
});
