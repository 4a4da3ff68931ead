/** Draw records from `[rangeSize, accepted]` pairs. */
const createDraws = (pairs) =>
  pairs.map(([rangeSize, accepted]) => ({
    rangeSize,
    bytesHex: accepted.toString(16).padStart(8, "0"),
    rejected: [],
    accepted,
  }));

/**
 * One result of each tool, as the first release stores it. They pin the order of each
 * tool's draws: if a change breaks one of them, it breaks users' saved results too.
 */
export const STORED_RESULTS = {
  dice: {
    tool: "dice",
    input: { sides: 6, count: 3 },
    payload: { sides: 6, count: 3, values: [3, 5, 1], total: 9 },
    draws: createDraws([
      [6, 2671428116],
      [6, 1105230682],
      [6, 3608317608],
    ]),
  },
  coin: {
    tool: "coin",
    input: { tallyH: 2, tallyT: 0, streakFace: "H", streakLen: 2 },
    payload: { face: "T", tallyH: 2, tallyT: 1, streakFace: "T", streakLen: 1 },
    draws: createDraws([[2, 7]]),
  },
  number: {
    tool: "number",
    input: { min: -2, max: 7, count: 2, noRepeat: true },
    payload: { min: -2, max: 7, values: [1, 7] },
    draws: createDraws([
      [10, 13],
      [9, 12],
    ]),
  },
  names: {
    tool: "names",
    input: {
      names: ["Maya", "Leo", "Priya", "Jun"],
      count: 2,
      noRepeat: true,
      drawn: ["Leo"],
    },
    payload: { picked: ["Maya", "Jun"], entrantCount: 3, remainingCount: 1 },
    draws: createDraws([
      [3, 9],
      [2, 4],
    ]),
  },
  teams: {
    tool: "teams",
    input: { names: ["Maya", "Leo", "Priya"], teamCount: 2 },
    payload: { teams: [["Priya", "Maya"], ["Leo"]] },
    draws: createDraws([
      [3, 6],
      [2, 5],
    ]),
  },
  order: {
    tool: "order",
    input: { names: ["Maya", "Leo", "Priya"] },
    payload: { picked: ["Priya", "Maya", "Leo"] },
    draws: createDraws([
      [3, 7],
      [2, 8],
    ]),
  },
  ladder: {
    tool: "ladder",
    input: {
      players: ["Maya", "Leo", "Priya"],
      prizes: ["Cook", "Dishes", "Shop"],
    },
    payload: {
      players: ["Maya", "Leo", "Priya"],
      prizes: ["Shop", "Dishes", "Cook"],
      rungs: [
        { col: 0, row: 1 },
        { col: 1, row: 3 },
        { col: 0, row: 4 },
        { col: 1, row: 9 },
      ],
      mapping: [1, 2, 0],
    },
    draws: createDraws([
      [3, 3],
      [10, 14],
      [9, 10],
      [3, 6],
      [8, 10],
      [7, 9],
      [3, 12],
      [2, 3],
    ]),
  },
};
