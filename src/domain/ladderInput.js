import { MAX_NAME_LENGTH, MIN_LADDER_PLAYERS } from "../config/limits";
import { isNameTooLong, normalizeName } from "./nameList";
import { formatCount, formatOrdinal } from "./text";

/** The editor's two columns, keyed by their field in the input. */
export const LADDER_COLUMNS = {
  players: { title: "Players", entryTitle: "Player", noun: "player" },
  prizes: { title: "Prizes", entryTitle: "Prize", noun: "prize" },
};

export const PRIZE_PRESETS = {
  oneWinner: {
    label: "One winner",
    getPrize: (index) => (index === 0 ? "Winner" : "No win"),
  },
  whoPays: {
    label: "Who pays",
    getPrize: (index) => (index === 0 ? "Pays" : "Safe"),
  },
  ranking: { label: "Ranking", getPrize: (index) => formatOrdinal(index + 1) },
};

export const DEFAULT_LADDER_INPUT = {
  players: ["", "", "", ""],
  prizes: ["", "", "", ""],
  presetId: null,
  playMode: "auto",
};

export const getPlaceholder = (column, index) =>
  `${LADDER_COLUMNS[column].entryTitle} ${index + 1}`;

export const isUnnamedPlayer = (name, playerIndex) =>
  name === getPlaceholder("players", playerIndex);

const resolveColumn = (input, column) =>
  input[column].map(
    (text, index) => normalizeName(text) || getPlaceholder(column, index),
  );

/** The argument of `generateLadder`: normalized text, with placeholders for blanks. */
export const resolveLadderInput = (input) => ({
  players: resolveColumn(input, "players"),
  prizes: resolveColumn(input, "prizes"),
});

export const applyPreset = (input, presetId) => ({
  ...input,
  presetId,
  prizes: input.players.map((_, index) =>
    PRIZE_PRESETS[presetId].getPrize(index),
  ),
});

export const hasTypedPrizes = ({ presetId, prizes }) =>
  presetId === null && prizes.some((prize) => normalizeName(prize) !== "");

const padWithBlanks = (entries, length) => [
  ...entries,
  ...Array.from({ length: length - entries.length }, () => ""),
];

/** Replaces a column. A preset follows the players and ends when the prizes change. */
export const setEntries = (input, column, entries) => {
  const updatedInput = {
    ...input,
    [column]: padWithBlanks(entries, MIN_LADDER_PLAYERS),
  };
  if (column === "players" && input.presetId !== null) {
    return applyPreset(updatedInput, input.presetId);
  }
  return { ...updatedInput, presetId: null };
};

/** Makes the counts equal without dropping typed text: only blank prizes are removed. */
export const equalizeCounts = (input) => {
  const prizes = [...input.prizes];
  for (let index = prizes.length - 1; index >= 0; index -= 1) {
    if (
      prizes.length > input.players.length &&
      normalizeName(prizes[index]) === ""
    ) {
      prizes.splice(index, 1);
    }
  }
  return {
    ...input,
    players: padWithBlanks(input.players, prizes.length),
    prizes: padWithBlanks(prizes, input.players.length),
  };
};

/**
 * Why `input` cannot run, as `{ type, message }`, or null. `type` is "overLimit",
 * "tooLong" or "countMismatch".
 */
export const findLadderInputError = (input, maxPlayerCount) => {
  for (const [column, { noun }] of Object.entries(LADDER_COLUMNS)) {
    const excessCount = input[column].length - maxPlayerCount;
    if (excessCount > 0) {
      return {
        type: "overLimit",
        message: `A free ladder has up to ${maxPlayerCount} players. Remove ${formatCount(excessCount, noun)} to run it.`,
      };
    }
    const longIndex = resolveColumn(input, column).findIndex(isNameTooLong);
    if (longIndex !== -1) {
      return {
        type: "tooLong",
        message: `${getPlaceholder(column, longIndex)} is over ${MAX_NAME_LENGTH} characters. Shorten it.`,
      };
    }
  }
  if (input.players.length !== input.prizes.length) {
    return {
      type: "countMismatch",
      message: `${input.players.length} players but ${input.prizes.length} prizes. Each player needs one prize.`,
    };
  }
  return null;
};
