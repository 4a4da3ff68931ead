import { Platform } from "react-native";

/** Android rejects an utterance over 4,000 characters, and expo-speech hides the error. */
const MAX_UTTERANCE_LENGTH = 3900;
const VOICE_LIST_TIMEOUT_MS = 2000;
const START_TIMEOUT_MS = 4000;

/**
 * Splits at the last boundary between names that fits. A list whose names hold
 * commas is separated by semicolons, and its commas are then not boundaries.
 */
export const splitUtterances = (text) => {
  if (text.length <= MAX_UTTERANCE_LENGTH) {
    return [text];
  }
  const head = text.slice(0, MAX_UTTERANCE_LENGTH);
  const boundaryIndex = Math.max(
    head.lastIndexOf(head.includes("; ") ? "; " : ", "),
    head.lastIndexOf(". "),
  );
  const endIndex = boundaryIndex === -1 ? head.length : boundaryIndex + 1;
  return [
    text.slice(0, endIndex),
    ...splitUtterances(text.slice(endIndex).trimStart()),
  ];
};

const getVoiceOptions = (speechRate) =>
  Platform.OS === "ios"
    ? {
        language: "en-US",
        // On iOS a rate of 2 is about four times normal speed, and 1.3 about twice.
        rate: speechRate > 1 ? 1 + (speechRate - 1) * 0.3 : speechRate,
        // The app's audio session is muted by the silent switch.
        useApplicationAudioSession: false,
      }
    : { language: "en", rate: speechRate };

/** `engine` has the interface of expo-speech. */
export const createSpeech = (engine) => {
  let activeRequest = null;

  // Android's stop() misses utterances queued before the engine has initialized,
  // and the voice list settles once it has. The list itself proves nothing: it
  // can be empty, reject or hang on a device that speaks.
  const waitForEngine = (request) =>
    new Promise((resolve) => {
      const timeoutId = setTimeout(resolve, VOICE_LIST_TIMEOUT_MS);
      const handleSettled = () => {
        clearTimeout(timeoutId);
        resolve();
      };
      request.cancelWait = handleSettled;
      engine.getAvailableVoicesAsync().then(handleSettled, handleSettled);
    });

  const speakUtterance = (utterance, speechRate, request) => {
    let timeoutId;
    return new Promise((resolve, reject) => {
      request.cancelWait = resolve;
      // iOS never emits onError, so a missing onStart is the failure signal.
      timeoutId = setTimeout(() => {
        engine.stop();
        reject(new Error(`Speech did not start within ${START_TIMEOUT_MS} ms`));
      }, START_TIMEOUT_MS);
      engine.speak(utterance, {
        ...getVoiceOptions(speechRate),
        onStart: () => clearTimeout(timeoutId),
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }).finally(() => clearTimeout(timeoutId));
  };

  const stopSpeech = () => {
    activeRequest?.cancelWait?.();
    activeRequest = null;
    engine.stop();
  };

  /**
   * Replaces any current speech. Resolves when `text` has ended or was stopped,
   * and rejects if the device cannot speak.
   */
  const speakText = async (text, speechRate) => {
    stopSpeech();
    const request = { cancelWait: null };
    activeRequest = request;
    await waitForEngine(request);
    for (const utterance of splitUtterances(text)) {
      if (activeRequest !== request) {
        return;
      }
      await speakUtterance(utterance, speechRate, request);
    }
  };

  return { speakText, stopSpeech };
};
