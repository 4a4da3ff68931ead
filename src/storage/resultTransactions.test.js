import * as fc from "fast-check";
import { SAMPLE_INPUTS } from "../../dev/sampleInputs";
import { createSampleNames } from "../../dev/sampleNames";
import { seedHistory } from "../../dev/seedHistory";
import { PROPERTY_OPTIONS } from "../../dev/testing/seededBytes";
import { createTestStorage, TEST_NOW } from "../../dev/testing/testStorage";
import { createValueSource } from "../domain/replay";
import { openStorage } from "./openStorage";

const getIdRange = (connection, tableName, columnName) =>
  connection.selectRows(
    `SELECT min(${columnName}) AS oldest, max(${columnName}) AS newest FROM ${tableName}`,
  )[0];

describe("recordResult", () => {
  it.each(Object.keys(SAMPLE_INPUTS))(
    "stores the %s result that it returns",
    async (tool) => {
      const { storage, saveResult } = await createTestStorage();

      const result = await saveResult(tool);

      expect(await storage.results.getResult(result.id)).toEqual(result);
    },
  );

  it("stores each draw with its rejected values", async () => {
    const { storage, saveResult } = await createTestStorage();

    await saveResult("dice", {
      input: { sides: 6, count: 1 },
      readRandomBytes: createValueSource([4294967295, 0x00001e10]),
    });

    expect(await storage.results.getResult("1")).toMatchObject({
      drawIds: ["1-0"],
      draws: [
        {
          id: "1-0",
          rangeSize: 6,
          bytesHex: "00001e10",
          rejected: [4294967295],
          accepted: 7696,
        },
      ],
    });
  });

  it("stores text that looks like SQL as text", async () => {
    const { storage, saveResult } = await createTestStorage();
    const names = ['Robert\'); DROP TABLE results; -- "?1"'];

    const { id } = await saveResult("order", { input: { names } });

    expect((await storage.results.getResult(id)).payload.picked).toEqual(names);
  });

  it.each([2, 200])(
    "saves an order of %i names in four statements",
    async (nameCount) => {
      const { connection, saveResult } = await createTestStorage();
      const initialCount = connection.statements.length;

      await saveResult("order", {
        input: { names: createSampleNames(nameCount) },
      });

      expect(connection.statements.length - initialCount).toBe(4);
    },
  );

  it("saves 200 overlapping results in call order", async () => {
    const { connection, saveResult } = await createTestStorage();
    const values = Array.from({ length: 200 }, (_, index) => index);

    await Promise.all(
      values.map((value) =>
        saveResult("number", { input: { min: value, max: value, count: 1 } }),
      ),
    );

    expect(
      connection
        .selectRows(
          "SELECT payload ->> 'min' AS value FROM results ORDER BY id",
        )
        .map((row) => row.value),
    ).toEqual(values);
  });

  it("keeps the coin tally equal to 200 overlapping flips", async () => {
    const { storage, saveResult } = await createTestStorage();

    const flips = await Promise.all(
      Array.from({ length: 200 }, () =>
        saveResult("coin", { stateKey: "coin" }),
      ),
    );

    const headCount = flips.filter(
      ({ payload }) => payload.face === "H",
    ).length;
    expect(storage.state.getValue("coin")).toMatchObject({
      tallyH: headCount,
      tallyT: 200 - headCount,
    });
  });

  it("yields each entry of a pool once across edits and restarts", async () => {
    const nameArbitrary = fc.constantFrom(...createSampleNames(5));
    const stepArbitrary = fc.record({
      addedNames: fc.array(nameArbitrary, { minLength: 1, maxLength: 3 }),
      restarts: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 6 }),
        async (steps) => {
          const { connection, readRandomBytes } = await createTestStorage();
          let storage = await openStorage(connection, TEST_NOW);
          let names = [];
          const drawnNames = [];
          const drawName = async () => {
            const input = { names, count: 1, noRepeat: true };
            const { payload } = await storage.recordResult({
              tool: "names",
              input,
              stateKey: "namePool/1",
              readRandomBytes,
              now: TEST_NOW,
            });
            drawnNames.push(...payload.picked);
          };

          for (const { addedNames, restarts } of steps) {
            names = [...names, ...addedNames].reverse();
            storage = restarts
              ? await openStorage(connection, TEST_NOW)
              : storage;
            await drawName();
          }
          while (drawnNames.length < names.length) {
            await drawName();
          }

          expect(drawnNames.sort()).toEqual(names.sort());
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe("retention", () => {
  const createHistory = async (resultCount) => {
    const testStorage = await createTestStorage();
    await seedHistory(testStorage.storage, {
      resultCount,
      readRandomBytes: testStorage.readRandomBytes,
      now: TEST_NOW,
    });
    return testStorage;
  };

  it("keeps every result by default", async () => {
    const { connection, saveResult } = await createHistory(500);

    await saveResult("dice");

    expect(connection.countRows("results")).toBe(501);
  });

  it("of 500 deletes the oldest results when it is set", async () => {
    const { connection, storage } = await createHistory(510);

    await storage.setRetention(500);

    expect(getIdRange(connection, "results", "id")).toEqual({
      oldest: 11,
      newest: 510,
    });
  });

  it.each([
    ["results", "id"],
    ["draws", "result_id"],
  ])("of 500 prunes %s on each save", async (tableName, columnName) => {
    const { connection, storage, saveResult } = await createHistory(500);
    await storage.setRetention(500);

    await saveResult("dice");

    expect(getIdRange(connection, tableName, columnName)).toEqual({
      oldest: 2,
      newest: 501,
    });
  });

  it("of 500 rolls the save back when pruning fails", async () => {
    const { connection, storage, saveResult } = await createHistory(500);
    await storage.setRetention(500);
    connection.failStatementsMatching(/DELETE FROM results/);

    await Promise.allSettled([saveResult("dice")]);

    expect(getIdRange(connection, "results", "id")).toEqual({
      oldest: 1,
      newest: 500,
    });
  });
});
