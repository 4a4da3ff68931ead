import { insertDraws, selectDraws } from "./drawRepository";

const parseResultRow = (row) => ({
  id: String(row.id),
  tool: row.tool,
  createdAt: row.created_at,
  summary: row.summary,
  input: JSON.parse(row.input),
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

export const createResultRepository = (database) => {
  /** Returns `result` with its `id` and `drawIds`. */
  const insertResult = async ({ connection }, result) => {
    const { lastInsertRowId } = await connection.runAsync(
      `INSERT INTO results (tool, created_at, summary, input, payload)
       VALUES (?, ?, ?, ?, ?)`,
      [
        result.tool,
        result.createdAt,
        result.summary,
        JSON.stringify(result.input),
        JSON.stringify(result.payload),
      ],
    );
    await insertDraws(connection, lastInsertRowId, result.draws);
    return attachDraws(
      { ...result, id: String(lastInsertRowId) },
      result.draws,
    );
  };

  /** Deletes the oldest results beyond `retention`, a count or "all". */
  const pruneResults = async ({ connection }, retention) => {
    if (retention === "all") {
      return;
    }
    await connection.runAsync(
      `DELETE FROM results
       WHERE id <= (SELECT id FROM results ORDER BY id DESC LIMIT 1 OFFSET ?)`,
      [retention],
    );
  };

  /** Resolves to the result with its draws, or null. */
  const getResult = (id) =>
    database.runQuery(async (connection) => {
      const row = await connection.getFirstAsync(
        "SELECT * FROM results WHERE id = ?",
        [id],
      );
      return (
        row &&
        attachDraws(parseResultRow(row), await selectDraws(connection, id))
      );
    });

  const countResults = () =>
    database.runQuery(async (connection) => {
      const row = await connection.getFirstAsync(
        "SELECT count(*) AS result_count FROM results",
      );
      return row.result_count;
    });

  return { insertResult, pruneResults, getResult, countResults };
};
