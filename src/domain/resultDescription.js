/** The number of names that a result displays in a list. */
export const countListedNames = ({ payload }) =>
  (payload.picked ?? payload.teams?.flat() ?? []).length;
