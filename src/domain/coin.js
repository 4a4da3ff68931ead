export const COIN_FACES = ["H", "T"];
export const COIN_FACE_NAMES = { H: "Heads", T: "Tails" };

export const INITIAL_COIN_STATE = {
  tallyH: 0,
  tallyT: 0,
  streakFace: null,
  streakLen: 0,
};

/** Flips once and advances `coinState`, the tally and streak before the flip. */
export const flipCoin = (coinState, drawInteger) => {
  const { tallyH, tallyT, streakFace, streakLen } = {
    ...INITIAL_COIN_STATE,
    ...coinState,
  };
  const face = COIN_FACES[drawInteger(COIN_FACES.length)];
  return {
    face,
    tallyH: face === "H" ? tallyH + 1 : tallyH,
    tallyT: face === "T" ? tallyT + 1 : tallyT,
    streakFace: face,
    streakLen: face === streakFace ? streakLen + 1 : 1,
  };
};

export const getCoinState = ({ tallyH, tallyT, streakFace, streakLen }) => ({
  tallyH,
  tallyT,
  streakFace,
  streakLen,
});

export const summarizeCoin = ({ face }) =>
  `Flipped a coin: ${COIN_FACE_NAMES[face]}.`;

/** "Heads ×3". */
export const formatStreak = ({ streakFace, streakLen }) =>
  `${COIN_FACE_NAMES[streakFace]} ×${streakLen}`;
