import { useDeferredValue } from "react";
import { SPACING } from "../../config/layout";
import {
  findOutlierIndex,
  formatAssignment,
  listAssignments,
} from "../../domain/ladder";
import {
  createPlayback,
  isPlaybackFinished,
} from "../../domain/ladderPlayback";
import AssignmentList, { getAssignmentListHeight } from "./AssignmentList";
import LadderBoard from "./LadderBoard";
import LadderHeadline, { LADDER_HEADLINE_HEIGHT } from "./LadderHeadline";
import PlaybackStatus from "./PlaybackStatus";

const HEADLINE_SPACE = LADDER_HEADLINE_HEIGHT + SPACING.md;
const SHARE_BOARD_HEIGHT = 420;

/** A finished board gives up height to the list, down to a size at which its paths stay clear. */
const getBoardHeight = ({
  viewportHeight,
  playerCount,
  isFinished,
  hasHeadline,
}) => {
  const [minHeight, preferredHeight] =
    playerCount > 6 ? [300, 420] : [230, 280];
  const playingHeight = Math.max(minHeight, viewportHeight - HEADLINE_SPACE);
  if (!isFinished) {
    return playingHeight;
  }
  const heightBelow =
    getAssignmentListHeight(playerCount) +
    SPACING.md +
    (hasHeadline ? HEADLINE_SPACE : 0);
  return Math.max(
    Math.min(preferredHeight, playingHeight),
    viewportHeight - heightBelow,
  );
};

/**
 * The board, with the status while it plays and the full mapping once finished.
 * Without `playback` it is finished.
 */
const LadderResultView = ({
  result,
  playback: livePlayback,
  width,
  viewportHeight,
  isShareCard = false,
  onSelectPlayer,
}) => {
  const assignments = listAssignments(result.payload);
  const playerCount = assignments.length;
  const playback =
    livePlayback ?? createPlayback({ playerCount, mode: "instant" });
  // On screen the board paints first, and the list mounts in the next frame.
  const isListMounted = useDeferredValue(true, isShareCard);
  const isFinished = isPlaybackFinished(playback);
  const outlierIndex = findOutlierIndex(assignments);
  const hasHeadline = outlierIndex !== -1;

  return (
    <>
      <LadderBoard
        payload={result.payload}
        playback={playback}
        width={width}
        height={
          isShareCard
            ? SHARE_BOARD_HEIGHT
            : getBoardHeight({
                viewportHeight,
                playerCount,
                isFinished,
                hasHeadline,
              })
        }
        onSelectPlayer={onSelectPlayer}
      />
      {isFinished ? (
        <>
          {hasHeadline && (
            <LadderHeadline
              overline={`A 1 in ${playerCount} chance`}
              title={formatAssignment(assignments[outlierIndex])}
            />
          )}
          {isListMounted && (
            <AssignmentList
              assignments={assignments}
              activePlayer={playback.activePlayer}
              outlierIndex={outlierIndex}
              showsReplayIcon={!isShareCard}
              onSelectPlayer={onSelectPlayer}
            />
          )}
        </>
      ) : (
        <PlaybackStatus playback={playback} assignments={assignments} />
      )}
    </>
  );
};

export default LadderResultView;
