import { openStorage } from "../../src/storage/openStorage";
import { SAMPLE_INPUTS } from "../sampleInputs";
import { MemoryConnection } from "./MemoryConnection";
import { createSeededByteSource } from "./seededBytes";

/** A Friday evening in the machine's time zone. */
export const TEST_NOW = new Date(2027, 0, 8, 19, 42);

/** The app's storage on in-memory SQLite. `saveResult(tool)` records a sample result. */
export const createTestStorage = async ({ installedAt = TEST_NOW } = {}) => {
  const connection = await MemoryConnection.open();
  const storage = await openStorage(connection, installedAt);
  const readRandomBytes = createSeededByteSource("storage");
  const saveResult = (tool, request) =>
    storage.recordResult({
      tool,
      input: SAMPLE_INPUTS[tool],
      readRandomBytes,
      now: TEST_NOW,
      ...request,
    });
  return { connection, storage, readRandomBytes, saveResult };
};
