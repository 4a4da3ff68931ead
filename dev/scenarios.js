import { subDays } from "date-fns/subDays";
import { STATE_KEYS } from "../src/config/stateKeys";
import { openStorage } from "../src/storage/openStorage";
import { seedHistory } from "./seedHistory";

const SLOW_STORE = { delayMs: 600 };

const TRIAL = { installedDaysAgo: 0, billing: SLOW_STORE };
const FREE = { ...TRIAL, installedDaysAgo: 8 };

const SCENARIOS = {
  trial: TRIAL,
  free: FREE,
  pro: { ...FREE, billing: { isOwned: true } },
  restorable: {
    ...FREE,
    billing: { ...SLOW_STORE, isOwned: true, requiresRestore: true },
  },
  "store-offline": { ...FREE, billing: { ...SLOW_STORE, isOffline: true } },
  "store-refuses": {
    ...FREE,
    billing: { ...SLOW_STORE, refusesPurchase: true },
  },
  "store-pending": {
    ...FREE,
    billing: { ...SLOW_STORE, isPurchasePending: true },
  },
  "no-ad": { ...FREE, ad: { fails: true } },
  "large-history": { ...FREE, billing: { isOwned: true }, resultCount: 5000 },
};

export const getScenario = (name) => {
  if (!Object.hasOwn(SCENARIOS, name)) {
    throw new RangeError(
      `scenario must be one of ${Object.keys(SCENARIOS).join(", ")}, received "${name}"`,
    );
  }
  return SCENARIOS[name];
};

/**
 * Performs the app's first run on `connection` as of `installedDaysAgo`, with any
 * history. Resolves to the stored entitlement.
 */
export const seedScenario = async (
  connection,
  { installedDaysAgo, resultCount },
  { getNow, readRandomBytes },
) => {
  const now = getNow();
  const storage = await openStorage(connection, subDays(now, installedDaysAgo));
  const hasEverSavedResult = await connection.getFirstAsync(
    "SELECT 1 FROM sqlite_sequence WHERE name = 'results'",
  );
  if (resultCount && !hasEverSavedResult) {
    await seedHistory(storage, { resultCount, readRandomBytes, now });
  }
  return storage.state.getValue(STATE_KEYS.entitlement);
};
