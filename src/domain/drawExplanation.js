import { COIN_FACE_NAMES } from "./coin";
import { drawRungRows, MIN_RUNGS_PER_GAP } from "./ladder";
import { createReplayRecorder } from "./replay";
import { formatInteger, formatOrdinal } from "./text";

const getRemainder = ({ accepted, rangeSize }) => accepted % rangeSize;

const explainDice = ({ payload }) =>
  payload.values.map((value, index) => ({
    title: `Die ${index + 1}`,
    outcome: String(value),
    conclusion: `, plus 1 is ${value}`,
  }));

const explainCoin = ({ payload }) => [
  {
    title: "The flip",
    outcome: COIN_FACE_NAMES[payload.face],
    conclusion: ", where 0 is Heads and 1 is Tails",
  },
];

const explainNumbers = ({ payload: { min, values }, draws }) =>
  values.map((value, index) => {
    const sum = min + getRemainder(draws[index]);
    const addition = `, ${min < 0 ? "minus" : "plus"} ${formatInteger(Math.abs(min))} is ${formatInteger(sum)}`;
    return {
      title: `Number ${index + 1}`,
      outcome: formatInteger(value),
      conclusion:
        sum === value
          ? addition
          : `${addition}. That was drawn earlier, and ${formatInteger(value)} took its place.`,
    };
  });

/** A remainder is a zero-based index into the remaining items. */
const explainSelection = (title, draw, detail) => ({
  title,
  outcome: `#${getRemainder(draw) + 1}`,
  conclusion: `, the ${formatOrdinal(getRemainder(draw) + 1)} of ${draw.rangeSize} left: ${detail}`,
});

const explainNames = ({ payload, draws }) =>
  payload.picked.map((name, index) =>
    explainSelection(`Name ${index + 1}`, draws[index], name),
  );

/** A Fisher–Yates step over `rangeSize` items fixes the item at index `rangeSize - 1`. */
const explainShuffle = (title, draws, describeIndex) =>
  draws.map((draw, step) =>
    explainSelection(
      `${title}, step ${step + 1}`,
      draw,
      describeIndex(draw.rangeSize - 1),
    ),
  );

const explainOrder = ({ payload, draws }) =>
  explainShuffle(
    "Shuffle",
    draws,
    (index) => `${payload.picked[index]} goes ${formatOrdinal(index + 1)}`,
  );

const explainTeams = ({ payload: { teams }, draws }) =>
  explainShuffle("Shuffle", draws, (index) => {
    const teamIndex = index % teams.length;
    return `${teams[teamIndex][Math.floor(index / teams.length)]} joins Team ${teamIndex + 1}`;
  });

const explainGap = (rows, gapIndex) => {
  const gapName = `Lines ${gapIndex + 1}–${gapIndex + 2}`;
  return [
    {
      title: `${gapName}, rung count`,
      outcome: String(rows.length),
      conclusion: `, plus ${MIN_RUNGS_PER_GAP} is ${rows.length} rungs`,
    },
    ...rows.map((row, index) => ({
      title: `${gapName}, rung ${index + 1}`,
      outcome: `Row ${row + 1}`,
      conclusion: `, which picks row ${row + 1} from the rows still free`,
    })),
  ];
};

const explainLadder = ({ payload: { prizes }, draws }) => {
  const { drawInteger } = createReplayRecorder(draws);
  const rungExplanations = drawRungRows(prizes.length, drawInteger).flatMap(
    explainGap,
  );
  return [
    ...rungExplanations,
    ...explainShuffle(
      "Prize shuffle",
      draws.slice(rungExplanations.length),
      (index) => `${prizes[index]} goes under line ${index + 1}`,
    ),
  ];
};

const explainUnverified = ({ draws }) =>
  draws.map((draw, index) => ({
    title: `Draw ${index + 1}`,
    outcome: formatInteger(getRemainder(draw)),
    conclusion: "",
  }));

const EXPLAINERS = {
  dice: explainDice,
  coin: explainCoin,
  number: explainNumbers,
  names: explainNames,
  teams: explainTeams,
  order: explainOrder,
  ladder: explainLadder,
};

/**
 * `{ draw, title, outcome, arithmetic }` for each of a result's draws. Draws that do
 * not lead to the payload (`isVerified` false) are not credited with any part of it.
 */
export const explainDraws = (result, isVerified) =>
  (isVerified ? EXPLAINERS[result.tool] : explainUnverified)(result).map(
    ({ title, outcome, conclusion }, index) => {
      const draw = result.draws[index];
      const division = `${formatInteger(draw.accepted)} mod ${formatInteger(draw.rangeSize)} = ${formatInteger(getRemainder(draw))}`;
      return { draw, title, outcome, arithmetic: division + conclusion };
    },
  );
