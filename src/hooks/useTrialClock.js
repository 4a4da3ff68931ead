import { millisecondsInDay } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { getTrialRemainingMs } from "../domain/entitlement";
import { useAppStateChange } from "./useAppStateChange";

/** The current time, re-read on resume and whenever a trial day ends. */
export const useTrialClock = (entitlement) => {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useAppStateChange(() => setNow(getNow()));

  const remainingMs = getTrialRemainingMs(entitlement, now);
  useEffect(() => {
    if (remainingMs === 0) {
      return undefined;
    }
    const msUntilDayEnds = remainingMs % millisecondsInDay || millisecondsInDay;
    const timeoutId = setTimeout(() => setNow(getNow()), msUntilDayEnds);
    return () => clearTimeout(timeoutId);
  }, [getNow, remainingMs]);

  return now;
};
