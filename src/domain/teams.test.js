import * as fc from "fast-check";
import { createSampleNames } from "../../dev/sampleNames";
import {
  createSeededRecorder,
  PROPERTY_OPTIONS,
} from "../../dev/testing/seededBytes";
import { describeTeamSizes, getTeamCountForSize, makeTeams } from "./teams";

const countArbitrary = fc.integer({ min: 2, max: 200 });

const checkEverySplit = (check) =>
  fc.assert(
    fc.property(
      fc.tuple(countArbitrary, countArbitrary),
      fc.integer(),
      (counts, seed) => {
        const input = {
          names: createSampleNames(Math.max(...counts)),
          teamCount: Math.min(...counts),
        };
        check({
          ...input,
          ...makeTeams(input, createSeededRecorder(seed).drawInteger),
        });
      },
    ),
    PROPERTY_OPTIONS,
  );

describe("makeTeams", () => {
  it("partitions the list", () => {
    checkEverySplit(({ names, teams }) => {
      expect(teams.flat().sort()).toEqual(names.sort());
    });
  });

  it("keeps team sizes within one of each other", () => {
    checkEverySplit(({ teams }) => {
      const sizes = teams.map((team) => team.length);

      expect(Math.max(...sizes) - Math.min(...sizes)).toBeLessThanOrEqual(1);
    });
  });

  it.each([1, 4])(
    "throws for a teamCount of %i with three names",
    (teamCount) => {
      expect(() =>
        makeTeams(
          { names: createSampleNames(3), teamCount },
          createSeededRecorder().drawInteger,
        ),
      ).toThrow(/^teamCount must be/);
    },
  );
});

describe("getTeamCountForSize", () => {
  it.each([
    [7, 3, 3],
    [6, 3, 2],
    [4, 10, 2],
  ])(
    "splits %i names at size %i into %i teams",
    (nameCount, teamSize, expectedCount) => {
      expect(getTeamCountForSize(nameCount, teamSize)).toBe(expectedCount);
    },
  );
});

describe("describeTeamSizes", () => {
  it.each([
    [6, 3, "3 teams of 2"],
    [7, 3, "1 team of 3 and 2 teams of 2"],
  ])("describes %i names in %i teams", (nameCount, teamCount, expectedText) => {
    expect(describeTeamSizes(nameCount, teamCount)).toBe(expectedText);
  });
});
