const FREE_LIMITS = {
  maxDiceCount: 6,
  maxLadderPlayers: 6,
  allowsCustomDice: false,
  allowsSetups: false,
};

export const PRO_LIMITS = {
  maxDiceCount: 12,
  maxLadderPlayers: 12,
  allowsCustomDice: true,
  allowsSetups: true,
};

export const TIER_LIMITS = {
  free: FREE_LIMITS,
  trial: PRO_LIMITS,
  pro: PRO_LIMITS,
};

export const TRIAL_DAY_COUNT = 7;

export const MIN_LADDER_PLAYERS = 2;
export const LADDER_ROW_COUNT = 10;

export const STANDARD_DIE_SIDES = [4, 6, 8, 10, 12, 20, 100];
export const MIN_DIE_SIDES = 2;
export const MAX_DIE_SIDES = 1000;
export const MAX_DICE_MODIFIER = 99;

export const MAX_NUMBER_MAGNITUDE = 1_000_000_000;
export const MAX_NUMBER_COUNT = 100;

export const MAX_NAME_COUNT = 200;
/** Counted in code points. */
export const MAX_NAME_LENGTH = 60;
export const MIN_TEAM_COUNT = 2;

export const RETAINED_RESULT_COUNT = 500;
