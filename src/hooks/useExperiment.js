import { useEffect, useRef, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { TRIAL_COUNT } from "../domain/odds";
import { createDrawRecorder } from "../domain/random";
import { RANDOM_SOURCE_MESSAGE, useToast } from "./useToast";

const IDLE = { isRunning: false, progress: 0, tally: null };

/**
 * Runs an experiment from domain/odds on the real byte source, one batch per turn
 * of the event loop. Nothing is saved, and unmounting stops the run.
 */
export const useExperiment = () => {
  const { readRandomBytes } = useServices();
  const { showError } = useToast();
  const [run, setRun] = useState(IDLE);
  const timeoutIdRef = useRef(undefined);

  useEffect(() => () => clearTimeout(timeoutIdRef.current), []);

  const resetExperiment = () => {
    clearTimeout(timeoutIdRef.current);
    setRun(IDLE);
  };

  const startExperiment = ({ tally, runTrial, batchSize }) => {
    let completedCount = 0;

    const runBatch = () => {
      const batchEnd = Math.min(TRIAL_COUNT, completedCount + batchSize);
      const { drawInteger } = createDrawRecorder(readRandomBytes);
      try {
        for (; completedCount < batchEnd; completedCount += 1) {
          runTrial(drawInteger);
        }
      } catch {
        showError(RANDOM_SOURCE_MESSAGE);
        setRun(IDLE);
        return;
      }
      const isRunning = completedCount < TRIAL_COUNT;
      setRun({
        isRunning,
        progress: completedCount / TRIAL_COUNT,
        tally: isRunning ? null : tally,
      });
      if (isRunning) {
        timeoutIdRef.current = setTimeout(runBatch, 0);
      }
    };

    resetExperiment();
    runBatch();
  };

  return { ...run, startExperiment, resetExperiment };
};
