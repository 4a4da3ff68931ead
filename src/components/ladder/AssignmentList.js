import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from "../../config/layout";
import { describeAssignment } from "../../domain/ladder";
import AppIcon from "../common/AppIcon";
import AppText from "../common/AppText";
import SurfaceCard from "../common/SurfaceCard";
import Touchable from "../common/Touchable";
import PlayerBadge from "./PlayerBadge";

const CARD_PADDING = 6;

/** The list's height when no row wraps. */
export const getAssignmentListHeight = (rowCount) =>
  rowCount * MIN_TOUCH_SIZE + 2 * (CARD_PADDING + 1);

const AssignmentRow = ({
  player,
  prize,
  playerIndex,
  isActive,
  isMuted,
  showsReplayIcon,
  onSelect,
}) => {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={`${describeAssignment({ player, prize })}. Replay path`}
      onPress={() => onSelect(playerIndex)}
      style={[
        styles.row,
        isActive && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <PlayerBadge name={player} playerIndex={playerIndex} />
      <AppText variant="bodyStrong" align="left" style={styles.cell}>
        {player}
      </AppText>
      <AppIcon name="arrow-right" size={16} tone="secondaryText" />
      <AppText
        variant={isMuted ? "body" : "bodyStrong"}
        tone={isMuted ? "secondaryText" : "text"}
        align="right"
        style={styles.cell}
      >
        {prize}
      </AppText>
      {showsReplayIcon && <AppIcon name="replay" tone="secondaryText" />}
    </Touchable>
  );
};

/** Every player with their prize. With an outlier, the prize that the others share is muted. */
const AssignmentList = ({
  assignments,
  activePlayer,
  outlierIndex,
  showsReplayIcon,
  onSelectPlayer,
}) => (
  <SurfaceCard style={styles.card}>
    {assignments.map((assignment, playerIndex) => (
      <AssignmentRow
        key={playerIndex}
        {...assignment}
        playerIndex={playerIndex}
        isActive={playerIndex === activePlayer}
        isMuted={outlierIndex !== -1 && playerIndex !== outlierIndex}
        showsReplayIcon={showsReplayIcon}
        onSelect={onSelectPlayer}
      />
    ))}
  </SurfaceCard>
);

const styles = StyleSheet.create({
  card: { gap: 0, padding: CARD_PADDING },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  cell: { flex: 1 },
});

export default AssignmentList;
