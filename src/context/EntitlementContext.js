import { createContext, useContext, useMemo } from "react";
import { TIER_LIMITS } from "../config/limits";
import { STATE_KEYS } from "../config/stateKeys";
import { getTier, getTrialDaysLeft } from "../domain/entitlement";
import { useOwnershipSync } from "../hooks/useOwnershipSync";
import { useStoredState } from "../hooks/useStoredState";
import { useTrialClock } from "../hooks/useTrialClock";

const EntitlementContext = createContext(null);

export const EntitlementProvider = ({ children }) => {
  const [entitlement, updateEntitlement] = useStoredState(
    STATE_KEYS.entitlement,
  );
  const saveOwnership = useOwnershipSync(updateEntitlement);
  const now = useTrialClock(entitlement);
  const tier = getTier(entitlement, now);
  const trialDaysLeft = getTrialDaysLeft(entitlement, now);

  const value = useMemo(
    () => ({ tier, limits: TIER_LIMITS[tier], trialDaysLeft, saveOwnership }),
    [tier, trialDaysLeft, saveOwnership],
  );

  return <EntitlementContext value={value}>{children}</EntitlementContext>;
};

export const useEntitlement = () => useContext(EntitlementContext);
