import { useMemo } from "react";
import Toast from "react-native-toast-message";
import { useServices } from "../context/ServicesContext";

export const SAVE_ERROR_MESSAGE =
  "Couldn't save that. Check your free storage and try again.";
export const RANDOM_SOURCE_MESSAGE =
  "This device's random source didn't respond, so nothing was drawn. Try again.";

const VISIBLE_MS = 4000;
const VISIBLE_WITH_UNDO_MS = 8000;

/** Toasts that are also announced to the screen reader. */
export const useToast = () => {
  const { announcer } = useServices();

  return useMemo(() => {
    const showToast = (type, message, onUndo) => {
      Toast.show({
        type,
        text1: message,
        props: { onUndo },
        visibilityTime: onUndo ? VISIBLE_WITH_UNDO_MS : VISIBLE_MS,
      });
      announcer.announceMessage(
        onUndo ? `${message}. Undo is at the top of the screen.` : message,
      );
    };

    const showInfo = (message, onUndo) => showToast("info", message, onUndo);
    const showError = (message) => showToast("error", message);

    /** Resolves to whether `write()` succeeded, and shows a toast if it did not. */
    const attemptWrite = async (write) => {
      try {
        await write();
        return true;
      } catch {
        showError(SAVE_ERROR_MESSAGE);
        return false;
      }
    };

    /**
     * `attemptWrite` for a deletion, with Undo in a toast that says `message`.
     * `deleteRecord()` resolves to the argument of `restoreRecord`.
     */
    const deleteWithUndo = ({ message, deleteRecord, restoreRecord }) =>
      attemptWrite(async () => {
        const record = await deleteRecord();
        // The second tap of a double tap finds nothing, and must not replace the Undo.
        if (record) {
          showInfo(message, () => attemptWrite(() => restoreRecord(record)));
        }
      });

    return {
      showInfo,
      showError,
      hideToast: Toast.hide,
      attemptWrite,
      deleteWithUndo,
    };
  }, [announcer]);
};
