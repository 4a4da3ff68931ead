import { MAX_NAME_COUNT, MIN_TEAM_COUNT } from "../config/limits";
import { shuffleItems } from "./sampling";
import { formatCount, formatList } from "./text";
import { assertIntegerInRange } from "./validation";

/** Shuffles `names` and deals them round-robin, so sizes differ by at most 1. */
export const makeTeams = ({ names, teamCount }, drawInteger) => {
  assertIntegerInRange(
    "names.length",
    names.length,
    MIN_TEAM_COUNT,
    MAX_NAME_COUNT,
  );
  assertIntegerInRange("teamCount", teamCount, MIN_TEAM_COUNT, names.length);
  const teams = Array.from({ length: teamCount }, () => []);
  shuffleItems(names, drawInteger).forEach((name, index) => {
    teams[index % teamCount].push(name);
  });
  return { teams };
};

export const summarizeTeams = ({ teams }) =>
  [
    `Made ${teams.length} teams.`,
    ...teams.map((team, index) => `Team ${index + 1}: ${formatList(team)}.`),
  ].join(" ");

/** The fewest teams, at least two, in which none is larger than `teamSize`. */
export const getTeamCountForSize = (nameCount, teamSize) =>
  Math.max(MIN_TEAM_COUNT, Math.ceil(nameCount / teamSize));

/** "3 teams of 2", or "1 team of 3 and 2 teams of 2". */
export const describeTeamSizes = (nameCount, teamCount) => {
  const baseSize = Math.floor(nameCount / teamCount);
  const largerTeamCount = nameCount % teamCount;
  const baseTeams = `${formatCount(teamCount - largerTeamCount, "team")} of ${baseSize}`;
  return largerTeamCount === 0
    ? baseTeams
    : `${formatCount(largerTeamCount, "team")} of ${baseSize + 1} and ${baseTeams}`;
};
