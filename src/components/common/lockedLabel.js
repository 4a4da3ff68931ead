/** The accessibility label of a control that shows a lock and opens the Pro screen. */
export const getLockedLabel = (label) => `${label}, requires Pro`;
