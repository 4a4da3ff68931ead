import * as fc from "fast-check";
import { generateLadder } from "../../src/domain/ladder";
import { createSampleNames } from "../sampleNames";
import { createSeededRecorder } from "./seededBytes";

/** A fast-check arbitrary of LadderPayloads with 2 to 12 players. Prize n is named after player n. */
export const ladderArbitrary = fc
  .tuple(fc.integer({ min: 2, max: 12 }), fc.integer())
  .map(([playerCount, seed]) => {
    const names = createSampleNames(playerCount);
    return generateLadder(
      { players: names, prizes: names },
      createSeededRecorder(seed).drawInteger,
    );
  });
