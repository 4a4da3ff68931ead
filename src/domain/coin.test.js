import { createForcedRecorder } from "../../dev/testing/seededBytes";
import { flipCoin } from "./coin";

const COIN_STATE = { tallyH: 4, tallyT: 3, streakFace: "H", streakLen: 2 };

describe("flipCoin", () => {
  it("starts a tally from no state", () => {
    expect(flipCoin({}, createForcedRecorder([1]).drawInteger)).toEqual({
      face: "T",
      tallyH: 0,
      tallyT: 1,
      streakFace: "T",
      streakLen: 1,
    });
  });

  it("extends the streak on the same face", () => {
    expect(
      flipCoin(COIN_STATE, createForcedRecorder([0]).drawInteger),
    ).toMatchObject({ streakFace: "H", streakLen: 3 });
  });

  it("restarts the streak on the other face", () => {
    expect(
      flipCoin(COIN_STATE, createForcedRecorder([1]).drawInteger),
    ).toMatchObject({ streakFace: "T", streakLen: 1 });
  });
});
