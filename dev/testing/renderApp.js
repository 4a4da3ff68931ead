import { act, render, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";
import { subDays } from "date-fns/subDays";
import { AccessibilityInfo, AppState, Dimensions } from "react-native";
import App from "../../App";
import { STATE_KEYS } from "../../src/config/stateKeys";
import { createValueSource } from "../../src/domain/replay";
import { createAnnouncer } from "../../src/services/announcer";
import { createSpeech } from "../../src/services/speech";
import { createEventEmitter } from "../../src/storage/eventEmitter";
import { FakeAd } from "../FakeAd";
import { FakeBilling } from "../FakeBilling";
import { FakeSpeechEngine } from "./FakeSpeechEngine";
import { createSeededByteSource } from "./seededBytes";
import { createTestStorage, TEST_NOW } from "./testStorage";
import { flushPromises, openTab } from "./userActions";

/** Replaces `module.addEventListener` and returns a function that emits `eventName`. */
const mockSystemEvent = (module, eventName) => {
  const emitter = createEventEmitter();
  module.addEventListener.mockImplementation((name, listener) => ({
    remove: emitter.subscribe((value) => name === eventName && listener(value)),
  }));
  return (value) => act(async () => emitter.emit(value));
};

const createTestServices = ({
  connection,
  speechEngine,
  tier,
  randomValues,
}) => {
  const announcer = createAnnouncer();
  jest.spyOn(announcer, "announceMessage");
  return {
    openDatabase: async () => connection,
    readRandomBytes: randomValues
      ? createValueSource(randomValues)
      : createSeededByteSource(),
    speech: createSpeech(speechEngine),
    announcer,
    shareView: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    billing: new FakeBilling({ isOwned: tier === "pro" }),
    adBanner: new FakeAd(),
    appVersion: "1.2.3",
    getNow: () => new Date(),
  };
};

/**
 * Renders the whole App on in-memory SQLite under fake timers. By default it is past
 * the first run of a trial, with reduce motion on so that results appear at once.
 *
 * - `tier`: "trial", "free" or "pro".
 * - `tab`: the tab to open.
 * - `settings`, `state`: stored settings, and other `app_state` records by key.
 * - `randomValues`: the uint32 values that the byte source yields before it throws.
 * - `seedData({ storage, saveResult, ... })`: fills the database before the app starts.
 * - `services`: replacements for the default services.
 */
export const renderApp = async ({
  tier = "trial",
  tab,
  settings,
  state,
  randomValues,
  seedData,
  services: customServices,
  wrapper,
} = {}) => {
  jest.useFakeTimers({ now: TEST_NOW, doNotFake: ["nextTick"] });
  Dimensions.set({
    window: { width: 390, height: 844, scale: 3, fontScale: 1 },
  });
  const setAppState = mockSystemEvent(AppState, "change");
  const setSystemReduceMotion = mockSystemEvent(
    AccessibilityInfo,
    "reduceMotionChanged",
  );

  const testStorage = await createTestStorage({
    installedAt: subDays(TEST_NOW, tier === "trial" ? 0 : 8),
  });
  const { connection, storage } = testStorage;
  const storedState = {
    [STATE_KEYS.onboarding]: { hasSeenWelcome: true },
    [STATE_KEYS.settings]: { reduceMotion: true, ...settings },
    ...state,
  };
  for (const [key, value] of Object.entries(storedState)) {
    await storage.state.saveValue(key, value);
  }
  await seedData?.(testStorage);

  const speechEngine = new FakeSpeechEngine();
  const services = {
    ...createTestServices({ connection, speechEngine, tier, randomValues }),
    ...customServices,
  };

  const startApp = async () => {
    render(<App services={services} />, { wrapper });
    await flushPromises();
    if (tab) {
      await openTab(tab);
    }
  };
  await startApp();

  return {
    connection,
    services,
    speechEngine,
    setAppState,
    setSystemReduceMotion,
    restartApp: async () => {
      screen.unmount();
      await startApp();
    },
    /** Moves the clock, in the background, by `dayCount` days. */
    resumeAfterDays: async (dayCount) => {
      await setAppState("background");
      jest.setSystemTime(addDays(new Date(), dayCount));
      await setAppState("active");
    },
    getAnnouncements: () =>
      services.announcer.announceMessage.mock.calls.map(([message]) => message),
    getSavedPayloads: () =>
      connection
        .selectRows("SELECT payload FROM results ORDER BY id")
        .map((row) => JSON.parse(row.payload)),
    getSavedState: (key) =>
      JSON.parse(
        connection.selectRows("SELECT value FROM app_state WHERE key = ?", [
          key,
        ])[0].value,
      ),
  };
};
