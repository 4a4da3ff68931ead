import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

/** The system's reduce-motion setting. Reanimated's hook reads it only at start-up. */
export const useSystemReduceMotion = () => {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      "reduceMotionChanged",
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);

  return isEnabled;
};
