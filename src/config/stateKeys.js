/** Keys of the `app_state` table. They are part of the stored format. */
export const STATE_KEYS = {
  settings: "settings",
  entitlement: "entitlement",
  onboarding: "onboarding",
  coin: "coin",
  diceInput: "input/dice",
  pickInput: "input/pick",
  ladderInput: "input/ladder",
};

export const getNamePoolKey = (setupId) => `namePool/${setupId}`;

/** The pool of a list that belongs to no saved setup. */
export const UNSAVED_NAME_POOL_KEY = getNamePoolKey("unsaved");
