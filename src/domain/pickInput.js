import {
  MAX_NAME_COUNT,
  MAX_NUMBER_COUNT,
  MAX_NUMBER_MAGNITUDE,
  MIN_TEAM_COUNT,
} from "../config/limits";
import { parseInteger } from "./integerText";
import { inspectNameList } from "./nameList";
import { formatRange } from "./numbers";
import { getTeamCountForSize } from "./teams";
import { formatCount } from "./text";

export const PICK_MODES = ["number", "names", "teams", "order"];

/** Names, Teams and Order share `namesText`. `setupId` is the setup it was loaded from. */
export const DEFAULT_PICK_INPUT = {
  mode: "number",
  minText: "1",
  maxText: "100",
  countText: "1",
  noRepeatNumbers: false,
  namesText: "",
  setupId: null,
  nameCount: 1,
  noRepeatNames: false,
  teamField: "teamCount",
  teamCount: 2,
  teamSize: 2,
};

const NUMBER_BOUNDS = { min: -MAX_NUMBER_MAGNITUDE, max: MAX_NUMBER_MAGNITUDE };

export const NUMBER_FIELDS = [
  { name: "minText", label: "Min", bounds: NUMBER_BOUNDS },
  { name: "maxText", label: "Max", bounds: NUMBER_BOUNDS },
  {
    name: "countText",
    label: "How many",
    bounds: { min: 1, max: MAX_NUMBER_COUNT },
  },
];

const acceptInput = (toolInput) => ({ toolInput, error: null });
const rejectInput = (field, message) => ({
  toolInput: null,
  error: { field, message },
});

const resolveNumberInput = (input) => {
  const values = [];
  for (const { name, label, bounds } of NUMBER_FIELDS) {
    const { value, error } = parseInteger(input[name], bounds);
    if (error) {
      return rejectInput(name, `${label}: ${error}`);
    }
    values.push(value);
  }
  const [min, max, count] = values;
  if (min > max) {
    return rejectInput("maxText", "Max is below Min. Raise Max or lower Min.");
  }
  const rangeSize = max - min + 1;
  if (input.noRepeatNumbers && count > rangeSize) {
    return rejectInput(
      "countText",
      `${formatRange({ min, max })} holds only ${formatCount(rangeSize, "number")}. Draw fewer or allow repeats.`,
    );
  }
  return acceptInput({ min, max, count, noRepeat: input.noRepeatNumbers });
};

const resolveNamesInput = (names, { nameCount, noRepeatNames }) =>
  nameCount > names.length
    ? rejectInput(
        "nameCount",
        `The list has only ${formatCount(names.length, "name")}. Draw fewer or add names.`,
      )
    : acceptInput({ names, count: nameCount, noRepeat: noRepeatNames });

const resolveTeamsInput = (names, input) => {
  if (names.length < MIN_TEAM_COUNT) {
    return rejectInput(
      "namesText",
      `Teams need at least ${MIN_TEAM_COUNT} names. Add another.`,
    );
  }
  const teamCount =
    input.teamField === "teamCount"
      ? input.teamCount
      : getTeamCountForSize(names.length, input.teamSize);
  return teamCount > names.length
    ? rejectInput(
        "teamCount",
        `${names.length} names can't fill ${teamCount} teams. Choose fewer teams or add names.`,
      )
    : acceptInput({ names, teamCount });
};

const LIST_RESOLVERS = {
  names: resolveNamesInput,
  teams: resolveTeamsInput,
  order: (names) => acceptInput({ names }),
};

export const inspectPickList = (namesText) =>
  inspectNameList(namesText, { maxCount: MAX_NAME_COUNT, noun: "name" });

/**
 * Validates the current mode against `list`, the inspected `namesText`. Returns
 * `toolInput`, or null if the mode cannot run, and a user-facing `error` of
 * `{ field, message }`, or null. An empty list cannot run but is not an error.
 */
export const resolvePickInput = (input, list) => {
  if (input.mode === "number") {
    return resolveNumberInput(input);
  }
  if (list.error) {
    return rejectInput("namesText", list.error);
  }
  return list.names.length === 0
    ? { toolInput: null, error: null }
    : LIST_RESOLVERS[input.mode](list.names, input);
};
