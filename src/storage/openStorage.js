import { STATE_KEYS } from "../config/stateKeys";
import { createEntitlement } from "../domain/entitlement";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrations";
import { createResultRepository } from "./resultRepository";
import { recordResult, setRetention } from "./resultTransactions";
import { loadSetupRepository } from "./setupRepository";
import { loadStateRepository } from "./stateRepository";

/**
 * Configures and migrates an expo-sqlite `connection` and returns the
 * repositories. On the first run it records `now` as the start of the trial.
 */
export const openStorage = async (connection, now) => {
  await connection.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;",
  );
  const database = createDatabase(connection);
  await migrateDatabase(database);

  const state = await loadStateRepository(database);
  if (!state.getValue(STATE_KEYS.entitlement)) {
    await state.saveValue(STATE_KEYS.entitlement, createEntitlement(now));
  }

  const repositories = {
    database,
    state,
    results: createResultRepository(database),
    setups: await loadSetupRepository(database, state),
  };
  return {
    ...repositories,
    recordResult: (request) => recordResult(repositories, request),
    setRetention: (retention) => setRetention(repositories, retention),
  };
};
