import { createSampleNames } from "../../dev/sampleNames";
import {
  describeDuplicates,
  inspectNameList,
  parseNameList,
  removeDuplicates,
} from "./nameList";

const LIMITS = { maxCount: 200, noun: "name" };

describe("parseNameList", () => {
  it.each([
    ["CRLF", "Zoë Li\r\nLeo\r\n"],
    ["CR", "Zoë Li\rLeo"],
    ["Unicode line separators", "Zoë Li\u2028Leo\u2029"],
    ["a byte-order mark", "\uFEFFZoë Li\nLeo"],
    ["non-breaking spaces", "\u00A0Zoë\u00A0Li\nLeo\u00A0"],
    ["blank lines", "\n\nZoë Li\n \t\n\u200B\nLeo\n"],
    ["spreadsheet columns", "Zoë\tLi\t\nLeo\t\t"],
    ["decomposed accents", "Zoe\u0308 Li\nLeo"],
    ["control characters", "Zoë\u0000 Li\nLe\u0007o"],
    ["a chat's directional marks", "\u2068Zoë Li\u2069\n\u200ELeo"],
    ["a line of only a joiner", "Zoë Li\n\u200D\nLeo"],
  ])("reads a list with %s like a clean one", (_, text) => {
    expect(parseNameList(text)).toEqual(["Zoë Li", "Leo"]);
  });

  it.each(["Okafor, Ada", "👩‍👩‍👧", "김민준", "محمد", "می‌نا", "O'Neil; --"])(
    "keeps %s whole",
    (name) => {
      expect(parseNameList(name)).toEqual([name]);
    },
  );

  it("keeps each copy of a duplicate", () => {
    expect(parseNameList("Leo\nLeo")).toEqual(["Leo", "Leo"]);
  });
});

describe("inspectNameList", () => {
  it("accepts 200 names of 60 code points", () => {
    expect(
      inspectNameList(`${"🎲".repeat(60)}\r\n`.repeat(200), LIMITS).error,
    ).toBeNull();
  });

  it("names the count of a list of 201", () => {
    expect(
      inspectNameList(createSampleNames(201).join("\n"), LIMITS).error,
    ).toBe("That is 201 names and the limit is 200. Remove 1.");
  });

  it("names the editor line of a 61-character name", () => {
    expect(inspectNameList(`Leo\r\n\r\n${"a".repeat(61)}`, LIMITS).error).toBe(
      "Line 3 is over 60 characters. Shorten it.",
    );
  });

  it("refuses a 1 MB paste", () => {
    expect(inspectNameList("a\n".repeat(500_000), LIMITS).error).toBe(
      "That text is too long. A list holds up to 200 names of 60 characters each.",
    );
  });

  it.each([
    ["Maya, Leo", true],
    ["Maya;Leo\n", true],
    ["Maya\tLeo", true],
    ["Maya,", false],
    ["Okafor, Ada\nLi, Zoë", false],
  ])("for %j sets canSplit to %p", (text, expected) => {
    expect(inspectNameList(text, LIMITS).canSplit).toBe(expected);
  });
});

describe("duplicates", () => {
  it("are matched ignoring case and Unicode composition", () => {
    expect(removeDuplicates(["Zoë", "Leo", "ZOE\u0308", "Zoe"])).toEqual([
      "Zoë",
      "Leo",
      "Zoe",
    ]);
  });

  it.each([
    [["A", "B"], null],
    [["A", "A", "A"], "“A” is listed more than once."],
    [["A", "A", "B", "B"], "“A” and 1 other are listed more than once."],
  ])("of %j are described as %j", (names, expectedMessage) => {
    expect(describeDuplicates(names)).toBe(expectedMessage);
  });
});
