import { screen } from "@testing-library/react-native";
import { createSampleNames } from "../../dev/sampleNames";
import { renderApp } from "../../dev/testing/renderApp";
import {
  advanceTime,
  enterNames,
  getAlerts,
  getButton,
  getTextsByTestId,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from "../../dev/testing/userActions";

const getItems = () => getTextsByTestId("pick-item");

const openMode = async (modeLabel, options) => {
  const app = await renderApp({ tab: "Pick", ...options });
  await selectOption(modeLabel);
  return app;
};

describe("Number", () => {
  it("draws from a range typed as people write it", async () => {
    await openMode("Number", { randomValues: [0, 1005] });
    await typeText("Min", "−5");
    await typeText("Max", "1 000");
    await typeText("How many", "2");

    await pressButton("Draw");

    expect(getItems()).toEqual(["−5", "1,000"]);
  });

  it("names the field of an invalid value", async () => {
    await openMode("Number");

    await typeText("Max", "1e3");

    expect(getAlerts()).toEqual([
      "Max: Use digits only, with no letters or symbols.",
    ]);
  });

  it("disables Draw for an invalid value", async () => {
    await openMode("Number");

    await typeText("Max", "1,5");

    expect(getButton("Draw")).toBeDisabled();
  });

  it.each([
    [449, []],
    [450, ["42"]],
  ])("%i ms into the reveal shows %j", async (elapsedMs, expectedItems) => {
    await openMode("Number", {
      randomValues: [41],
      settings: { reduceMotion: false },
    });
    await pressButton("Draw");

    await advanceTime(elapsedMs);

    expect(getItems()).toEqual(expectedItems);
  });

  it("keeps its result while another mode is shown", async () => {
    await openMode("Number", { randomValues: [41] });
    await pressButton("Draw");

    await selectOption("Order");
    await selectOption("Number");

    expect(getItems()).toEqual(["42"]);
  });
});

describe("the list", () => {
  const typeNames = async (text) => {
    await openMode("Names");
    await pressButton("Add names");
    await typeText("Names, one per line", text);
  };

  it("counts names as they are typed", async () => {
    await typeNames("Maya\n\nLeo\n");

    expect(screen.getByText("2 of 200")).toBeOnTheScreen();
  });

  it("removes duplicates with one tap", async () => {
    await typeNames("Maya\nLeo\nmaya");

    await pressButton("Remove extras");

    expect(screen.getByLabelText("Names, one per line")).toHaveProp(
      "value",
      "Maya\nLeo",
    );
  });

  it("splits a single line on request", async () => {
    await typeNames("Maya, Leo; Priya");

    await pressButton("Split it");

    expect(screen.getByLabelText("Names, one per line")).toHaveProp(
      "value",
      "Maya\nLeo\nPriya",
    );
  });

  it("is shared by the list modes", async () => {
    await openMode("Names");
    await enterNames("Maya\nLeo");

    await selectOption("Order");

    expect(getButton("Edit names: 2 names")).toBeOnTheScreen();
  });

  it("keeps text over the limit whole across a restart", async () => {
    const text = createSampleNames(201).join("\n");
    const app = await openMode("Names");
    await enterNames(text);

    await app.restartApp();
    await pressButton(/^Edit names/);

    expect(screen.getByLabelText("Names, one per line")).toHaveProp(
      "value",
      text,
    );
  });
});

describe("Names with no repeats, after Maya is drawn", () => {
  let app;

  beforeEach(async () => {
    app = await openMode("Names", { randomValues: [0, 0, 0] });
    await enterNames("Maya\nLeo\nPriya");
    await toggleSwitch("No repeats");
    await pressButton("Draw");
  });

  it("lists the drawn name", () => {
    expect(screen.getByText("Drawn: Maya")).toBeOnTheScreen();
  });

  it("keeps the pool across a restart", async () => {
    await app.restartApp();

    expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
  });

  it("adds a new name to the pool", async () => {
    await enterNames("Jun\nMaya\nLeo\nPriya");

    expect(screen.getByText("3 of 4 left")).toBeOnTheScreen();
  });

  it("treats a name that is removed and later added again as new", async () => {
    await enterNames("Leo\nPriya");

    await enterNames("Leo\nPriya\nMaya");

    expect(screen.getByText("3 of 3 left")).toBeOnTheScreen();
  });

  it("draws several distinct winners at once", async () => {
    await pressButton("Increase names to draw");

    await pressButton("Draw");

    expect(getItems()).toEqual(["Leo", "Priya"]);
  });

  it("refuses more winners than remain", async () => {
    await pressButton("Increase names to draw", 2);

    await pressButton("Draw");

    expect(getAlerts()).toEqual([
      "Only 2 names left. Draw fewer or reset the pool.",
    ]);
  });

  it("refills the pool on Reset pool", async () => {
    await pressButton("Reset pool");

    expect(screen.getByText("3 of 3 left")).toBeOnTheScreen();
  });

  it("opens on All names drawn when the pool is empty", async () => {
    await pressButton("Draw", 2);

    await app.restartApp();

    expect(screen.getByText("All names drawn")).toBeOnTheScreen();
  });
});

describe("Teams by size", () => {
  beforeEach(async () => {
    await openMode("Teams");
    await enterNames(createSampleNames(7).join("\n"));
    await selectOption("Team size");
  });

  it("previews the sizes", () => {
    expect(screen.getByText("3 teams of 2 and 1 team of 1")).toBeOnTheScreen();
  });

  it("makes the previewed teams", async () => {
    await pressButton("Make Teams");

    expect(getItems().map((team) => team.split(", ").length)).toEqual([
      2, 2, 2, 1,
    ]);
  });
});

describe("an Order of 200 names", () => {
  let app;

  beforeEach(async () => {
    app = await openMode("Order");
    await enterNames(createSampleNames(200).join("\n"));
    await pressButton("Shuffle");
  });

  it("starts with the first ten", () => {
    expect(getItems()).toEqual(app.getSavedPayloads()[0].picked.slice(0, 10));
  });

  it("expands to the whole order", async () => {
    await pressButton("Show all 200");

    expect(getItems()).toEqual(app.getSavedPayloads()[0].picked);
  });
});
