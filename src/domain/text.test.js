import { formatInteger, formatOrdinal, getInitial } from "./text";

describe("formatInteger", () => {
  it.each([
    [0, "0"],
    [-100, "−100"],
    [1000, "1,000"],
    [-1e9, "−1,000,000,000"],
  ])("formats %i as %s", (value, expectedText) => {
    expect(formatInteger(value)).toBe(expectedText);
  });
});

describe("formatOrdinal", () => {
  it.each([
    [1, "1st"],
    [2, "2nd"],
    [3, "3rd"],
    [4, "4th"],
    [11, "11th"],
    [22, "22nd"],
    [113, "113th"],
  ])("formats %i as %s", (value, expectedText) => {
    expect(formatOrdinal(value)).toBe(expectedText);
  });
});

describe("getInitial", () => {
  it.each([
    ["maya", "M"],
    ["김민준", "김"],
    ["محمد", "م"],
    ["👩‍👩‍👧 Family", "👩‍👩‍👧"],
    ["👍🏽 Leo", "👍🏽"],
    ["🇰🇷🇯🇵", "🇰🇷"],
  ])("of %s is %s", (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });
});
