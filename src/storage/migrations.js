/** Entry n upgrades schema version n to n + 1. A released entry is never edited. */
const MIGRATIONS = [
  `CREATE TABLE results (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    tool TEXT NOT NULL,
    created_at TEXT NOT NULL,
    summary TEXT NOT NULL,
    input TEXT NOT NULL,
    payload TEXT NOT NULL
  );
  CREATE INDEX results_by_tool ON results (tool, id);
  CREATE TABLE draws (
    result_id INTEGER NOT NULL REFERENCES results (id) ON DELETE CASCADE,
    draw_index INTEGER NOT NULL,
    range_size INTEGER NOT NULL,
    bytes_hex TEXT NOT NULL,
    rejected TEXT NOT NULL,
    accepted INTEGER NOT NULL,
    PRIMARY KEY (result_id, draw_index)
  ) WITHOUT ROWID;
  CREATE TABLE setups (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    name TEXT NOT NULL,
    mode TEXT NOT NULL,
    config TEXT NOT NULL,
    updated_at TEXT NOT NULL
  );
  CREATE TABLE app_state (
    key TEXT PRIMARY KEY NOT NULL,
    value TEXT NOT NULL
  );`,
];

/**
 * Applies the pending migrations in one transaction.
 * @throws {RangeError} if the database was written by a later release.
 */
export const migrateDatabase = (database, migrations = MIGRATIONS) =>
  database.runTransaction(async ({ connection }) => {
    const { user_version: storedVersion } = await connection.getFirstAsync(
      "PRAGMA user_version",
    );
    if (storedVersion > migrations.length) {
      throw new RangeError(
        `user_version ${storedVersion} exceeds the supported schema version ${migrations.length}`,
      );
    }
    for (
      let version = storedVersion;
      version < migrations.length;
      version += 1
    ) {
      await connection.execAsync(migrations[version]);
      // PRAGMA statements do not accept bound parameters.
      await connection.execAsync(`PRAGMA user_version = ${version + 1}`);
    }
  });
