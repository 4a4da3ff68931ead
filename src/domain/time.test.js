import { formatDay } from "./time";

const NOW = new Date(2027, 0, 8, 0, 5);

describe("formatDay", () => {
  it.each([
    ["Today", new Date(2027, 0, 8, 0, 0)],
    ["Yesterday", new Date(2027, 0, 7, 23, 59)],
    ["Monday, Jan 4", new Date(2027, 0, 4)],
    ["Dec 28, 2026", new Date(2026, 11, 28)],
    ["Saturday, Jan 9", new Date(2027, 0, 9)],
  ])("returns %s", (expectedLabel, date) => {
    expect(formatDay(date.toISOString(), NOW)).toBe(expectedLabel);
  });
});
