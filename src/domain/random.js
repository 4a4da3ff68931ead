import { assertIntegerInRange } from "./validation";

export const UINT32_VALUE_COUNT = 2 ** 32;
const BYTES_PER_VALUE = 4;

const HEX_BY_BYTE = Array.from({ length: 256 }, (_, byte) =>
  byte.toString(16).padStart(2, "0"),
);

export class RandomSourceError extends Error {
  name = "RandomSourceError";
}

/** The smallest uint32 that is rejected for `rangeSize`. */
export const getRejectionLimit = (rangeSize) =>
  Math.floor(UINT32_VALUE_COUNT / rangeSize) * rangeSize;

const readValueBytes = (readRandomBytes) => {
  try {
    return readRandomBytes(BYTES_PER_VALUE);
  } catch (cause) {
    throw new RandomSourceError("readRandomBytes threw", { cause });
  }
};

const decodeUint32 = (bytes) =>
  ((bytes[0] << 24) | (bytes[1] << 16) | (bytes[2] << 8) | bytes[3]) >>> 0;

const encodeHex = (bytes) =>
  HEX_BY_BYTE[bytes[0]] +
  HEX_BY_BYTE[bytes[1]] +
  HEX_BY_BYTE[bytes[2]] +
  HEX_BY_BYTE[bytes[3]];

/**
 * `drawInteger(rangeSize)` returns an unbiased integer in [0, rangeSize) by
 * rejection sampling and appends its record to `draws`. It throws
 * RandomSourceError if `readRandomBytes` throws.
 */
export const createDrawRecorder = (readRandomBytes) => {
  const draws = [];

  const drawInteger = (rangeSize) => {
    assertIntegerInRange("rangeSize", rangeSize, 1, UINT32_VALUE_COUNT);
    const limit = getRejectionLimit(rangeSize);
    const rejected = [];
    while (true) {
      const bytes = readValueBytes(readRandomBytes);
      const value = decodeUint32(bytes);
      if (value < limit) {
        draws.push({
          rangeSize,
          bytesHex: encodeHex(bytes),
          rejected,
          accepted: value,
        });
        return value % rangeSize;
      }
      rejected.push(value);
    }
  };

  return { drawInteger, draws };
};
