import { useEffect, useRef, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useToast } from "./useToast";

/**
 * `useState` for a tool's input, restored from `key` after a restart. Unlike
 * `useStoredState`, a failed write keeps the value on screen: it is typed text.
 */
export const useRememberedInput = (key, defaults) => {
  const { state } = useServices().storage;
  const { attemptWrite } = useToast();
  const [input, setInput] = useState(() => ({
    ...defaults,
    ...state.getValue(key),
  }));
  const writtenInputRef = useRef(input);

  useEffect(() => {
    if (input !== writtenInputRef.current) {
      writtenInputRef.current = input;
      attemptWrite(() => state.saveValue(key, input));
    }
  }, [attemptWrite, state, key, input]);

  return [input, setInput];
};
