import { listCountedValues } from "./dice";

const COUNT_WORDS =
  "one two three four five six seven eight nine ten eleven twelve".split(" ");

const KEEP_WORDING = {
  all: { notation: "", speech: "" },
  highest: { notation: " highest", speech: ", keeping the highest" },
  lowest: { notation: " lowest", speech: ", keeping the lowest" },
  dropLowest: { notation: " drop lowest", speech: ", dropping the lowest" },
};

const formatModifier = (modifier, [plus, minus] = [" +", " −"]) =>
  modifier ? `${modifier > 0 ? plus : minus} ${Math.abs(modifier)}` : "";

export const formatDiceTotal = (total) => String(total).replace("-", "−");

/** "3d6", "2d20 highest + 5". */
export const formatDiceNotation = ({ sides, count, modifier, keep = "all" }) =>
  `${count}d${sides}${KEEP_WORDING[keep].notation}${formatModifier(modifier)}`;

/** "3 + 5 + 1 = 9": the dice that count, then the modifier. */
export const formatDiceBreakdown = (payload) =>
  `${listCountedValues(payload).join(" + ")}${formatModifier(payload.modifier)} = ${formatDiceTotal(payload.total)}`;

/** "Rolled three d6, total 9: 3, 5, 1." */
export const summarizeDice = (payload) => {
  const {
    sides,
    count,
    values,
    total,
    modifier,
    keep = "all",
    droppedIndexes = [],
  } = payload;
  const options =
    KEEP_WORDING[keep].speech + formatModifier(modifier, [", plus", ", minus"]);
  const summary = `Rolled ${COUNT_WORDS[count - 1]} d${sides}${options}, total ${formatDiceTotal(total)}: ${listCountedValues(payload).join(", ")}.`;
  return droppedIndexes.length === 0
    ? summary
    : `${summary} Not counted: ${droppedIndexes.map((index) => values[index]).join(", ")}.`;
};
