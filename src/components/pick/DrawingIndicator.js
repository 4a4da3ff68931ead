import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { SPACING } from "../../config/layout";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";
import { PICK_REVEAL_MS } from "../../hooks/usePickTools";

const DOT_INDEXES = [0, 1, 2];
const DOT_SIZE = 18;

const BouncingDot = ({ dotIndex, progress }) => {
  const { colors } = useTheme();
  const bounceStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          -DOT_SIZE * Math.sin(progress.get() * 3 * Math.PI - dotIndex),
      },
    ],
  }));
  return (
    <Animated.View
      style={[styles.dot, { backgroundColor: colors.onHero }, bounceStyle]}
    />
  );
};

/** Bouncing dots over the top of a result that is not revealed yet. */
const DrawingIndicator = ({ drawId }) => {
  const progress = useAnimationProgress(drawId, PICK_REVEAL_MS);
  return (
    <View style={styles.overlay}>
      {DOT_INDEXES.map((dotIndex) => (
        <BouncingDot key={dotIndex} dotIndex={dotIndex} progress={progress} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: "absolute",
    inset: 0,
    maxHeight: 320,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});

export default DrawingIndicator;
