import { useCallback, useEffect, useRef } from "react";
import { useServices } from "../context/ServicesContext";
import { useAppStateChange } from "./useAppStateChange";

/**
 * Checks Pro ownership silently at launch, on resume and on store events.
 * Returns `saveOwnership(proOwned)` for the answer to a purchase or a restore.
 */
export const useOwnershipSync = (updateEntitlement) => {
  const { billing, getNow } = useServices();
  const latestCheckRef = useRef(null);

  const saveOwnership = useCallback(
    (proOwned) => {
      // A check still in flight predates this answer and must not overwrite it.
      latestCheckRef.current = null;
      return updateEntitlement({
        proOwned,
        proCheckedAt: getNow().toISOString(),
      });
    },
    [updateEntitlement, getNow],
  );

  const checkOwnership = useCallback(async () => {
    // An unreachable store gives no answer, which keeps the stored entitlement.
    const check = billing.checkOwnership().catch(() => null);
    latestCheckRef.current = check;
    const answer = await check;
    if (answer && latestCheckRef.current === check) {
      await saveOwnership(answer === "owned");
    }
  }, [billing, saveOwnership]);

  useEffect(() => {
    checkOwnership();
    return billing.subscribeToPurchases(checkOwnership);
  }, [billing, checkOwnership]);

  useAppStateChange((isActive) => {
    if (isActive) {
      checkOwnership();
    }
  });

  return saveOwnership;
};
