import { useLayoutEffect } from "react";
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useSettings } from "../context/SettingsContext";

/**
 * A shared value that runs linearly from 0 to 1 on the UI thread for each new
 * `runKey`. It rests at 1 while `runKey` is null or motion is reduced.
 */
export const useAnimationProgress = (runKey, durationMs) => {
  const { isMotionReduced } = useSettings();
  const activeKey = isMotionReduced ? null : runKey;
  const progress = useSharedValue(activeKey === null ? 1 : 0);

  useLayoutEffect(() => {
    if (activeKey === null) {
      progress.set(1);
      return;
    }
    progress.set(0);
    progress.set(
      // Reanimated's own reduce-motion flag is read once, at start-up.
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [activeKey, durationMs, progress]);

  return progress;
};
