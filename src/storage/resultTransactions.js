import { DEFAULT_SETTINGS } from "../config/settings";
import { STATE_KEYS } from "../config/stateKeys";
import { createResult, TOOLS } from "../domain/tools";

/**
 * Runs `tool` and saves the result, its draws and the tool's state in one
 * transaction. The state stored under `stateKey` is merged into `input` inside
 * the queue, so overlapping calls each continue from the previous result.
 */
export const recordResult = (
  { database, results, state },
  { tool, input, stateKey, readRandomBytes, now },
) =>
  database.runTransaction(async (transaction) => {
    const fullInput = stateKey
      ? { ...input, ...state.getValue(stateKey) }
      : input;
    const result = await results.insertResult(
      transaction,
      createResult(tool, fullInput, readRandomBytes, now),
    );
    if (stateKey) {
      const nextState = TOOLS[tool].getNextState(result.payload, fullInput);
      await state.writeValue(transaction, stateKey, nextState);
    }
    const { retention } = {
      ...DEFAULT_SETTINGS,
      ...state.getValue(STATE_KEYS.settings),
    };
    await results.pruneResults(transaction, retention);
    return result;
  });

/** Saves the retention setting and deletes the results beyond it, in one transaction. */
export const setRetention = ({ database, results, state }, retention) =>
  database.runDeletion(async (transaction) => {
    await state.mergeValue(transaction, STATE_KEYS.settings, { retention });
    await results.pruneResults(transaction, retention);
  });
