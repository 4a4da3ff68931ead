import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { G, Path } from "react-native-svg";
import { getGridPath } from "../../domain/ladderGeometry";

const PATH_WIDTH = 2.5;
const DIMMED_OPACITY = 0.5;

/** The ladder and its revealed paths, which are dimmed while one is active. */
const LadderLines = ({ layout, rungs, paths, revealedPlayers, isDimmed }) => {
  const { colors } = useTheme();

  return (
    <Svg
      width={layout.width}
      height={layout.height}
      style={StyleSheet.absoluteFill}
    >
      {revealedPlayers.length < paths.length && (
        <Path
          d={getGridPath(layout, rungs)}
          stroke={colors.ladderLine}
          strokeWidth={1.5}
          fill="none"
        />
      )}
      {revealedPlayers.map((playerIndex) => (
        <G
          key={playerIndex}
          fill="none"
          strokeWidth={PATH_WIDTH}
          strokeLinejoin="round"
        >
          {/* An opaque underlay keeps a translucent path from blending with another. */}
          {isDimmed && (
            <Path d={paths[playerIndex].svgPath} stroke={colors.surface} />
          )}
          <Path
            testID={`path-${playerIndex}`}
            d={paths[playerIndex].svgPath}
            stroke={colors.players[playerIndex]}
            strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}
          />
        </G>
      ))}
    </Svg>
  );
};

export default LadderLines;
