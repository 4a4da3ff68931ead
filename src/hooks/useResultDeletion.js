import { useCallback } from "react";
import { useServices } from "../context/ServicesContext";
import { useToast } from "./useToast";

/** Returns `deleteResult(id)`, which offers Undo and resolves to whether it succeeded. */
export const useResultDeletion = () => {
  const { results } = useServices().storage;
  const { showInfo, attemptWrite } = useToast();

  return useCallback(
    (id) =>
      attemptWrite(async () => {
        const deletedResult = await results.deleteResult(id);
        if (deletedResult) {
          showInfo("Result deleted", () =>
            attemptWrite(() => results.restoreResult(deletedResult)),
          );
        }
      }),
    [results, showInfo, attemptWrite],
  );
};
