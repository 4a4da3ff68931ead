import { StyleSheet } from "react-native";
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
} from "react-native-reanimated";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";
import DieBody from "./DieBody";
import DieFace from "./DieFace";

export const TUMBLE_MS = 600;

const INTERIM_FACE_INDEXES = [0, 1, 2];
const FACE_CHANGE_COUNT = 8;
/** The share of the animation by which the last die starts after the first. */
const STAGGER_SHARE = 0.15;

/** One of the fixed faces that flash past. They never depend on the rolled value. */
const InterimFace = ({ faceIndex, progress, ...faceProps }) => {
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity:
      Math.floor(progress.get() * FACE_CHANGE_COUNT) %
        INTERIM_FACE_INDEXES.length ===
      faceIndex
        ? 0.55
        : 0,
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, visibilityStyle]}>
      <DieFace {...faceProps} />
    </Animated.View>
  );
};

/** Spins and bounces once for each `rollId`. */
const TumblingDie = ({ rollId, sides, size, dieIndex, dieCount }) => {
  const progress = useAnimationProgress(rollId, TUMBLE_MS);
  const start = (dieIndex / dieCount) * STAGGER_SHARE;
  const spinDegrees = dieIndex % 2 === 0 ? 540 : -540;

  const tumbleStyle = useAnimatedStyle(() => {
    const time = interpolate(
      progress.get(),
      [start, 1],
      [0, 1],
      Extrapolation.CLAMP,
    );
    const bounce = Math.abs(Math.sin(time * 2 * Math.PI)) * (1 - time);
    return {
      transform: [
        { translateY: -0.28 * size * bounce },
        { rotate: `${spinDegrees * (1 - time) ** 2}deg` },
        { scale: 1 - 0.2 * bounce },
      ],
    };
  });

  return (
    <Animated.View style={tumbleStyle}>
      <DieBody sides={sides} size={size} />
      {INTERIM_FACE_INDEXES.map((faceIndex) => (
        <InterimFace
          key={faceIndex}
          faceIndex={faceIndex}
          progress={progress}
          sides={sides}
          size={size}
          value={
            ((dieIndex + Math.ceil(sides * 0.3) * (faceIndex + 1)) % sides) + 1
          }
        />
      ))}
    </Animated.View>
  );
};

export default TumblingDie;
