import { createEntitlement, getTier, getTrialDaysLeft } from "./entitlement";

const DAY_MS = 86_400_000;
const START = new Date("2027-03-10T12:00:00.000Z");
const ENTITLEMENT = createEntitlement(START);

const getTimeAfter = (elapsedMs) => new Date(START.getTime() + elapsedMs);

describe("getTier", () => {
  it.each([
    [-1, "free"],
    [0, "trial"],
    [1, "trial"],
    [7 * DAY_MS - 1, "trial"],
    [7 * DAY_MS, "free"],
    [7 * DAY_MS + 1, "free"],
  ])("%i ms after trialStart is %s", (elapsedMs, expectedTier) => {
    expect(getTier(ENTITLEMENT, getTimeAfter(elapsedMs))).toBe(expectedTier);
  });

  it.each([-1, 0, 8 * DAY_MS])(
    "is pro with proOwned %i ms after trialStart",
    (elapsedMs) => {
      expect(
        getTier({ ...ENTITLEMENT, proOwned: true }, getTimeAfter(elapsedMs)),
      ).toBe("pro");
    },
  );
});

describe("getTrialDaysLeft", () => {
  it.each([
    [0, 7],
    [DAY_MS - 1, 7],
    [DAY_MS, 6],
    [7 * DAY_MS - 1, 1],
    [7 * DAY_MS, 0],
  ])("%i ms after trialStart is %i", (elapsedMs, expectedDays) => {
    expect(getTrialDaysLeft(ENTITLEMENT, getTimeAfter(elapsedMs))).toBe(
      expectedDays,
    );
  });
});
