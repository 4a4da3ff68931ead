import { subDays } from "date-fns/subDays";
import { openStorage } from "../src/storage/openStorage";

const STORE_DELAY_MS = 600;

const TRIAL = { installedDaysAgo: 0, billing: { delayMs: STORE_DELAY_MS } };
const FREE = { ...TRIAL, installedDaysAgo: 8 };

const SCENARIOS = {
  trial: TRIAL,
  free: FREE,
  pro: { ...FREE, billing: { isOwned: true } },
};

export const getScenario = (name) => {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received "${name}"`,
    );
  }
  return SCENARIOS[name];
};

/** Performs the app's first run on `connection` as of `installedDaysAgo`. */
export const seedScenario = async (
  connection,
  { installedDaysAgo },
  { getNow },
) => {
  await openStorage(connection, subDays(getNow(), installedDaysAgo));
};
