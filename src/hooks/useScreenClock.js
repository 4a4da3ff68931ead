import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { useAppStateChange } from "./useAppStateChange";

/** The current time, re-read when the screen gains focus and on resume. */
export const useScreenClock = () => {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  const refreshNow = useCallback(() => setNow(getNow()), [getNow]);

  useFocusEffect(refreshNow);
  useAppStateChange(refreshNow);

  return now;
};
