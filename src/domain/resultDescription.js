import { COIN_FACE_NAMES, formatStreak } from "./coin";
import { formatDiceNotation, formatDiceTotal } from "./diceText";
import { findOutlierIndex, formatAssignment, listAssignments } from "./ladder";
import { formatRange } from "./numbers";
import { formatCount, formatInteger, formatList } from "./text";

/** More items than fit a History row on any screen. */
const TITLE_ITEM_COUNT = 30;

const describeLadder = (payload) => {
  const assignments = listAssignments(payload);
  const outlier = assignments[findOutlierIndex(assignments)];
  return {
    title: (outlier ? [outlier] : assignments).map(formatAssignment).join(", "),
    subtitle: `Ladder · ${assignments.length} players`,
  };
};

const DESCRIBERS = {
  dice: (payload) => ({
    title: `Total ${formatDiceTotal(payload.total)}`,
    subtitle: `${formatDiceNotation(payload)} · ${payload.values.join(", ")}`,
  }),
  coin: (payload) => ({
    title: COIN_FACE_NAMES[payload.face],
    subtitle: `Coin · ${formatStreak(payload)}`,
  }),
  number: (payload) => ({
    title: formatList(
      payload.values.slice(0, TITLE_ITEM_COUNT).map(formatInteger),
    ),
    subtitle: `Number · ${formatRange(payload)}`,
  }),
  names: ({ picked, entrantCount, remainingCount }) => ({
    title: formatList(picked.slice(0, TITLE_ITEM_COUNT)),
    subtitle: `Names · ${remainingCount === undefined ? `from ${entrantCount}` : `${remainingCount} left`}`,
  }),
  teams: ({ teams }) => ({
    title: `${teams.length} teams`,
    subtitle: `Teams · ${teams.flat().length} names`,
  }),
  order: ({ picked }) => ({
    title: `${picked[0]} goes first`,
    subtitle: `Order · ${formatCount(picked.length, "name")}`,
  }),
  ladder: describeLadder,
};

/** The `{ title, subtitle }` of a History row. */
export const describeResult = ({ tool, payload }) => DESCRIBERS[tool](payload);
