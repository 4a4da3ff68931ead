import { MAX_NAME_LENGTH } from "../config/limits";
import { TOOL_DISPLAY } from "../config/tools";
import { formatDiceNotation } from "./diceText";
import { getNameKey, isNameTooLong } from "./nameList";
import { formatRange } from "./numbers";
import { formatCount } from "./text";

const describeConfig = ({ mode, config }) => {
  switch (mode) {
    case "dice":
      return formatDiceNotation(config);
    case "ladder":
      return formatCount(config.players.length, "player");
    case "number":
      return formatRange(config);
    default:
      return formatCount(config.names.length, "name");
  }
};

/** "Teams · 7 names". */
export const describeSetup = (setup) =>
  `${TOOL_DISPLAY[setup.mode].label} · ${describeConfig(setup)}`;

export const findSetupByName = (setups, name) =>
  setups.find((setup) => getNameKey(setup.name) === getNameKey(name));

/** A user-facing message for an invalid normalized `name`, or null. */
export const findSetupNameError = (name) => {
  if (name === "") {
    return "Enter a name.";
  }
  return isNameTooLong(name)
    ? `That name is over ${MAX_NAME_LENGTH} characters. Shorten it.`
    : null;
};
