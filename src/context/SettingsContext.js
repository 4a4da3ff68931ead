import { createContext, useContext, useMemo } from "react";
import { DEFAULT_SETTINGS } from "../config/settings";
import { STATE_KEYS } from "../config/stateKeys";
import { useStoredState } from "../hooks/useStoredState";
import { useSystemReduceMotion } from "../hooks/useSystemReduceMotion";

const SettingsContext = createContext(null);

export const SettingsProvider = ({ children }) => {
  const [settings, updateSettings] = useStoredState(
    STATE_KEYS.settings,
    DEFAULT_SETTINGS,
  );
  const isSystemMotionReduced = useSystemReduceMotion();

  const value = useMemo(
    () => ({
      settings,
      updateSettings,
      isSystemMotionReduced,
      isMotionReduced: settings.reduceMotion || isSystemMotionReduced,
    }),
    [settings, updateSettings, isSystemMotionReduced],
  );

  return <SettingsContext value={value}>{children}</SettingsContext>;
};

export const useSettings = () => useContext(SettingsContext);
