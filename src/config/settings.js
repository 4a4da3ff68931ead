export const DEFAULT_SETTINGS = {
  autoSpeak: false,
  speechRate: 1,
  haptics: true,
  reduceMotion: false,
  retention: "all",
};
