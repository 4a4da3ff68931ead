import { useMemo } from "react";
import {
  getNamePoolKey,
  STATE_KEYS,
  UNSAVED_NAME_POOL_KEY,
} from "../config/stateKeys";
import { getNamePool } from "../domain/names";
import {
  DEFAULT_PICK_INPUT,
  inspectPickList,
  resolvePickInput,
} from "../domain/pickInput";
import { getPickInputChanges } from "../domain/pickSetup";
import { useLoadedSetup } from "./useLoadedSetup";
import { useRememberedInput } from "./useRememberedInput";
import { useSetups } from "./useSetups";
import { useToolResult } from "./useToolResult";

export const PICK_REVEAL_MS = 450;

/**
 * The Pick tab's state: the remembered input with its validation, the setup that
 * the list came from, and `run`, the current mode's `useToolResult`. Each mode
 * keeps its result while another is visible.
 */
export const usePickTools = () => {
  const [input, setInput] = useRememberedInput(
    STATE_KEYS.pickInput,
    DEFAULT_PICK_INPUT,
  );
  const list = useMemo(
    () => inspectPickList(input.namesText),
    [input.namesText],
  );
  const listSetup = useSetups("Pick").setups.find(
    ({ id, mode }) => id === input.setupId && mode !== "number",
  );
  const poolKey = listSetup
    ? getNamePoolKey(listSetup.id)
    : UNSAVED_NAME_POOL_KEY;

  const animationMs = PICK_REVEAL_MS;
  const runsByMode = {
    number: useToolResult("number", { animationMs }),
    names: useToolResult("names", {
      animationMs,
      stateKey: input.noRepeatNames ? poolKey : undefined,
    }),
    teams: useToolResult("teams", { animationMs }),
    order: useToolResult("order", { animationMs }),
  };

  const updateInput = (changes) => {
    setInput((current) => ({ ...current, ...changes }));
    runsByMode.names.clearInputError();
  };

  /** For a switch to another setup, beside which the previous results would mislead. */
  const replaceInput = (changes) => {
    updateInput(changes);
    Object.values(runsByMode).forEach((run) => run.clearResult());
  };

  useLoadedSetup({
    onLoad: (setup) => replaceInput(getPickInputChanges(setup)),
    onUndo: () => replaceInput(input),
  });

  const drawnNames = runsByMode.names.toolState?.drawn;
  const pool = useMemo(
    () => getNamePool(list.names, drawnNames ?? []),
    [list, drawnNames],
  );

  return {
    input,
    ...resolvePickInput(input, list),
    list,
    listSetup,
    pool,
    poolKey,
    run: runsByMode[input.mode],
    updateInput,
    resetPool: () =>
      runsByMode.names.resetToolState("Everyone is back in the pool"),
  };
};
