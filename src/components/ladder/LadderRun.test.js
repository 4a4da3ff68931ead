import { screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { createSampleNames } from "../../../dev/sampleNames";
import {
  openLadder,
  PATH_MS,
  runLadder,
  showAllResults,
  TURN_MS,
} from "../../../dev/testing/ladderActions";
import {
  advanceTime,
  getAlerts,
  getButton,
  getTextsByTestId,
  openTab,
  pressButton,
  pressButtonRapidly,
} from "../../../dev/testing/userActions";

const HIDDEN = { includeHiddenElements: true };
const ALL_PRIZES = ["Shop", "Dishes", "Cook"];

const getBoardPrizes = () => getTextsByTestId(/^prize-/, HIDDEN);

describe("playing all in turn", () => {
  it("keeps a prize covered until its path arrives", async () => {
    await runLadder();

    await advanceTime(PATH_MS - 1);

    expect(getBoardPrizes()).toEqual(["?", "?", "?"]);
  });

  it("uncovers only the prize that the first path reaches", async () => {
    await runLadder();

    await advanceTime(PATH_MS);

    expect(getBoardPrizes()).toEqual(["?", "Dishes", "?"]);
  });

  it("leaks no covered prize through text or labels", async () => {
    await runLadder();

    await advanceTime(TURN_MS);

    expect([
      ...screen.queryAllByText(/Cook|Shop/, HIDDEN),
      ...screen.queryAllByLabelText(/Cook|Shop/, HIDDEN),
    ]).toEqual([]);
  });

  it("lists the mapping after the last path", async () => {
    await runLadder();

    await advanceTime(3 * TURN_MS);

    expect(
      screen
        .getAllByLabelText(/Replay path$/)
        .map((row) => row.props.accessibilityLabel),
    ).toEqual([
      "Maya: Dishes. Replay path",
      "Leo: Cook. Replay path",
      "Priya: Shop. Replay path",
    ]);
  });

  it("moves the marker along the path", async () => {
    await runLadder();

    await advanceTime(PATH_MS / 2);

    // The path starts at y = 60.
    expect(
      screen.getByTestId("path-marker").props.jestAnimatedStyle.value
        .transform[1].translateY,
    ).toBeGreaterThan(70);
  });

  it("makes no React commit while a path is drawn", async () => {
    const handleRender = jest.fn();
    await runLadder({
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={handleRender}>
          {children}
        </Profiler>
      ),
    });
    await advanceTime(TURN_MS);
    handleRender.mockClear();

    await advanceTime(PATH_MS - 1);

    expect(handleRender).not.toHaveBeenCalled();
  });

  it("gives duplicate players separate prizes", async () => {
    await runLadder({ ladderInput: { players: ["Leo", "Leo", "Leo"] } });

    await advanceTime(TURN_MS + PATH_MS);

    expect(getBoardPrizes()).toEqual(["?", "Dishes", "Cook"]);
  });
});

describe("tapping to reveal", () => {
  it("tells a screen reader what to do next", async () => {
    const app = await runLadder({ ladderInput: { playMode: "tap" } });

    expect(app.getAnnouncements()).toEqual([
      "The ladder is ready. Choose a player to reveal.",
    ]);
  });

  it("uncovers only the tapped player's prize", async () => {
    await runLadder({ ladderInput: { playMode: "tap" } });

    await pressButton("Reveal Leo");
    await advanceTime(3 * TURN_MS);

    expect(getBoardPrizes()).toEqual(["?", "?", "Cook"]);
  });

  it("uncovers it at once with reduce motion", async () => {
    await runLadder({
      ladderInput: { playMode: "tap" },
      settings: { reduceMotion: true },
    });

    await pressButton("Reveal Leo");
    await advanceTime(1);

    expect(getBoardPrizes()).toEqual(["?", "?", "Cook"]);
  });
});

describe("a finished ladder", () => {
  it.each(["auto", "tap"])(
    "follows Show all results in %s mode",
    async (playMode) => {
      await runLadder({ ladderInput: { playMode } });

      await showAllResults();

      expect(getBoardPrizes()).toEqual(ALL_PRIZES);
    },
  );

  it("appears at once when the system reduces motion", async () => {
    const app = await openLadder();
    await app.setSystemReduceMotion(true);

    await pressButton("Run");

    expect(getBoardPrizes()).toEqual(ALL_PRIZES);
  });

  it.each([
    ["board", "Leo: Cook"],
    ["list", "Leo: Cook. Replay path"],
  ])("replays a path from the %s", async (_, buttonName) => {
    await runLadder();
    await showAllResults();

    await pressButton(buttonName);

    expect(screen.getByTestId("path-marker")).toBeOnTheScreen();
  });

  it("highlights a tapped path with reduce motion", async () => {
    await runLadder({ settings: { reduceMotion: true } });

    await pressButton("Leo: Cook");

    expect(screen.getByTestId("active-path")).toBeOnTheScreen();
  });

  it("saves a second result on Run again", async () => {
    const app = await runLadder();
    await showAllResults();

    await pressButton("Run again");

    expect(app.getSavedPayloads()).toHaveLength(2);
  });

  it("covers the prizes again on Run again", async () => {
    await runLadder();
    await showAllResults();

    await pressButton("Run again");

    expect(getBoardPrizes()).toEqual(["?", "?", "?"]);
  });

  it("returns to the entries on Edit", async () => {
    await runLadder();
    await showAllResults();

    await pressButton("Edit");

    expect(screen.getByLabelText("Prize 1")).toHaveDisplayValue("Cook");
  });
});

describe("a double tap on Run", () => {
  it("saves one result when it comes before the save ends", async () => {
    const app = await openLadder();

    await pressButtonRapidly("Run", 2);

    expect(app.getSavedPayloads()).toHaveLength(1);
  });

  it("does not press Run again", async () => {
    const app = await runLadder({ settings: { reduceMotion: true } });

    await pressButton("Run again");

    expect(app.getSavedPayloads()).toHaveLength(1);
  });

  it("does not press Show all results", async () => {
    await runLadder();

    await pressButton("Show all results");

    expect(getBoardPrizes()).toEqual(["?", "?", "?"]);
  });
});

describe.each([
  ["another tab", () => openTab("Coin"), () => openTab("Ladder")],
  [
    "the background",
    (app) => app.setAppState("background"),
    (app) => app.setAppState("active"),
  ],
])("a switch to %s in mid-run", (_, hideBoard, showBoard) => {
  it("pauses play", async () => {
    await hideBoard(await runLadder());

    await advanceTime(3 * TURN_MS);

    expect(getBoardPrizes()).toEqual(["?", "?", "?"]);
  });

  it("finishes with the same result after the return", async () => {
    const app = await runLadder();
    await hideBoard(app);
    await advanceTime(TURN_MS);

    await showBoard(app);
    await advanceTime(3 * TURN_MS);

    expect(getButton("Priya: Shop. Replay path")).toBeOnTheScreen();
  });
});

describe("a trial that ends during a run of eight", () => {
  beforeEach(async () => {
    const names = createSampleNames(8);
    const app = await runLadder({
      ladderInput: { players: names, prizes: names },
      randomValues: undefined,
    });
    await app.resumeAfterDays(8);
    await advanceTime(13_000);
  });

  it("lets the run finish", () => {
    expect(screen.getAllByLabelText(/Replay path$/)).toHaveLength(8);
  });

  it("explains the limit on Run again", async () => {
    await pressButton("Run again");

    expect(getAlerts()).toEqual([
      "A free ladder has up to 6 players. Remove 2 players to run it.",
    ]);
  });
});
