import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { COIN_FACES } from "../../domain/coin";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";
import CoinFace from "./CoinFace";

export const FLIP_MS = 700;

/** Hidden by opacity while it faces away: backfaceVisibility is unreliable on Android. */
const TurningSide = ({ face, size, progress, startDegrees, turnDegrees }) => {
  const turnStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const degrees = startDegrees + turnDegrees * time;
    const lift = Math.sin(time * Math.PI);
    return {
      opacity: Math.cos((degrees * Math.PI) / 180) > 0 ? 1 : 0,
      transform: [
        { perspective: size * 4 },
        { translateY: -0.14 * size * lift },
        { scale: 1 + 0.1 * lift },
        { rotateX: `${degrees}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID={`coin-side-${face}`}
      style={[StyleSheet.absoluteFill, turnStyle]}
    >
      <CoinFace face={face} size={size} />
    </Animated.View>
  );
};

/** Turns from `startFace` to `endFace` once for each `flipId`. */
const FlippingCoin = ({ flipId, startFace, endFace, size }) => {
  const progress = useAnimationProgress(flipId, FLIP_MS);
  const halfTurnCount = startFace === endFace ? 6 : 7;

  return (
    // Its own layer keeps the 3D rotation from intersecting the gradient on iOS.
    <View collapsable={false} style={{ width: size, height: size }}>
      {COIN_FACES.map((face) => (
        <TurningSide
          key={face}
          face={face}
          size={size}
          progress={progress}
          startDegrees={face === startFace ? 0 : 180}
          turnDegrees={halfTurnCount * 180}
        />
      ))}
    </View>
  );
};

export default FlippingCoin;
