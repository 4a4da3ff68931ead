import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_CONTENT_WIDTH, SPACING } from "../config/layout";

/** Compared with the height inside the safe area. */
const SHORT_SCREEN_HEIGHT = 730;
const NARROW_SCREEN_WIDTH = 360;
const LARGE_FONT_SCALE = 1.4;

/** `contentWidth` is the width of a card: the content column without its padding. */
export const useScreenSize = () => {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return {
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.lg,
    isShort: height - insets.top - insets.bottom < SHORT_SCREEN_HEIGHT,
    isNarrow: width < NARROW_SCREEN_WIDTH,
    hasLargeText: fontScale >= LARGE_FONT_SCALE,
  };
};
