import { createForcedRecorder } from "../../dev/testing/seededBytes";
import {
  createDrawRecorder,
  getRejectionLimit,
  RandomSourceError,
} from "./random";

const LIMITS = [
  [3, 4294967295],
  [6, 4294967292],
  [1000, 4294967000],
  [2_000_000_001, 4000000002],
];

describe("getRejectionLimit", () => {
  it.each([...LIMITS, [2, 2 ** 32]])(
    "for a range of %i is %i",
    (rangeSize, expectedLimit) => {
      expect(getRejectionLimit(rangeSize)).toBe(expectedLimit);
    },
  );
});

describe("createDrawRecorder", () => {
  it.each(LIMITS)(
    "accepts limit - 1 as the top value of a range of %i",
    (rangeSize, limit) => {
      expect(createForcedRecorder([limit - 1]).drawInteger(rangeSize)).toBe(
        rangeSize - 1,
      );
    },
  );

  it.each(LIMITS)(
    "rejects a value equal to the limit of a range of %i",
    (rangeSize, limit) => {
      const { drawInteger, draws } = createForcedRecorder([limit, 1]);

      drawInteger(rangeSize);

      expect(draws).toEqual([
        { rangeSize, bytesHex: "00000001", rejected: [limit], accepted: 1 },
      ]);
    },
  );

  it("reads four bytes big-endian", () => {
    const { drawInteger, draws } = createDrawRecorder(() =>
      Uint8Array.of(0x9f, 0x3a, 0xc2, 0x14),
    );

    drawInteger(6);

    expect(draws[0]).toMatchObject({
      bytesHex: "9f3ac214",
      accepted: 2671428116,
    });
  });

  it("records rejected values with the draw that they precede", () => {
    const { drawInteger, draws } = createForcedRecorder([
      0, 4294967295, 4294967293, 0,
    ]);

    drawInteger(6);
    drawInteger(6);

    expect(draws.map((draw) => draw.rejected)).toEqual([
      [],
      [4294967295, 4294967293],
    ]);
  });

  it.each([0, -1, 1.5, NaN, 2 ** 32 + 1])(
    "throws for a rangeSize of %p",
    (rangeSize) => {
      expect(() => createForcedRecorder([0]).drawInteger(rangeSize)).toThrow(
        /^rangeSize must be/,
      );
    },
  );

  it("throws RandomSourceError when the byte source throws", () => {
    expect(() => createForcedRecorder([]).drawInteger(6)).toThrow(
      RandomSourceError,
    );
  });
});
