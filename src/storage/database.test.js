import { MemoryConnection } from "../../dev/testing/MemoryConnection";
import { createDatabase } from "./database";

let connection;
let database;

const insertItem = (transaction, value) =>
  transaction.connection.runAsync("INSERT INTO items VALUES (?)", [value]);

beforeEach(async () => {
  connection = await MemoryConnection.open();
  await connection.execAsync("CREATE TABLE items (value TEXT NOT NULL)");
  database = createDatabase(connection);
});

it("isolates a failing transaction from those that overlap it", async () => {
  await Promise.allSettled(
    ["first", null, "third"].map((value) =>
      database.runTransaction((transaction) => insertItem(transaction, value)),
    ),
  );

  expect(connection.selectRows("SELECT value FROM items")).toEqual([
    { value: "first" },
    { value: "third" },
  ]);
});

it("runs a query after the transaction that precedes it", async () => {
  database.runTransaction((transaction) => insertItem(transaction, "first"));

  const rows = await database.runQuery(() =>
    connection.getAllAsync("SELECT value FROM items"),
  );

  expect(rows).toEqual([{ value: "first" }]);
});

it("skips commit callbacks when the commit fails", async () => {
  const callback = jest.fn();
  connection.failStatementsMatching(/COMMIT/);

  await Promise.allSettled([
    database.runTransaction(async ({ onCommit }) => onCommit(callback)),
  ]);

  expect(callback).not.toHaveBeenCalled();
});

it("empties the write-ahead log after a deletion", async () => {
  await database.runDeletion(async () => {});

  expect(connection.statements.slice(-2)).toEqual([
    "COMMIT",
    "PRAGMA wal_checkpoint(TRUNCATE)",
  ]);
});

it("reports a committed deletion as done when its checkpoint fails", async () => {
  connection.failStatementsMatching(/wal_checkpoint/);

  await expect(database.runDeletion(async () => "deleted")).resolves.toBe(
    "deleted",
  );
});
