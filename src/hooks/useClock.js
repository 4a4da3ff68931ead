import { useCallback, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useAppStateChange } from "./useAppStateChange";

/** Returns `[now, refreshNow]`. The time is also re-read on resume. */
export const useClock = () => {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  const refreshNow = useCallback(() => setNow(getNow()), [getNow]);

  useAppStateChange(refreshNow);

  return [now, refreshNow];
};
