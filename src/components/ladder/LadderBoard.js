import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { getPathGeometry } from "../../domain/ladderGeometry";
import { getLadderLayout } from "../../domain/ladderLayout";
import {
  getPlaybackTiming,
  isPathAnimating,
} from "../../domain/ladderPlayback";
import SurfaceCard from "../common/SurfaceCard";
import ActivePath from "./ActivePath";
import LadderLines from "./LadderLines";
import PlayerToken from "./PlayerToken";
import PrizeTile from "./PrizeTile";

const HORIZONTAL_INSET = 8;
const VERTICAL_INSET = 14;

/** Draws a LadderPayload at one moment of `playback`, on a card of `width` by `height`. */
const LadderBoard = ({ payload, playback, width, height, onSelectPlayer }) => {
  const { colors } = useTheme();
  const { players, prizes, rungs, mapping } = payload;
  const { activePlayer, revealedPlayers, pathRunCount, isPaused, phase } =
    playback;

  const layout = useMemo(
    () =>
      getLadderLayout(
        players.length,
        width - 2 * HORIZONTAL_INSET,
        height - 2 * VERTICAL_INSET,
      ),
    [players.length, width, height],
  );
  const paths = useMemo(
    () => players.map((_, index) => getPathGeometry(layout, rungs, index)),
    [players, layout, rungs],
  );

  return (
    <SurfaceCard style={[styles.card, { height }]}>
      <View style={{ width: layout.width, height: layout.height }}>
        <LadderLines
          layout={layout}
          rungs={rungs}
          paths={paths}
          revealedPlayers={revealedPlayers}
          isDimmed={activePlayer !== null}
        />
        {activePlayer !== null && !isPaused && (
          <ActivePath
            key={pathRunCount}
            layout={layout}
            path={paths[activePlayer]}
            color={colors.players[activePlayer]}
            durationMs={getPlaybackTiming(players.length).pathMs}
            isAnimating={isPathAnimating(playback)}
          />
        )}
        {players.map((name, playerIndex) => (
          <PlayerToken
            key={playerIndex}
            name={name}
            prize={
              revealedPlayers.includes(playerIndex)
                ? prizes[mapping[playerIndex]]
                : null
            }
            playerIndex={playerIndex}
            layout={layout}
            isActive={playerIndex === activePlayer}
            onSelect={onSelectPlayer}
          />
        ))}
        {prizes.map((prize, columnIndex) => {
          const playerIndex = mapping.indexOf(columnIndex);
          return (
            <PrizeTile
              key={columnIndex}
              prize={prize}
              columnIndex={columnIndex}
              playerIndex={
                revealedPlayers.includes(playerIndex) ? playerIndex : null
              }
              layout={layout}
              isArriving={phase === "arrived" && playerIndex === activePlayer}
            />
          );
        })}
      </View>
    </SurfaceCard>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: "center", justifyContent: "center", padding: 0 },
});

export default LadderBoard;
