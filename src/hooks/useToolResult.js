import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useSettings } from "../context/SettingsContext";
import { useCommittedValue } from "./useCommittedValue";
import { useResultFeedback } from "./useResultFeedback";
import { useToast } from "./useToast";
import { useToolRunner } from "./useToolRunner";

const NO_RESULT = { result: null, isAnimating: false, inputError: null };

/** Follows `value`, but keeps the previous one while `isFrozen`. */
const useFrozenValue = (value, isFrozen) => {
  const [frozenValue, setFrozenValue] = useState(value);
  if (!isFrozen && frozenValue !== value) {
    setFrozenValue(value);
  }
  return isFrozen ? frozenValue : value;
};

/**
 * Runs a tool whose result is revealed `animationMs` after it is saved. Every call
 * of `runTool` saves a result, and the latest one is shown. `toolState`, the
 * record under `stateKey`, lags until the reveal so that it gives nothing away.
 */
export const useToolResult = (tool, { animationMs, stateKey }) => {
  const { database, state } = useServices().storage;
  const { deleteWithUndo } = useToast();
  const saveResult = useToolRunner(tool, stateKey);
  const { isMotionReduced } = useSettings();
  const { presentResult } = useResultFeedback();
  const [display, setDisplay] = useState({ ...NO_RESULT, resultCount: 0 });
  const [pendingSaveCount, setPendingSaveCount] = useState(0);
  const { result, isAnimating } = display;
  const toolState = useFrozenValue(
    useCommittedValue(stateKey),
    pendingSaveCount > 0 || isAnimating,
  );

  const handleReveal = useEffectEvent(presentResult);
  useEffect(() => {
    if (result && !isAnimating) {
      handleReveal(result);
    }
  }, [result, isAnimating]);

  useEffect(() => {
    if (!isAnimating) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => setDisplay((current) => ({ ...current, isAnimating: false })),
      animationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [result, isAnimating, animationMs]);

  const runTool = async (input) => {
    setPendingSaveCount((count) => count + 1);
    const outcome = await saveResult(input);
    setPendingSaveCount((count) => count - 1);
    if (outcome.result) {
      setDisplay(({ resultCount }) => ({
        result: outcome.result,
        isAnimating: !isMotionReduced,
        inputError: null,
        resultCount: resultCount + 1,
      }));
    } else if (outcome.inputError) {
      setDisplay((current) => ({ ...current, inputError: outcome.inputError }));
    }
  };

  const clearInputError = () =>
    setDisplay((current) => ({ ...current, inputError: null }));

  const clearResult = () =>
    setDisplay((current) => ({ ...current, ...NO_RESULT }));

  /** Deletes the tool's state and offers Undo in a toast that says `message`. */
  const resetToolState = (message) =>
    deleteWithUndo({
      message,
      deleteRecord: async () => {
        const deletedState = await database.runDeletion((transaction) =>
          state.deleteValue(transaction, stateKey),
        );
        clearResult();
        return deletedState;
      },
      restoreRecord: (deletedState) => state.saveValue(stateKey, deletedState),
    });

  return {
    ...display,
    toolState,
    runTool,
    clearResult,
    clearInputError,
    resetToolState,
  };
};
