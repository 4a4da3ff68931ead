import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { RADIUS } from "../../config/layout";
import { useAnimationProgress } from "../../hooks/useAnimationProgress";
import BoardLabel from "./BoardLabel";

const FLIP_MS = 180;

const FlipIn = ({ style, ...viewProps }) => {
  const progress = useAnimationProgress("mount", FLIP_MS);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 300 },
      { rotateX: `${(1 - progress.get()) * 90}deg` },
    ],
  }));
  return <Animated.View style={[style, flipStyle]} {...viewProps} />;
};

/** The prize under a column. `playerIndex` is null until a path has reached it. */
const PrizeTile = ({ prize, columnIndex, playerIndex, layout, isArriving }) => {
  const { colors } = useTheme();
  const { slotWidth, prizeHeight, columns } = layout;
  const isCovered = playerIndex === null;
  const Face = isArriving ? FlipIn : View;

  return (
    <View
      aria-hidden
      // Keeps the 3D flip from intersecting the board's own layer on iOS.
      collapsable={false}
      style={[
        styles.slot,
        {
          left: columns[columnIndex].slotLeft,
          top: columns[columnIndex].lineBottom,
          width: slotWidth,
          height: prizeHeight,
        },
      ]}
    >
      <Face
        testID={`prize-${columnIndex}`}
        style={[
          styles.face,
          {
            backgroundColor: isCovered
              ? colors.primaryContainer
              : colors.players[playerIndex],
          },
        ]}
      >
        <BoardLabel
          slotWidth={slotWidth}
          tone={isCovered ? "primary" : "onPlayer"}
          style={isCovered && styles.cover}
        >
          {isCovered ? "?" : prize}
        </BoardLabel>
      </Face>
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { position: "absolute" },
  face: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: "4%",
    borderRadius: RADIUS.small,
  },
  cover: { fontSize: 16 },
});

export default PrizeTile;
