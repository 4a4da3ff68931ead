import { createCipheriv, createHash } from "node:crypto";
import { createDrawRecorder } from "../../src/domain/random";
import { createValueSource } from "../../src/domain/replay";
import { createRandomByteReader } from "../../src/services/randomBytes";

/** Parameters for `fc.assert`, so that property tests are repeatable and quick. */
export const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 100 };

/** A repeatable `readRandomBytes`: the AES-CTR keystream for `seed`. */
export const createSeededByteSource = (seed = 1) => {
  const key = createHash("sha256").update(String(seed)).digest();
  const cipher = createCipheriv("aes-256-ctr", key, new Uint8Array(16));
  return createRandomByteReader((buffer) =>
    buffer.set(cipher.update(new Uint8Array(buffer.length))),
  );
};

export const createSeededRecorder = (seed) =>
  createDrawRecorder(createSeededByteSource(seed));

/** A draw recorder that reads exactly the given uint32 `values`. */
export const createForcedRecorder = (values) =>
  createDrawRecorder(createValueSource(values));
