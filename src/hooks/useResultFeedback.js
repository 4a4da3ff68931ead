import { useServices } from "../context/ServicesContext";
import { useSettings } from "../context/SettingsContext";
import { useSpeech } from "../context/SpeechContext";

/** The haptics, speech and announcements that accompany a reveal. */
export const useResultFeedback = () => {
  const { announcer, playHaptic } = useServices();
  const { settings } = useSettings();
  const { speakText } = useSpeech();

  const playEnabledHaptic = (strength) => {
    if (settings.haptics) {
      playHaptic(strength);
    }
  };

  /** For one part of a result that is revealed in steps. */
  const presentStep = (announcement) => {
    playEnabledHaptic("light");
    announcer.announceMessage(announcement);
  };

  /** Uses one channel: auto-speak, or the screen reader if that is off or fails. */
  const presentResult = async (result, announcement = result.summary) => {
    playEnabledHaptic("medium");
    const wasSpoken = settings.autoSpeak && (await speakText(result.summary));
    if (!wasSpoken) {
      announcer.announceMessage(announcement);
    }
  };

  return { presentStep, presentResult };
};
