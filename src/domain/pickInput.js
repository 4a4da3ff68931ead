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

const resolveNumberInput = ({
  minText,
  maxText,
  countText,
  noRepeatNumbers,
}) => {
  const min = parseInteger(minText, NUMBER_BOUNDS);
  const max = parseInteger(maxText, NUMBER_BOUNDS);
  const count = parseInteger(countText, { min: 1, max: MAX_NUMBER_COUNT });
  if (min.error || max.error || count.error) {
    return {
      errors: {
        minText: min.error,
        maxText: max.error,
        countText: count.error,
      },
    };
  }
  const toolInput = {
    min: min.value,
    max: max.value,
    count: count.value,
    noRepeat: noRepeatNumbers,
  };
  const rangeSize = max.value - min.value + 1;
  if (rangeSize < 1) {
    return { errors: { maxText: "Enter a number that is at least Min." } };
  }
  if (noRepeatNumbers && count.value > rangeSize) {
    return {
      errors: {
        countText: `${formatRange(toolInput)} holds only ${formatCount(rangeSize, "number")}. Draw fewer or allow repeats.`,
      },
    };
  }
  return { toolInput };
};

const resolveNamesInput = ({ nameCount, noRepeatNames }, names) =>
  nameCount > names.length
    ? {
        errors: {
          options: `The list has only ${formatCount(names.length, "name")}. Draw fewer or add names.`,
        },
      }
    : { toolInput: { names, count: nameCount, noRepeat: noRepeatNames } };

const resolveTeamsInput = (input, names) => {
  if (names.length < MIN_TEAM_COUNT) {
    return {
      errors: {
        options: `Teams need at least ${MIN_TEAM_COUNT} names. Add another.`,
      },
    };
  }
  const teamCount =
    input.teamField === "teamCount"
      ? input.teamCount
      : getTeamCountForSize(names.length, input.teamSize);
  return teamCount > names.length
    ? {
        errors: {
          options: `${names.length} names can't fill ${teamCount} teams. Choose fewer teams or add names.`,
        },
      }
    : { toolInput: { names, teamCount } };
};

const resolveOrderInput = (input, names) => ({ toolInput: { names } });

const RESOLVERS = {
  number: resolveNumberInput,
  names: resolveNamesInput,
  teams: resolveTeamsInput,
  order: resolveOrderInput,
};

export const inspectPickList = (namesText) =>
  inspectNameList(namesText, { maxCount: MAX_NAME_COUNT, noun: "name" });

/**
 * Validates the current mode against `list`, the inspected `namesText`. Returns
 * `toolInput`, null if the mode cannot run, and user-facing `errors` by field.
 */
export const resolvePickInput = (input, list) => {
  const lacksList =
    input.mode !== "number" && (list.error !== null || list.names.length === 0);
  return {
    toolInput: null,
    errors: {},
    ...(lacksList ? {} : RESOLVERS[input.mode](input, list.names)),
  };
};
