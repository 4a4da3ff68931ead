import Animated, {
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";

const POP_MS = 220;

/** Scales and fades its children in for each new `runKey`. Null leaves them at rest. */
const PopIn = ({ runKey, style, ...viewProps }) => {
  const progress = useAnimationProgress(runKey, POP_MS);
  const popStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 1], [0, 1, 1]),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.65, 1], [0.88, 1.02, 1]) },
    ],
  }));
  return <Animated.View style={[style, popStyle]} {...viewProps} />;
};

export default PopIn;
