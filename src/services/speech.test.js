import { Platform } from "react-native";
import { FakeSpeechEngine } from "../../dev/testing/FakeSpeechEngine";
import { createSpeech, splitUtterances } from "./speech";

const LONG_TEXT = new Array(300).fill("Ada Okafor the Second").join(", ");

let engine;
let speech;

const startSpeaking = async (text, speechRate = 1) => {
  speech.speakText(text, speechRate);
  await jest.advanceTimersByTimeAsync(0);
};

const failToSpeak = async () => {
  engine.hasVoice = false;
  const outcomes = Promise.allSettled([speech.speakText("Heads", 1)]);
  await jest.advanceTimersByTimeAsync(4000);
  return (await outcomes)[0];
};

beforeEach(() => {
  jest.useFakeTimers();
  engine = new FakeSpeechEngine();
  speech = createSpeech(engine);
});

describe("splitUtterances", () => {
  it("keeps each utterance within Android's 4,000 characters", () => {
    expect(
      splitUtterances(LONG_TEXT).map((utterance) => utterance.length <= 4000),
    ).toEqual([true, true]);
  });

  it.each([
    [LONG_TEXT, /^Ada Okafor/],
    [new Array(300).fill("Okafor, Ada the Second").join("; "), /^Okafor, Ada/],
  ])("splits list %# between names", (text, expectedStart) => {
    expect(splitUtterances(text)[1]).toMatch(expectedStart);
  });
});

describe("speakText", () => {
  it("speaks long text to the end", async () => {
    await startSpeaking(LONG_TEXT);

    engine.finishUtterance();
    await jest.advanceTimersByTimeAsync(0);

    expect(engine.spokenTexts.join(" ")).toBe(LONG_TEXT);
  });

  it("passes the platform's options for double speed", async () => {
    await startSpeaking("Heads", 2);

    expect(engine.utterances[0].options).toMatchObject(
      Platform.select({
        ios: {
          language: "en-US",
          rate: 1.3,
          useApplicationAudioSession: false,
        },
        android: { language: "en", rate: 2 },
      }),
    );
  });

  it.each([
    ["is empty", async () => []],
    ["rejects", () => Promise.reject(new Error("Engine not bound"))],
    ["never settles", () => new Promise(() => {})],
  ])("speaks when the voice list %s", async (_, getVoices) => {
    engine.getAvailableVoicesAsync = getVoices;

    await startSpeaking("Heads");
    await jest.advanceTimersByTimeAsync(2000);

    expect(engine.spokenTexts).toEqual(["Heads"]);
  });

  it("drops a request that is superseded while the engine initializes", async () => {
    speech.speakText("Heads", 1);

    await startSpeaking("Tails");

    expect(engine.spokenTexts).toEqual(["Tails"]);
  });

  it("rejects when speech never starts", async () => {
    expect((await failToSpeak()).status).toBe("rejected");
  });

  it("speaks once a voice has been installed after a failure", async () => {
    await failToSpeak();
    engine.hasVoice = true;

    await startSpeaking("Tails");

    expect(engine.isSpeaking).toBe(true);
  });
});

describe("stopSpeech", () => {
  it("drops the remaining utterances", async () => {
    await startSpeaking(LONG_TEXT);

    speech.stopSpeech();
    await jest.advanceTimersByTimeAsync(0);

    expect(engine.utterances).toHaveLength(1);
  });

  it("settles a request that is still waiting for the engine", async () => {
    engine.getAvailableVoicesAsync = () => new Promise(() => {});
    const handleSettled = jest.fn();
    speech.speakText("Heads", 1).then(handleSettled);

    speech.stopSpeech();
    await jest.advanceTimersByTimeAsync(0);

    expect(handleSettled).toHaveBeenCalled();
  });
});
