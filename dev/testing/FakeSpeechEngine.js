/** A stand-in for expo-speech. An utterance lasts until `finishUtterance` or `stop`. */
export class FakeSpeechEngine {
  /** `{ text, options }` for every call of `speak`. */
  utterances = [];

  /** When false, `speak` emits no event at all, as on iOS. */
  hasVoice = true;

  #activeOptions = null;

  get isSpeaking() {
    return this.#activeOptions !== null;
  }

  get spokenTexts() {
    return this.utterances.map(({ text }) => text);
  }

  async getAvailableVoicesAsync() {
    return this.hasVoice ? [{ language: "en-US" }] : [];
  }

  speak(text, options) {
    this.utterances.push({ text, options });
    if (this.hasVoice) {
      this.#activeOptions = options;
      options.onStart();
    }
  }

  async stop() {
    this.#activeOptions?.onStopped();
    this.#activeOptions = null;
  }

  finishUtterance() {
    this.#activeOptions.onDone();
    this.#activeOptions = null;
  }
}
