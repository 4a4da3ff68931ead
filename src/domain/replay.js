import isDeepEqual from "fast-deep-equal";
import { createDrawRecorder } from "./random";
import { TOOLS } from "./tools";

/** A byte source that yields each uint32 of `values`, big-endian, and then throws. */
export const createValueSource = (values) => {
  let readCount = 0;
  return () => {
    if (readCount === values.length) {
      throw new RangeError(`All ${values.length} values have been read`);
    }
    const value = values[readCount];
    readCount += 1;
    return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
  };
};

/** A draw recorder that reads the stored values of `draws`, rejected ones included. */
export const createReplayRecorder = (draws) =>
  createDrawRecorder(
    createValueSource(
      draws.flatMap(({ rejected, accepted }) => [...rejected, accepted]),
    ),
  );

const omitId = ({ id, ...draw }) => draw;

/**
 * Whether the tool's own function, fed the result's stored input and values,
 * reproduces both its payload and its draw records.
 */
export const verifyResult = ({ tool, input, payload, draws }) => {
  const recorder = createReplayRecorder(draws);
  try {
    const replayedPayload = TOOLS[tool].createPayload(
      input,
      recorder.drawInteger,
    );
    return (
      isDeepEqual(replayedPayload, payload) &&
      isDeepEqual(recorder.draws, draws.map(omitId))
    );
  } catch {
    // A record that cannot be replayed, such as one with missing draws, is a mismatch.
    return false;
  }
};
