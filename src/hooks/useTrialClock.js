import { millisecondsInDay } from "date-fns/constants";
import { useEffect } from "react";
import { getTrialRemainingMs } from "../domain/entitlement";
import { useClock } from "./useClock";

/** The current time, re-read on resume and whenever a trial day ends. */
export const useTrialClock = (entitlement) => {
  const [now, refreshNow] = useClock();

  const remainingMs = getTrialRemainingMs(entitlement, now);
  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const msUntilDayEnds = remainingMs % millisecondsInDay || millisecondsInDay;
    const timeoutId = setTimeout(refreshNow, msUntilDayEnds);
    return () => clearTimeout(timeoutId);
  }, [refreshNow, remainingMs]);

  return now;
};
