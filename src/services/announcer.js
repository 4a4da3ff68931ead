import { AccessibilityInfo, Platform } from "react-native";

/**
 * Sends messages to the screen reader. iOS has no live regions, so it gets an
 * announcement; elsewhere the most recently mounted live region gets the text.
 */
export const createAnnouncer = () => {
  let liveRegions = [];

  const announceMessage = (message) => {
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {
        queue: true,
      });
    } else {
      liveRegions.at(-1)?.(message);
    }
  };

  /** Returns a function that unregisters `setMessage`. */
  const registerLiveRegion = (setMessage) => {
    liveRegions.push(setMessage);
    return () => {
      liveRegions = liveRegions.filter(
        (liveRegion) => liveRegion !== setMessage,
      );
    };
  };

  return { announceMessage, registerLiveRegion };
};
