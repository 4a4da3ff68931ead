import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import Svg, { G, Path } from "react-native-svg";
import { getGridPath } from "../../domain/ladderGeometry";

const PATH_WIDTH = 2.5;
const DIMMED_OPACITY = 0.6;

/** When dimmed, an opaque underlay keeps the path from blending with another. */
const RevealedPath = ({ svgPath, playerIndex, isDimmed }) => {
  const { colors } = useTheme();
  return (
    <>
      {isDimmed && <Path d={svgPath} stroke={colors.surface} />}
      <Path
        testID={`path-${playerIndex}`}
        d={svgPath}
        stroke={colors.players[playerIndex]}
        strokeOpacity={isDimmed ? DIMMED_OPACITY : 1}
      />
    </>
  );
};

/** The ladder and its revealed paths, which are dimmed while one is active. */
const LadderLines = ({ layout, rungs, paths, revealedPlayers, isDimmed }) => {
  const { colors } = useTheme();
  return (
    <Svg
      width={layout.width}
      height={layout.height}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeWidth={PATH_WIDTH} strokeLinejoin="round">
        {revealedPlayers.length < paths.length && (
          <Path
            d={getGridPath(layout, rungs)}
            stroke={colors.ladderLine}
            strokeWidth={1.5}
          />
        )}
        {revealedPlayers.map((playerIndex) => (
          <RevealedPath
            key={playerIndex}
            svgPath={paths[playerIndex].svgPath}
            playerIndex={playerIndex}
            isDimmed={isDimmed}
          />
        ))}
      </G>
    </Svg>
  );
};

export default LadderLines;
