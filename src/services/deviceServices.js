import Constants from "expo-constants";
import { getRandomValues } from "expo-crypto";
import { shareAsync } from "expo-sharing";
import * as Speech from "expo-speech";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { createAnnouncer } from "./announcer";
import { playHaptic } from "./haptics";
import { createRandomByteReader } from "./randomBytes";
import { createViewSharer } from "./share";
import { createSpeech } from "./speech";

/**
 * The services that the production and dev entry points have in common. Each
 * adds `openDatabase`, `billing` and `adBanner`.
 */
export const createDeviceServices = () => ({
  // expo-crypto's getRandomBytes falls back to Math.random in development builds.
  readRandomBytes: createRandomByteReader(getRandomValues),
  speech: createSpeech(Speech),
  announcer: createAnnouncer(),
  shareView: createViewSharer(shareAsync),
  playHaptic,
  hideSplashScreen,
  appVersion: Constants.expoConfig.version,
  getNow: () => new Date(),
});
