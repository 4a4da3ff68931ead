import * as fc from "fast-check";
import { createSampleNames } from "../../dev/sampleNames";
import { ladderArbitrary } from "../../dev/testing/ladderArbitrary";
import {
  createSeededRecorder,
  PROPERTY_OPTIONS,
} from "../../dev/testing/seededBytes";
import {
  findOutlierIndex,
  generateLadder,
  summarizeLadder,
  tracePath,
} from "./ladder";

const checkEveryLadder = (check) =>
  fc.assert(fc.property(ladderArbitrary, check), PROPERTY_OPTIONS);

describe("generateLadder", () => {
  it("puts every rung in one of 10 rows", () => {
    checkEveryLadder(({ rungs }) => {
      expect([0, 1, 2, 3, 4, 5, 6, 7, 8, 9]).toEqual(
        expect.arrayContaining(rungs.map(({ row }) => row)),
      );
    });
  });

  it("never lets two rungs of a row share a column", () => {
    checkEveryLadder(({ rungs }) => {
      const endpoints = rungs.flatMap(({ row, col }) => [
        `${row}/${col}`,
        `${row}/${col + 1}`,
      ]);

      expect(new Set(endpoints).size).toBe(endpoints.length);
    });
  });

  it("gives each pair of adjacent columns 2 to 4 rungs", () => {
    checkEveryLadder(({ players, rungs }) => {
      const rungCounts = players
        .slice(1)
        .map(
          (_, gapIndex) => rungs.filter(({ col }) => col === gapIndex).length,
        );

      expect([2, 3, 4]).toEqual(expect.arrayContaining(rungCounts));
    });
  });

  it("maps players to prizes one-to-one", () => {
    checkEveryLadder(({ players, mapping }) => {
      expect([...mapping].sort((first, second) => first - second)).toEqual([
        ...players.keys(),
      ]);
    });
  });

  it("keeps every prize", () => {
    checkEveryLadder(({ players, prizes }) => {
      expect([...prizes].sort()).toEqual([...players].sort());
    });
  });

  it("gives each of 12 players each prize equally often", () => {
    const names = createSampleNames(12);
    const cellCounts = new Array(144).fill(0);

    for (let seed = 0; seed < 6000; seed += 1) {
      const { prizes, mapping } = generateLadder(
        { players: names, prizes: names },
        createSeededRecorder(seed).drawInteger,
      );
      mapping.forEach((column, playerIndex) => {
        cellCounts[playerIndex * 12 + names.indexOf(prizes[column])] += 1;
      });
    }

    // 500 are expected in each cell, and 86 is four standard deviations.
    expect(cellCounts.filter((count) => Math.abs(count - 500) > 86)).toEqual(
      [],
    );
  });

  it.each([
    [1, 1, /^players.length must be/],
    [13, 13, /^players.length must be/],
    [3, 2, /^prizes.length must equal/],
  ])(
    "throws for %i players and %i prizes",
    (playerCount, prizeCount, expectedMessage) => {
      const input = {
        players: createSampleNames(playerCount),
        prizes: createSampleNames(prizeCount),
      };

      expect(() =>
        generateLadder(input, createSeededRecorder().drawInteger),
      ).toThrow(expectedMessage);
    },
  );
});

describe("tracePath", () => {
  it("crosses every rung that touches its column", () => {
    const rungs = [
      { col: 0, row: 0 },
      { col: 2, row: 0 },
      { col: 1, row: 3 },
      { col: 0, row: 4 },
      { col: 1, row: 9 },
    ];

    expect(tracePath(rungs, 0)).toEqual({
      crossings: [
        { row: 0, fromColumn: 0, toColumn: 1 },
        { row: 3, fromColumn: 1, toColumn: 2 },
        { row: 9, fromColumn: 2, toColumn: 1 },
      ],
      endColumn: 1,
    });
  });
});

describe("summarizeLadder", () => {
  it("lists each player with their prize", () => {
    const payload = {
      players: ["Maya", "Leo"],
      prizes: ["Cook", "Shop"],
      mapping: [1, 0],
    };

    expect(summarizeLadder(payload)).toBe(
      "Ladder results. Maya: Shop. Leo: Cook.",
    );
  });
});

describe("findOutlierIndex", () => {
  it.each([
    [["Safe", "Pays", "Safe"], 1],
    [["Pays", "Safe"], -1],
    [["1st", "2nd", "3rd"], -1],
    [["Pays", "Pays", "Safe", "Safe"], -1],
  ])("of %j is %i", (prizes, expectedIndex) => {
    expect(findOutlierIndex(prizes.map((prize) => ({ prize })))).toBe(
      expectedIndex,
    );
  });
});
