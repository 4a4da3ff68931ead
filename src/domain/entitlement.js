import { millisecondsInDay } from "date-fns/constants";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { TRIAL_DAY_COUNT } from "../config/limits";

const TRIAL_DURATION_MS = TRIAL_DAY_COUNT * millisecondsInDay;

export const createEntitlement = (now) => ({
  trialStart: now.toISOString(),
  proOwned: false,
  proCheckedAt: null,
});

/** 0 after the trial, and when `now` is before `trialStart`. */
export const getTrialRemainingMs = ({ trialStart }, now) => {
  const elapsedMs = differenceInMilliseconds(now, trialStart);
  const isActive = elapsedMs >= 0 && elapsedMs < TRIAL_DURATION_MS;
  return isActive ? TRIAL_DURATION_MS - elapsedMs : 0;
};

/** The remaining time rounded up, so a fresh install has 7 days left. */
export const getTrialDaysLeft = (entitlement, now) =>
  Math.ceil(getTrialRemainingMs(entitlement, now) / millisecondsInDay);

export const getTier = (entitlement, now) => {
  if (entitlement.proOwned) {
    return "pro";
  }
  return getTrialRemainingMs(entitlement, now) > 0 ? "trial" : "free";
};
