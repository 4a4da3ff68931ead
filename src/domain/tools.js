import { flipCoin, getCoinState, summarizeCoin } from "./coin";
import { rollDice } from "./dice";
import { summarizeDice } from "./diceText";
import { generateLadder, summarizeLadder } from "./ladder";
import { drawNames, getNamePoolState, summarizeNames } from "./names";
import { pickNumbers, summarizeNumbers } from "./numbers";
import { shuffleOrder, summarizeOrder } from "./order";
import { createDrawRecorder } from "./random";
import { makeTeams, summarizeTeams } from "./teams";

/**
 * - `createPayload(input, drawInteger)`: the order of its draws is part of the
 *   stored format, because saved results are replayed through it.
 * - `summarizePayload(payload)`: the text that is spoken and announced.
 * - `getNextState(payload, input)`: the state that a stateful tool merges into
 *   its next input.
 */
export const TOOLS = {
  dice: { createPayload: rollDice, summarizePayload: summarizeDice },
  coin: {
    createPayload: flipCoin,
    summarizePayload: summarizeCoin,
    getNextState: getCoinState,
  },
  number: { createPayload: pickNumbers, summarizePayload: summarizeNumbers },
  names: {
    createPayload: drawNames,
    summarizePayload: summarizeNames,
    getNextState: getNamePoolState,
  },
  teams: { createPayload: makeTeams, summarizePayload: summarizeTeams },
  order: { createPayload: shuffleOrder, summarizePayload: summarizeOrder },
  ladder: { createPayload: generateLadder, summarizePayload: summarizeLadder },
};

/** Runs `tool` and returns an unsaved Result with its draws. */
export const createResult = (tool, input, readRandomBytes, now) => {
  const { createPayload, summarizePayload } = TOOLS[tool];
  const { drawInteger, draws } = createDrawRecorder(readRandomBytes);
  const payload = createPayload(input, drawInteger);
  return {
    tool,
    createdAt: now.toISOString(),
    summary: summarizePayload(payload),
    input,
    payload,
    draws,
  };
};
