import { useIsFocused } from "@react-navigation/native";
import { useEffect, useReducer, useState } from "react";
import { useSettings } from "../context/SettingsContext";
import {
  createPlayback,
  getPlaybackTiming,
  reducePlayback,
} from "../domain/ladderPlayback";
import { useAppStateChange } from "./useAppStateChange";

/** Undefined for a phase that only a tap ends. */
const getPhaseDurationMs = ({ phase, playerCount }) => {
  const { pathMs, arrivalMs } = getPlaybackTiming(playerCount);
  return { tracing: pathMs, replaying: pathMs, arrived: arrivalMs }[phase];
};

/**
 * Drives the playback reducer and returns `[playback, dispatch]`. Phases end on
 * timers, not animation callbacks, so a cancelled animation cannot stall the board.
 * Play pauses while the screen is hidden.
 */
export const useLadderPlayback = (result, mode) => {
  const { isMotionReduced } = useSettings();
  const options = {
    resultId: result.id,
    playerCount: result.payload.players.length,
    mode: isMotionReduced && mode === "auto" ? "instant" : mode,
  };
  const [playback, dispatch] = useReducer(
    reducePlayback,
    options,
    createPlayback,
  );
  if (playback.resultId !== result.id) {
    dispatch({ type: "restarted", options });
  }

  const [isAppActive, setIsAppActive] = useState(true);
  useAppStateChange(setIsAppActive);
  const isVisible = useIsFocused() && isAppActive;
  if (playback.isPaused === isVisible) {
    dispatch({ type: "visibilityChanged", isVisible });
  }

  useEffect(() => {
    const durationMs = getPhaseDurationMs(playback);
    if (durationMs === undefined) {
      return undefined;
    }
    const timeoutId = setTimeout(
      () => dispatch({ type: "phaseElapsed" }),
      isMotionReduced ? 0 : durationMs,
    );
    return () => clearTimeout(timeoutId);
  }, [playback, isMotionReduced]);

  return [playback, dispatch];
};
