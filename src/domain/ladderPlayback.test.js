import * as fc from "fast-check";
import { PROPERTY_OPTIONS } from "../../dev/testing/seededBytes";
import {
  createPlayback,
  getPlaybackTiming,
  reducePlayback,
} from "./ladderPlayback";

const ELAPSE = { type: "phaseElapsed" };
const SHOW_ALL = { type: "allRequested" };
const HIDE = { type: "visibilityChanged", isVisible: false };
const SHOW = { type: "visibilityChanged", isVisible: true };
const createSelection = (playerIndex) => ({
  type: "playerSelected",
  playerIndex,
});

const applyEvents = (mode, events) =>
  events.reduce(reducePlayback, createPlayback({ playerCount: 3, mode }));

describe("auto mode", () => {
  it("starts on the first player's path with nothing revealed", () => {
    expect(applyEvents("auto", [])).toMatchObject({
      phase: "tracing",
      activePlayer: 0,
      revealedPlayers: [],
    });
  });

  it("reveals a player when their path arrives", () => {
    expect(applyEvents("auto", [ELAPSE])).toMatchObject({
      phase: "arrived",
      revealedPlayers: [0],
    });
  });

  it("starts the next path after an arrival", () => {
    expect(applyEvents("auto", [ELAPSE, ELAPSE])).toMatchObject({
      phase: "tracing",
      activePlayer: 1,
    });
  });

  it("finishes with each player revealed once, whatever happens on the way", () => {
    const eventArbitrary = fc.constantFrom(
      ELAPSE,
      SHOW_ALL,
      HIDE,
      SHOW,
      ...[0, 1, 2].map(createSelection),
    );

    fc.assert(
      fc.property(fc.array(eventArbitrary), (events) => {
        const { phase, revealedPlayers } = applyEvents("auto", [
          ...events,
          SHOW,
          ...new Array(8).fill(ELAPSE),
        ]);

        expect([phase, [...revealedPlayers].sort()]).toEqual([
          "finished",
          [0, 1, 2],
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe("tap mode", () => {
  it("reveals nothing until a player is selected", () => {
    expect(applyEvents("tap", [ELAPSE, ELAPSE])).toMatchObject({
      phase: "waiting",
      revealedPlayers: [],
    });
  });

  it("waits again after each reveal", () => {
    expect(
      applyEvents("tap", [createSelection(2), ELAPSE, ELAPSE]),
    ).toMatchObject({ phase: "waiting", revealedPlayers: [2] });
  });

  it("finishes after the last reveal", () => {
    const events = [2, 0, 1].flatMap((playerIndex) => [
      createSelection(playerIndex),
      ELAPSE,
      ELAPSE,
    ]);

    expect(applyEvents("tap", events)).toMatchObject({
      phase: "finished",
      revealedPlayers: [2, 0, 1],
    });
  });
});

describe("selection during a path", () => {
  it("of another player completes the current path and starts theirs", () => {
    expect(applyEvents("auto", [createSelection(2)])).toMatchObject({
      phase: "tracing",
      activePlayer: 2,
      revealedPlayers: [0],
    });
  });

  it("of the active player changes nothing", () => {
    expect(applyEvents("auto", [createSelection(0)])).toEqual(
      applyEvents("auto", []),
    );
  });
});

describe("finished board", () => {
  it.each(["auto", "tap"])(
    "follows a request for all results in %s mode",
    (mode) => {
      expect(applyEvents(mode, [SHOW_ALL])).toMatchObject({
        phase: "finished",
        revealedPlayers: [0, 1, 2],
      });
    },
  );

  it("replays a selected player's path", () => {
    expect(applyEvents("instant", [createSelection(1)])).toMatchObject({
      phase: "replaying",
      activePlayer: 1,
    });
  });

  it("keeps a replayed path highlighted", () => {
    expect(applyEvents("instant", [createSelection(1), ELAPSE])).toMatchObject({
      phase: "finished",
      activePlayer: 1,
    });
  });
});

describe("hidden board", () => {
  it("does not advance", () => {
    expect(applyEvents("auto", [HIDE, ELAPSE]).revealedPlayers).toEqual([]);
  });
});

describe("getPlaybackTiming", () => {
  it("draws a path in 1.5 s with few players", () => {
    expect(getPlaybackTiming(4).pathMs).toBe(1500);
  });

  it("plays 12 paths within 12 s", () => {
    const { pathMs, arrivalMs } = getPlaybackTiming(12);

    expect(12 * (pathMs + arrivalMs)).toBeLessThanOrEqual(12_000);
  });
});
