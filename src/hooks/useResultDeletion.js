import { useCallback } from "react";
import { useServices } from "../context/ServicesContext";
import { useToast } from "./useToast";

/** Returns `deleteResult(id)`, which offers Undo and resolves to whether it succeeded. */
export const useResultDeletion = () => {
  const { results } = useServices().storage;
  const { deleteWithUndo } = useToast();

  return useCallback(
    (id) =>
      deleteWithUndo({
        message: "Result deleted",
        deleteRecord: () => results.deleteResult(id),
        restoreRecord: results.restoreResult,
      }),
    [results, deleteWithUndo],
  );
};
