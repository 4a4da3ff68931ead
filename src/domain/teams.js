import { MAX_NAME_COUNT, MIN_TEAM_COUNT } from "../config/limits";
import { shuffleItems } from "./sampling";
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
    ...teams.map((team, index) => `Team ${index + 1}: ${team.join(", ")}.`),
  ].join(" ");
