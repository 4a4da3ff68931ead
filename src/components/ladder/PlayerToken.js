import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { describeAssignment } from "../../domain/ladder";
import { isUnnamedPlayer } from "../../domain/ladderInput";
import { PLAYER_LABEL_HEIGHT } from "../../domain/ladderLayout";
import Touchable from "../common/Touchable";
import BoardLabel from "./BoardLabel";
import PlayerBadge from "./PlayerBadge";

const HALO_WIDTH = 4;
const MIN_PLACEHOLDER_SLOT_WIDTH = 48;

/** A player's name and badge at the top of the board. `prize` is null while covered. */
const PlayerToken = ({
  name,
  prize,
  playerIndex,
  layout,
  isActive,
  onSelect,
}) => {
  const { colors } = useTheme();
  const { slotWidth, badgeSize, columns } = layout;
  const { slotLeft, playerTop } = columns[playerIndex];
  const isAbbreviated =
    slotWidth < MIN_PLACEHOLDER_SLOT_WIDTH &&
    isUnnamedPlayer(name, playerIndex);

  return (
    <Touchable
      aria-label={
        prize === null
          ? `Reveal ${name}`
          : describeAssignment({ player: name, prize })
      }
      accessibilityHint={prize === null ? undefined : "Replays this path"}
      hitSlop={HALO_WIDTH}
      onPress={() => onSelect(playerIndex)}
      style={[
        styles.token,
        { left: slotLeft, top: playerTop, width: slotWidth },
      ]}
    >
      <BoardLabel slotWidth={slotWidth} style={styles.name}>
        {isAbbreviated ? `P${playerIndex + 1}` : name}
      </BoardLabel>
      <View>
        {isActive && (
          <View
            style={[
              styles.halo,
              {
                borderRadius: badgeSize,
                backgroundColor: colors.players[playerIndex],
              },
            ]}
          />
        )}
        <PlayerBadge name={name} playerIndex={playerIndex} size={badgeSize} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  token: { position: "absolute", alignItems: "center" },
  name: { height: PLAYER_LABEL_HEIGHT, top: -2 },
  halo: { position: "absolute", inset: -HALO_WIDTH, opacity: 0.3 },
});

export default PlayerToken;
