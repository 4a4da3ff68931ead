import { createTestStorage } from "../../dev/testing/testStorage";

let connection;
let storage;
let saveResult;

const listIds = async (query) =>
  (
    await storage.results.listResults({
      tool: null,
      beforeId: null,
      pageSize: 10,
      ...query,
    })
  ).map(({ id }) => id);

beforeEach(async () => {
  ({ connection, storage, saveResult } = await createTestStorage());
  for (const tool of ["dice", "ladder", "dice", "coin"]) {
    await saveResult(tool);
  }
});

describe("listResults", () => {
  it("orders by insertion when the clock has moved back", async () => {
    await saveResult("dice", { now: new Date(2020, 0, 1) });

    expect(await listIds()).toEqual(["5", "4", "3", "2", "1"]);
  });

  it("returns the page before an id", async () => {
    expect(await listIds({ beforeId: "4", pageSize: 2 })).toEqual(["3", "2"]);
  });

  it("filters by tool", async () => {
    expect(await listIds({ tool: "dice" })).toEqual(["3", "1"]);
  });

  it.each([null, "dice"])(
    "reads a page of tool %p with a single index search",
    async (tool) => {
      await listIds({ tool });

      expect(
        connection
          .selectRows(`EXPLAIN QUERY PLAN ${connection.statements.at(-1)}`)
          .map((step) => step.detail),
      ).toEqual([expect.stringMatching(/^SEARCH results USING/)]);
    },
  );
});

describe.each([
  ["deleteResult", () => storage.results.deleteResult("2")],
  ["clearResults", () => storage.results.clearResults()],
  ["setRetention", () => storage.setRetention(1)],
])("%s", (_, deleteLadder) => {
  it("leaves no orphan draw", async () => {
    await deleteLadder();

    expect(
      connection.selectRows(
        "SELECT * FROM draws WHERE result_id NOT IN (SELECT id FROM results)",
      ),
    ).toEqual([]);
  });

  it("erases deleted names from the database file", async () => {
    await deleteLadder();

    expect(Buffer.from(connection.exportFile()).includes("Priya")).toBe(false);
  });
});

describe("restoreResult", () => {
  it("brings a result back whole after later saves", async () => {
    const deletedResult = await storage.results.deleteResult("4");
    await saveResult("order");

    await storage.results.restoreResult(deletedResult);

    expect(await storage.results.getResult("4")).toEqual(deletedResult);
  });
});

describe("clearResults", () => {
  it("leaves setups, name pools and the coin tally alone", async () => {
    await saveResult("coin", { stateKey: "coin" });
    await saveResult("names", { stateKey: "namePool/unsaved" });
    await storage.setups.saveSetup({
      name: "Quiz",
      mode: "dice",
      config: {},
      updatedAt: "2027-01-08",
    });
    const initialTables = connection.dumpTables();

    await storage.results.clearResults();

    expect(connection.dumpTables()).toEqual({
      ...initialTables,
      results: [],
      draws: [],
    });
  });
});
