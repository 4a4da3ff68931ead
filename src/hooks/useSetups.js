import { useSyncExternalStore } from "react";
import { TOOL_DISPLAY } from "../config/tools";
import { useServices } from "../context/ServicesContext";
import { useToast } from "./useToast";

/** The saved setups of the tools on the tab `tabName`. */
export const useSetups = (tabName) => {
  const { storage, getNow } = useServices();
  const { attemptWrite, deleteWithUndo } = useToast();
  const repository = storage.setups;
  const allSetups = useSyncExternalStore(
    storage.database.subscribeToCommits,
    repository.getSetups,
  );

  /** Resolves to the setup's id, or to null after a failure shown in a toast. */
  const saveSetup = async (setup, options) => {
    let id = null;
    await attemptWrite(async () => {
      id = await repository.saveSetup(
        { ...setup, updatedAt: getNow().toISOString() },
        options,
      );
    });
    return id;
  };

  const deleteSetup = (setup) =>
    deleteWithUndo({
      message: `Deleted “${setup.name}”`,
      deleteRecord: () => repository.deleteSetup(setup.id),
      restoreRecord: repository.restoreSetup,
    });

  return {
    setups: allSetups.filter(
      (setup) => TOOL_DISPLAY[setup.mode].tabName === tabName,
    ),
    saveSetup,
    deleteSetup,
  };
};
