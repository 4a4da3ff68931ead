import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  useState,
} from "react";
import { useToast } from "../hooks/useToast";
import { useServices } from "./ServicesContext";
import { useSettings } from "./SettingsContext";

const SpeechContext = createContext(null);

export const SpeechProvider = ({ children }) => {
  const { speech } = useServices();
  const { settings } = useSettings();
  const { showError } = useToast();
  const [activeRequest, setActiveRequest] = useState(null);

  /** Resolves to false if the device cannot speak. */
  const speakText = useCallback(
    async (text) => {
      const request = { text };
      setActiveRequest(request);
      try {
        await speech.speakText(text, settings.speechRate);
        return true;
      } catch {
        showError("Speech unavailable on this device");
        return false;
      } finally {
        setActiveRequest((current) => (current === request ? null : current));
      }
    },
    [speech, settings.speechRate, showError],
  );

  const value = useMemo(
    () => ({
      spokenText: activeRequest?.text,
      speakText,
      stopSpeech: speech.stopSpeech,
    }),
    [activeRequest, speakText, speech],
  );

  return <SpeechContext value={value}>{children}</SpeechContext>;
};

export const useSpeech = () => useContext(SpeechContext);
