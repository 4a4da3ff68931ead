import { STATE_KEYS } from "../../src/config/stateKeys";
import { renderApp } from "./renderApp";
import { STORED_RESULTS } from "./storedResults";
import { advanceTime, pressButton } from "./userActions";

export const PATH_MS = 1500;
export const TURN_MS = 2000;
export const DOUBLE_TAP_MS = 400;

/** Maya gets Dishes, Leo gets Cook and Priya gets Shop. */
const { input, draws } = STORED_RESULTS.ladder;

export const openLadder = ({ ladderInput, settings, ...options } = {}) =>
  renderApp({
    tab: "Ladder",
    settings: { reduceMotion: false, ...settings },
    state: { [STATE_KEYS.ladderInput]: { ...input, ...ladderInput } },
    randomValues: [...draws, ...draws].map(({ accepted }) => accepted),
    ...options,
  });

export const runLadder = async (options) => {
  const app = await openLadder(options);
  await pressButton("Run");
  return app;
};

export const showAllResults = async () => {
  await advanceTime(DOUBLE_TAP_MS);
  await pressButton("Show all results");
  await advanceTime(DOUBLE_TAP_MS);
};
