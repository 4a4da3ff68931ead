import { useEffect, useState } from "react";

const LOADING = { status: "loading", value: undefined };

/**
 * Runs `loadValue`, which must be referentially stable, and tracks its promise.
 * `status` is "loading", "ready" or "failed".
 */
export const useAsyncValue = (loadValue) => {
  const [outcome, setOutcome] = useState(LOADING);
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setOutcome({ status: "ready", value }),
      () => isCurrent && setOutcome({ status: "failed", value: undefined }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  const retryLoad = () => {
    setOutcome(LOADING);
    setAttemptCount((count) => count + 1);
  };

  return { ...outcome, retryLoad };
};
