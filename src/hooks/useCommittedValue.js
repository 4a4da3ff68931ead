import { useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext";

/** The last committed `app_state` value under `key`, or undefined. */
export const useCommittedValue = (key) => {
  const { database, state } = useServices().storage;
  return useSyncExternalStore(database.subscribeToCommits, () =>
    state.getValue(key),
  );
};
