/**
 * The state machine that presents a saved ladder. It holds player indexes only,
 * so no event can alter the result.
 *
 * Phases:
 * - "waiting": "tap" mode, until a player is selected.
 * - "tracing": the active player's path is being drawn.
 * - "arrived": the active player's prize is visible before play continues.
 * - "finished": every prize is revealed.
 * - "replaying": finished, with the active player's path being drawn again.
 */

const MAX_TURN_MS = 2000;
const MAX_TOTAL_MS = 11_400;
const PATH_SHARE_OF_TURN = 0.75;

/** Milliseconds for one path and for the pause after it. */
export const getPlaybackTiming = (playerCount) => {
  const turnMs = Math.min(MAX_TURN_MS, MAX_TOTAL_MS / playerCount);
  const pathMs = Math.round(turnMs * PATH_SHARE_OF_TURN);
  return { pathMs, arrivalMs: Math.round(turnMs) - pathMs };
};

export const isPlaybackFinished = ({ phase }) =>
  phase === "finished" || phase === "replaying";

export const isPathAnimating = ({ phase }) =>
  phase === "tracing" || phase === "replaying";

const listCoveredPlayers = ({ playerCount, revealedPlayers }) =>
  Array.from({ length: playerCount }, (_, index) => index).filter(
    (index) => !revealedPlayers.includes(index),
  );

const startPath = (state, activePlayer) => ({
  ...state,
  phase: isPlaybackFinished(state) ? "replaying" : "tracing",
  activePlayer,
  pathRunCount: state.pathRunCount + 1,
});

const revealActivePlayer = (state) =>
  state.revealedPlayers.includes(state.activePlayer)
    ? state
    : {
        ...state,
        revealedPlayers: [...state.revealedPlayers, state.activePlayer],
      };

const revealAllPlayers = (state) => ({
  ...state,
  phase: "finished",
  activePlayer: null,
  revealedPlayers: [...state.revealedPlayers, ...listCoveredPlayers(state)],
});

const continuePlay = (state) => {
  const [nextPlayer] = listCoveredPlayers(state);
  if (nextPlayer === undefined || state.mode === "instant") {
    return revealAllPlayers(state);
  }
  return state.mode === "auto"
    ? startPath(state, nextPlayer)
    : { ...state, phase: "waiting" };
};

/** A tap on another player during a path completes that path first. */
const selectPlayer = (state, playerIndex) => {
  if (state.phase !== "tracing") {
    return startPath(state, playerIndex);
  }
  return playerIndex === state.activePlayer
    ? state
    : startPath(revealActivePlayer(state), playerIndex);
};

const completePhase = (state) => {
  switch (state.phase) {
    case "tracing":
      return { ...revealActivePlayer(state), phase: "arrived" };
    case "arrived":
      return continuePlay(state);
    case "replaying":
      return { ...state, phase: "finished" };
    default:
      return state;
  }
};

/** `mode` is "auto" (each path in turn), "tap" (on request) or "instant". */
export const createPlayback = ({ resultId, playerCount, mode }) =>
  continuePlay({
    resultId,
    mode,
    playerCount,
    phase: "waiting",
    activePlayer: null,
    revealedPlayers: [],
    pathRunCount: 0,
    isPaused: false,
  });

export const reducePlayback = (state, event) => {
  switch (event.type) {
    case "restarted":
      return createPlayback(event.options);
    case "playerSelected":
      return selectPlayer(state, event.playerIndex);
    case "phaseElapsed":
      return state.isPaused ? state : completePhase(state);
    case "allRequested":
      return revealAllPlayers(state);
    case "visibilityChanged":
      return { ...state, isPaused: !event.isVisible };
    default:
      throw new RangeError(`Unknown playback event type "${event.type}"`);
  }
};
