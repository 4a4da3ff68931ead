import { useCallback, useMemo, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useCommittedValue } from "./useCommittedValue";
import { useToast } from "./useToast";

/**
 * The `app_state` record under `key`, as `[value, updateValue]`.
 * `updateValue(changes)` shows the changes at once and resolves to whether they
 * were saved. A failed write reverts them and shows a toast.
 */
export const useStoredState = (key, defaults) => {
  const { database, state } = useServices().storage;
  const { attemptWrite } = useToast();
  const committedValue = useCommittedValue(key);
  const [pendingChanges, setPendingChanges] = useState([]);

  const updateValue = useCallback(
    async (changes) => {
      setPendingChanges((current) => [...current, changes]);
      const isSaved = await attemptWrite(() =>
        database.runTransaction((transaction) =>
          state.mergeValue(transaction, key, changes),
        ),
      );
      // Transactions settle in call order, so the oldest pending entry is this one.
      setPendingChanges((current) => current.slice(1));
      return isSaved;
    },
    [attemptWrite, database, state, key],
  );

  const value = useMemo(
    () => Object.assign({}, defaults, committedValue, ...pendingChanges),
    [defaults, committedValue, pendingChanges],
  );

  return [value, updateValue];
};
