import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";

const FEEDBACK_STYLES = {
  light: ImpactFeedbackStyle.Light,
  medium: ImpactFeedbackStyle.Medium,
};

/** `strength` is "light" or "medium". A device without a vibrator does nothing. */
export const playHaptic = (strength) =>
  impactAsync(FEEDBACK_STYLES[strength]).catch(() => {});
