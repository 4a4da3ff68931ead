import {
  createForcedRecorder,
  createSeededRecorder,
} from "../../dev/testing/seededBytes";
import { STANDARD_DIE_SIDES } from "../config/limits";
import {
  createDieExperiment,
  createLadderExperiment,
  testUniformity,
} from "./odds";

const runTrials = (
  { tally, runTrial },
  trialCount,
  { drawInteger } = createSeededRecorder(),
) => {
  for (let index = 0; index < trialCount; index += 1) {
    runTrial(drawInteger);
  }
  return tally;
};

describe("testUniformity", () => {
  it("matches a worked example", () => {
    // 60 rolls, 10 expected per face: (25 + 4 + 1 + 4 + 0 + 100) / 10.
    expect(testUniformity([5, 8, 9, 8, 10, 20])).toEqual({
      expectedCount: 10,
      chiSquare: expect.closeTo(13.4),
      degreesOfFreedom: 5,
      criticalValue: 11.07,
      isSignificant: true,
    });
  });

  it.each(STANDARD_DIE_SIDES)(
    "has a d%i critical value within 1%% of the Wilson–Hilferty approximation",
    (sides) => {
      const variance = 2 / (9 * (sides - 1));
      const approximation =
        (sides - 1) * (1 - variance + 1.6449 * Math.sqrt(variance)) ** 3;

      const { criticalValue } = testUniformity(new Array(sides).fill(1));

      expect(Math.abs(criticalValue / approximation - 1)).toBeLessThan(0.01);
    },
  );
});

describe("createDieExperiment", () => {
  it("counts each face", () => {
    expect(
      runTrials(createDieExperiment(4), 3, createForcedRecorder([0, 3, 3])),
    ).toEqual([1, 0, 0, 2]);
  });
});

describe("createLadderExperiment", () => {
  it("shows that the first of 12 players never reaches the last prize without the shuffle", () => {
    expect(runTrials(createLadderExperiment(12), 600).unshuffled[0][11]).toBe(
      0,
    );
  });

  it("shows even shares with the shuffle", () => {
    const counts = runTrials(createLadderExperiment(12), 600).shuffled[0];

    // 50 are expected for each prize, and 27 is four standard deviations.
    expect(counts.filter((count) => Math.abs(count - 50) > 27)).toEqual([]);
  });
});
