/**
 * The `app_state` table: small JSON records by key. All rows are loaded once, so
 * `getValue` is synchronous; it only ever returns committed values.
 */
export const loadStateRepository = async (database) => {
  const rows = await database.runQuery((connection) =>
    connection.getAllAsync("SELECT key, value FROM app_state"),
  );
  const values = new Map(rows.map((row) => [row.key, JSON.parse(row.value)]));

  const getValue = (key) => values.get(key);

  const writeValue = async ({ connection, onCommit }, key, value) => {
    await connection.runAsync(
      `INSERT INTO app_state (key, value) VALUES (?, ?)
       ON CONFLICT (key) DO UPDATE SET value = excluded.value`,
      [key, JSON.stringify(value)],
    );
    onCommit(() => values.set(key, value));
  };

  const mergeValue = (transaction, key, changes) =>
    writeValue(transaction, key, { ...getValue(key), ...changes });

  /** Resolves to the deleted value, or undefined. */
  const deleteValue = async ({ connection, onCommit }, key) => {
    await connection.runAsync("DELETE FROM app_state WHERE key = ?", [key]);
    onCommit(() => values.delete(key));
    return getValue(key);
  };

  /** `writeValue` in a transaction of its own. */
  const saveValue = (key, value) =>
    database.runTransaction((transaction) =>
      writeValue(transaction, key, value),
    );

  return { getValue, writeValue, mergeValue, deleteValue, saveValue };
};
