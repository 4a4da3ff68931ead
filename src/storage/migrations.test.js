import { MemoryConnection } from "../../dev/testing/MemoryConnection";
import { createDatabase } from "./database";
import { migrateDatabase } from "./migrations";

const CREATE_ITEMS =
  "CREATE TABLE items (value TEXT); INSERT INTO items VALUES ('kept')";
const ADD_COLUMN = "ALTER TABLE items ADD COLUMN rank INTEGER DEFAULT 1";

let connection;
let database;

beforeEach(async () => {
  connection = await MemoryConnection.open();
  database = createDatabase(connection);
  await migrateDatabase(database, [CREATE_ITEMS]);
});

it("applies only the pending migrations", async () => {
  await migrateDatabase(database, [CREATE_ITEMS, ADD_COLUMN]);

  expect(connection.dumpTables()).toEqual({
    items: [{ value: "kept", rank: 1 }],
  });
});

it("leaves the database unchanged when a migration fails", async () => {
  await Promise.allSettled([
    migrateDatabase(database, [CREATE_ITEMS, ADD_COLUMN, "NOT SQL"]),
  ]);

  expect(
    connection.selectRows("SELECT * FROM items, pragma_user_version"),
  ).toEqual([{ value: "kept", user_version: 1 }]);
});

it("refuses a database from a later release", async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow(
    "user_version 1 exceeds the supported schema version 0",
  );
});
