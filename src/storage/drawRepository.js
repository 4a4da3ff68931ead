/** Inserts all of a result's draws in one statement. */
export const insertDraws = (connection, resultId, draws) =>
  connection.runAsync(
    `INSERT INTO draws (result_id, draw_index, range_size, bytes_hex, rejected, accepted)
     SELECT ?, key, value ->> 'rangeSize', value ->> 'bytesHex', value -> 'rejected', value ->> 'accepted'
     FROM json_each(?)`,
    [resultId, JSON.stringify(draws)],
  );

export const selectDraws = async (connection, resultId) => {
  const rows = await connection.getAllAsync(
    `SELECT range_size, bytes_hex, rejected, accepted
     FROM draws WHERE result_id = ? ORDER BY draw_index`,
    [resultId],
  );
  return rows.map((row) => ({
    rangeSize: row.range_size,
    bytesHex: row.bytes_hex,
    rejected: JSON.parse(row.rejected),
    accepted: row.accepted,
  }));
};
