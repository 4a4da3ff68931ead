import { formatAssignment } from "../../domain/ladder";
import LadderHeadline from "./LadderHeadline";

const describeProgress = ({
  mode,
  phase,
  playerCount,
  activePlayer,
  revealedPlayers,
}) => {
  if (mode === "tap") {
    const progress = `${revealedPlayers.length} of ${playerCount} revealed`;
    return phase === "waiting" && activePlayer !== null
      ? `${progress} · Who's next?`
      : progress;
  }
  const startedCount =
    revealedPlayers.length + (revealedPlayers.includes(activePlayer) ? 0 : 1);
  return `Path ${startedCount} of ${playerCount}`;
};

const describeActivePlayer = ({ phase, activePlayer }, assignments) => {
  if (activePlayer === null) {
    return "Tap your name";
  }
  const assignment = assignments[activePlayer];
  return phase === "tracing"
    ? `${assignment.player} is on the way…`
    : formatAssignment(assignment);
};

const PlaybackStatus = ({ playback, assignments }) => (
  <LadderHeadline
    overline={describeProgress(playback)}
    title={describeActivePlayer(playback, assignments)}
    numberOfLines={1}
  />
);

export default PlaybackStatus;
