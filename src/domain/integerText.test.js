import { parseInteger } from "./integerText";

const BOUNDS = { min: -1e9, max: 1e9 };

describe("parseInteger", () => {
  it.each([
    [" 37 ", 37],
    ["1,000", 1000],
    ["1 000", 1000],
    ["1\u00A0000", 1000],
    ["1\u202F000", 1000],
    ["1'000", 1000],
    ["−5", -5],
    ["–5", -5],
    ["- 5", -5],
    ["+5", 5],
    ["007", 7],
    ["-0", 0],
    ["１２", 12],
    ["١٢", 12],
    ["\u200E12\n", 12],
    ["-1,000,000,000", -1e9],
  ])("reads %j as %i", (text, value) => {
    expect(parseInteger(text, BOUNDS)).toEqual({ value });
  });

  it.each(["1.5", "1,5", "1.000", "0,500", ".5", "1,000.5"])(
    "refuses %j as a decimal",
    (text) => {
      expect(parseInteger(text, BOUNDS).error).toBe(
        "Enter a whole number, with no decimal point or decimal comma.",
      );
    },
  );

  it.each(["1e3", "0x10", "ten", "10²", "5%"])(
    "refuses the non-digits in %j",
    (text) => {
      expect(parseInteger(text, BOUNDS).error).toBe(
        "Use digits only, with no letters or symbols.",
      );
    },
  );

  it.each(["", "-", "1 2", "1000000001", "-1000000001", "9".repeat(41)])(
    "answers %j with the bounds",
    (text) => {
      expect(parseInteger(text, BOUNDS).error).toBe(
        "Enter a whole number from −1,000,000,000 to 1,000,000,000.",
      );
    },
  );
});
