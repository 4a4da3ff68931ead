import { getNamePoolKey, UNSAVED_NAME_POOL_KEY } from "../config/stateKeys";

const selectSetups = async (connection) => {
  const rows = await connection.getAllAsync(
    "SELECT * FROM setups ORDER BY name COLLATE NOCASE",
  );
  return rows.map((row) => ({
    id: String(row.id),
    name: row.name,
    mode: row.mode,
    config: JSON.parse(row.config),
    updatedAt: row.updated_at,
  }));
};

/** The `setups` table, held in memory. A setup's name pool is in `state` and follows it. */
export const loadSetupRepository = async (database, state) => {
  let setups = await database.runQuery(selectSetups);

  const getSetups = () => setups;

  const reloadOnCommit = async ({ connection, onCommit }) => {
    const updatedSetups = await selectSetups(connection);
    onCommit(() => {
      setups = updatedSetups;
    });
  };

  const writeSetup = async (transaction, setup, pool) => {
    const { lastInsertRowId } = await transaction.connection.runAsync(
      "INSERT OR REPLACE INTO setups (id, name, mode, config, updated_at) VALUES (?, ?, ?, ?, ?)",
      [
        setup.id ?? null,
        setup.name,
        setup.mode,
        JSON.stringify(setup.config),
        setup.updatedAt,
      ],
    );
    const id = String(lastInsertRowId);
    if (pool) {
      await state.writeValue(transaction, getNamePoolKey(id), pool);
    }
    await reloadOnCommit(transaction);
    return id;
  };

  /**
   * Inserts `setup`, or replaces the one with its `id`, and resolves to the id.
   * With `takesUnsavedPool`, the unsaved list's name pool moves to the setup.
   */
  const saveSetup = (setup, { takesUnsavedPool = false } = {}) =>
    database.runTransaction(async (transaction) => {
      const pool = takesUnsavedPool
        ? await state.deleteValue(transaction, UNSAVED_NAME_POOL_KEY)
        : undefined;
      return writeSetup(transaction, setup, pool);
    });

  /** Resolves to `{ setup, pool }` for `restoreSetup`, or to null if there was no such setup. */
  const deleteSetup = (id) =>
    database.runDeletion(async (transaction) => {
      const setup = setups.find((candidate) => candidate.id === id);
      if (!setup) {
        return null;
      }
      await transaction.connection.runAsync("DELETE FROM setups WHERE id = ?", [
        id,
      ]);
      await reloadOnCommit(transaction);
      const pool = await state.deleteValue(transaction, getNamePoolKey(id));
      return { setup, pool };
    });

  const restoreSetup = ({ setup, pool }) =>
    database.runTransaction((transaction) =>
      writeSetup(transaction, setup, pool),
    );

  return { getSetups, saveSetup, deleteSetup, restoreSetup };
};
