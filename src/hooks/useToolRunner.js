import { useServices } from "../context/ServicesContext";
import { RandomSourceError } from "../domain/random";
import { InputError } from "../domain/validation";
import {
  RANDOM_SOURCE_MESSAGE,
  SAVE_ERROR_MESSAGE,
  useToast,
} from "./useToast";

/**
 * Returns `runTool(input)`, the one path from input to saved result. It resolves
 * to `{ result }`, to `{ inputError }` with a message to show inline, or to `{}`
 * after a failure that it has reported in a toast.
 */
export const useToolRunner = (tool, stateKey) => {
  const { storage, readRandomBytes, getNow, speech } = useServices();
  const { showError, hideToast } = useToast();

  return async (input) => {
    try {
      const result = await storage.recordResult({
        tool,
        input,
        stateKey,
        readRandomBytes,
        now: getNow(),
      });
      speech.stopSpeech();
      // An Undo offered earlier would overwrite the state that this result advanced.
      hideToast();
      return { result };
    } catch (error) {
      if (error instanceof InputError) {
        return { inputError: error.message };
      }
      showError(
        error instanceof RandomSourceError
          ? RANDOM_SOURCE_MESSAGE
          : SAVE_ERROR_MESSAGE,
      );
      return {};
    }
  };
};
