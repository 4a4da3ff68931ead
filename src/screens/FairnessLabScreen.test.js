import { screen } from "@testing-library/react-native";
import { createSampleNames } from "../../dev/sampleNames";
import { renderApp } from "../../dev/testing/renderApp";
import { createSeededByteSource } from "../../dev/testing/seededBytes";
import {
  advanceTime,
  enterNames,
  getAlerts,
  pressButton,
  selectOption,
} from "../../dev/testing/userActions";

describe("This result", () => {
  const checkOrder = async (names) => {
    await renderApp({ tab: "Pick" });
    await selectOption("Order");
    await enterNames(names.join("\n"));
    await pressButton("Shuffle");
    await pressButton("Fairness");
  };

  it("shows a rejected value with the limit that it reached", async () => {
    await renderApp({ randomValues: [4294967295, 2, 4] });
    await pressButton("Roll");

    await pressButton("Fairness");

    expect(
      screen.getByText(
        /^Rejected 4,294,967,295: it reached the limit of 4,294,967,292/,
      ),
    ).toBeOnTheScreen();
  });

  it("reports a payload that was altered in the database", async () => {
    const app = await renderApp();
    await pressButton("Roll");
    app.connection.selectRows(
      "UPDATE results SET payload = json_set(payload, '$.total', 99)",
    );

    await pressButton("Fairness");

    expect(screen.getByText("This result doesn't match")).toBeOnTheScreen();
  });

  it("says so when the result has been deleted", async () => {
    const app = await renderApp();
    await pressButton("Roll");
    app.connection.selectRows("DELETE FROM results");

    await pressButton("Fairness");

    expect(screen.getByText("This result was deleted")).toBeOnTheScreen();
  });

  it("says why a result has no draws", async () => {
    await checkOrder(["Maya"]);

    expect(
      screen.getByText(/^One name has only one possible order/),
    ).toBeOnTheScreen();
  });

  it("mounts only the first few of 199 draws", async () => {
    await checkOrder(createSampleNames(200));

    expect(screen.getAllByTestId("draw-card")).toHaveLength(6);
  });
});

describe("Test the odds", () => {
  const openOddsTests = async (options) => {
    const app = await renderApp(options);
    await pressButton("Settings");
    await pressButton("Fairness Lab");
    return app;
  };

  const runTest = async (buttonName) => {
    await pressButton(buttonName);
    await advanceTime(250);
  };

  /** 10,000 values that cycle through `cycleLength` remainders. */
  const createCyclicValues = (cycleLength) =>
    Array.from({ length: 10_000 }, (_, index) => index % cycleLength);

  it("tabulates each face with its expected count", async () => {
    await openOddsTests({ randomValues: createCyclicValues(2) });
    await selectOption("d4");

    await runTest("Run 10,000 test rolls");

    expect(
      screen.getAllByLabelText(/^Face/).map((row) => row.props["aria-label"]),
    ).toEqual([
      "Face: 1, Rolled: 5,000, Expected: 2,500",
      "Face: 2, Rolled: 5,000, Expected: 2,500",
      "Face: 3, Rolled: 0, Expected: 2,500",
      "Face: 4, Rolled: 0, Expected: 2,500",
    ]);
  });

  it.each([
    [6, "Within the usual range"],
    [5, "Outside the usual range"],
  ])(
    "rates a d6 that shows %i faces as %s",
    async (faceCount, expectedVerdict) => {
      await openOddsTests({ randomValues: createCyclicValues(faceCount) });

      await runTest("Run 10,000 test rolls");

      expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
    },
  );

  it("describes both ladder heat maps in text", async () => {
    await openOddsTests();

    await runTest("Run 10,000 ladders");

    expect(
      screen
        .getAllByLabelText(/^Heat map/)
        .map((heatMap) => heatMap.props["aria-label"]),
    ).toEqual([
      expect.stringMatching(/Fairfall: 11\.\d% to 13\.\d%$/),
      expect.stringMatching(/No prize shuffle: 0\.\d% to 3\d\.\d%$/),
    ]);
  });

  it("shows progress after the first batch", async () => {
    await openOddsTests();

    await pressButton("Run 10,000 test rolls");

    expect(
      screen.getByRole("progressbar", { name: "Progress" }),
    ).toHaveAccessibilityValue({ now: 10 });
  });

  it("stops when the screen closes", async () => {
    const readRandomBytes = jest.fn(createSeededByteSource());
    await openOddsTests({ services: { readRandomBytes } });
    await pressButton("Run 10,000 test rolls");

    await pressButton("Back");
    await advanceTime(250);

    expect(readRandomBytes).toHaveBeenCalledTimes(1000);
  });

  it("saves nothing", async () => {
    const app = await openOddsTests();
    const initialTables = app.connection.dumpTables();

    await runTest("Run 10,000 test rolls");

    expect(app.connection.dumpTables()).toEqual(initialTables);
  });

  it("shows a toast when the byte source throws", async () => {
    await openOddsTests({ randomValues: [] });

    await runTest("Run 10,000 test rolls");

    expect(getAlerts()).toEqual([
      expect.stringContaining("random source didn't respond"),
    ]);
  });
});
