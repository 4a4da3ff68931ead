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

/** `setupKey` is a saved setup's id, or "unsaved" for the current list. */
export const getNamePoolKey = (setupKey) => `namePool/${setupKey}`;
