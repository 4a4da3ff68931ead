import { SAMPLE_INPUTS } from "./sampleInputs";

const SAMPLE_COUNT = Object.keys(SAMPLE_INPUTS).length;
const MINUTES_BETWEEN_RESULTS = 283;

/**
 * Fills an empty history with `resultCount` results that end at `now`: one real
 * result of each tool, then copies of those made in SQL, which is much faster.
 */
export const seedHistory = async (
  storage,
  { resultCount, readRandomBytes, now },
) => {
  for (const [tool, input] of Object.entries(SAMPLE_INPUTS)) {
    await storage.recordResult({ tool, input, readRandomBytes, now });
  }
  await storage.database.runTransaction(async ({ connection }) => {
    await connection.runAsync(
      `WITH RECURSIVE copies (id) AS (SELECT ?1 + 1 UNION ALL SELECT id + 1 FROM copies WHERE id < ?2)
       INSERT INTO results
       SELECT copies.id, tool, created_at, summary, input, payload
       FROM copies JOIN results ON results.id = (copies.id - 1) % ?1 + 1
       WHERE copies.id <= ?2`,
      [SAMPLE_COUNT, resultCount],
    );
    await connection.runAsync(
      `INSERT INTO draws
       SELECT results.id, draw_index, range_size, bytes_hex, rejected, accepted
       FROM results CROSS JOIN draws ON draws.result_id = (results.id - 1) % ?1 + 1
       WHERE results.id > ?1`,
      [SAMPLE_COUNT],
    );
    await connection.runAsync(
      "UPDATE results SET created_at = strftime('%Y-%m-%dT%H:%M:%fZ', created_at, ((id - ?) * ?) || ' minutes')",
      [resultCount, MINUTES_BETWEEN_RESULTS],
    );
  });
};
