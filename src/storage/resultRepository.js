import { insertDraws, selectDraws } from "./drawRepository";
import { createEventEmitter } from "./eventEmitter";

const parseListRow = (row) => ({
  id: String(row.id),
  tool: row.tool,
  createdAt: row.created_at,
  payload: JSON.parse(row.payload),
});

/** A draw's id is its primary key: the result's id and the draw's index. */
const attachDraws = (result, drawRecords) => {
  const draws = drawRecords.map((draw, index) => ({
    id: `${result.id}-${index}`,
    ...draw,
  }));
  return { ...result, draws, drawIds: draws.map((draw) => draw.id) };
};

const selectResult = async (connection, id) => {
  const row = await connection.getFirstAsync(
    "SELECT * FROM results WHERE id = ?",
    [id],
  );
  if (!row) {
    return null;
  }
  const result = {
    ...parseListRow(row),
    summary: row.summary,
    input: JSON.parse(row.input),
  };
  return attachDraws(result, await selectDraws(connection, id));
};

/** The `results` table. Ids are never reused, so their order is insertion order. */
export const createResultRepository = (database) => {
  const changes = createEventEmitter();

  const writeResult = async (connection, result) => {
    const { lastInsertRowId } = await connection.runAsync(
      `INSERT INTO results (id, tool, created_at, summary, input, payload)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [
        result.id ?? null,
        result.tool,
        result.createdAt,
        result.summary,
        JSON.stringify(result.input),
        JSON.stringify(result.payload),
      ],
    );
    await insertDraws(connection, lastInsertRowId, result.draws);
    return String(lastInsertRowId);
  };

  /** Returns `result` with its `id` and `drawIds`. */
  const insertResult = async ({ connection, onCommit }, result) => {
    const id = await writeResult(connection, result);
    onCommit(() => changes.emit({ type: "invalidated" }));
    return attachDraws({ ...result, id }, result.draws);
  };

  /** Deletes the oldest results beyond `retention`, a count or "all". */
  const pruneResults = async ({ connection, onCommit }, retention) => {
    if (retention === "all") {
      return;
    }
    await connection.runAsync(
      `DELETE FROM results
       WHERE id <= (SELECT id FROM results ORDER BY id DESC LIMIT 1 OFFSET ?)`,
      [retention],
    );
    onCommit(() => changes.emit({ type: "invalidated" }));
  };

  /** Resolves to the result with its draws, or null. */
  const getResult = (id) =>
    database.runQuery((connection) => selectResult(connection, id));

  /** One keyset page, newest first and without draws. `tool` and `beforeId` may be null. */
  const listResults = ({ tool, beforeId, pageSize }) =>
    database.runQuery(async (connection) => {
      const rows = await connection.getAllAsync(
        `SELECT id, tool, created_at, payload FROM results
         WHERE ${tool ? "tool = ? AND" : ""} id < ? ORDER BY id DESC LIMIT ?`,
        [
          ...(tool ? [tool] : []),
          beforeId ?? Number.MAX_SAFE_INTEGER,
          pageSize,
        ],
      );
      return rows.map(parseListRow);
    });

  const countResults = () =>
    database.runQuery(async (connection) => {
      const row = await connection.getFirstAsync(
        "SELECT count(*) AS result_count FROM results",
      );
      return row.result_count;
    });

  /** Resolves to the deleted result for `restoreResult`, or to null if there was none. */
  const deleteResult = (id) =>
    database.runDeletion(async ({ connection, onCommit }) => {
      const result = await selectResult(connection, id);
      await connection.runAsync("DELETE FROM results WHERE id = ?", [id]);
      onCommit(() => changes.emit({ type: "deleted", id }));
      return result;
    });

  const restoreResult = (result) =>
    database.runTransaction(async ({ connection, onCommit }) => {
      await writeResult(connection, result);
      onCommit(() => changes.emit({ type: "restored", result }));
    });

  const clearResults = () =>
    database.runDeletion((transaction) => pruneResults(transaction, 0));

  return {
    insertResult,
    pruneResults,
    getResult,
    listResults,
    countResults,
    deleteResult,
    restoreResult,
    clearResults,
    subscribeToChanges: changes.subscribe,
  };
};
