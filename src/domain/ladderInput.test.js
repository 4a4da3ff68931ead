import { createSampleNames } from "../../dev/sampleNames";
import {
  applyPreset,
  DEFAULT_LADDER_INPUT,
  equalizeCounts,
  findLadderInputError,
  resolveLadderInput,
  setEntries,
} from "./ladderInput";

const createInput = (players, prizes) => ({
  ...DEFAULT_LADDER_INPUT,
  players,
  prizes,
});

describe("resolveLadderInput", () => {
  it("uses the placeholder of a blank field", () => {
    expect(
      resolveLadderInput(createInput(["Maya", " "], ["", "Cook"])),
    ).toEqual({
      players: ["Maya", "Player 2"],
      prizes: ["Prize 1", "Cook"],
    });
  });
});

describe("prize presets", () => {
  it.each([
    ["oneWinner", ["Winner", "No win", "No win", "No win"]],
    ["whoPays", ["Pays", "Safe", "Safe", "Safe"]],
    ["ranking", ["1st", "2nd", "3rd", "4th"]],
  ])("%s fills the prizes", (presetId, expectedPrizes) => {
    expect(applyPreset(DEFAULT_LADDER_INPUT, presetId).prizes).toEqual(
      expectedPrizes,
    );
  });

  it("follow the player count", () => {
    const input = applyPreset(DEFAULT_LADDER_INPUT, "ranking");

    expect(setEntries(input, "players", ["Maya", "Leo"]).prizes).toEqual([
      "1st",
      "2nd",
    ]);
  });

  it("stop following once a prize is edited", () => {
    const input = setEntries(
      applyPreset(DEFAULT_LADDER_INPUT, "ranking"),
      "prizes",
      ["Gold", "2nd", "3rd", "4th"],
    );

    expect(setEntries(input, "players", ["Maya", "Leo"]).prizes).toEqual([
      "Gold",
      "2nd",
      "3rd",
      "4th",
    ]);
  });
});

describe("setEntries", () => {
  it("pads a column to two entries", () => {
    expect(
      setEntries(DEFAULT_LADDER_INPUT, "players", ["Maya"]).players,
    ).toEqual(["Maya", ""]);
  });
});

describe("equalizeCounts", () => {
  it("adds blank prizes for extra players", () => {
    expect(
      equalizeCounts(createInput(["A", "B", "C"], ["X", "Y"])).prizes,
    ).toEqual(["X", "Y", ""]);
  });

  it("removes extra prizes that are blank", () => {
    expect(
      equalizeCounts(createInput(["A", "B"], ["X", "", "Y"])).prizes,
    ).toEqual(["X", "Y"]);
  });

  it("adds players instead of removing typed prizes", () => {
    expect(equalizeCounts(createInput(["A", "B"], ["X", "Y", "Z"]))).toEqual(
      createInput(["A", "B", ""], ["X", "Y", "Z"]),
    );
  });
});

describe("findLadderInputError", () => {
  it("accepts an entry of 60 code points", () => {
    expect(
      findLadderInputError(createInput(["🎲".repeat(60), "B"], ["X", "Y"]), 6),
    ).toBeNull();
  });

  it("names the field that is over 60 characters", () => {
    expect(
      findLadderInputError(createInput(["A", "B"], ["X", "y".repeat(61)]), 6)
        .message,
    ).toBe("Prize 2 is over 60 characters. Shorten it.");
  });

  it("says how many players exceed the limit", () => {
    expect(
      findLadderInputError(
        createInput(createSampleNames(8), createSampleNames(8)),
        6,
      ).message,
    ).toBe("A free ladder has up to 6 players. Remove 2 players to run it.");
  });
});
