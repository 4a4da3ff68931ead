import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, {
  interpolate,
  useAnimatedProps,
  useAnimatedStyle,
} from "react-native-reanimated";
import Svg, { G, Path } from "react-native-svg";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";

const MARKER_SIZE = 20;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Strokes the first `progress` of a path, as one dash that slides in. */
const PartialStroke = ({ path, progress, ...strokeProps }) => {
  const { svgPath, length } = path;
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  return (
    // The gap is longer than the path, so no round cap of a second dash marks its end.
    <AnimatedPath
      d={svgPath}
      strokeDasharray={[length, 2 * length]}
      animatedProps={animatedProps}
      {...strokeProps}
    />
  );
};

const PathMarker = ({ path, progress, color }) => {
  const { colors } = useTheme();
  const { distances, length } = path;
  const xs = path.points.map((point) => point.x);
  const ys = path.points.map((point) => point.y);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: interpolate(progress.get() * length, distances, xs) },
      { translateY: interpolate(progress.get() * length, distances, ys) },
    ],
  }));
  return (
    <Animated.View
      testID="path-marker"
      style={[
        styles.marker,
        { backgroundColor: color, borderColor: colors.surface },
        positionStyle,
      ]}
    />
  );
};

/** The highlighted path. If `isAnimating` on mount, it is drawn at a constant speed. */
const ActivePath = ({ layout, path, color, durationMs, isAnimating }) => {
  const progress = useAnimationProgress(
    isAnimating ? "mount" : null,
    durationMs,
  );

  return (
    <>
      <Svg
        testID="active-path"
        width={layout.width}
        height={layout.height}
        style={StyleSheet.absoluteFill}
      >
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <PartialStroke
            path={path}
            progress={progress}
            stroke={color}
            strokeWidth={12}
            strokeOpacity={0.2}
          />
          <PartialStroke
            path={path}
            progress={progress}
            stroke={color}
            strokeWidth={5.5}
          />
        </G>
      </Svg>
      {isAnimating && (
        <PathMarker path={path} progress={progress} color={color} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  marker: {
    position: "absolute",
    top: -MARKER_SIZE / 2,
    left: -MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderWidth: 3,
    borderRadius: MARKER_SIZE / 2,
  },
});

export default ActivePath;
