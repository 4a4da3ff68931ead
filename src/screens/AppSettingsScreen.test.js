import { screen } from "@testing-library/react-native";
import { seedHistory } from "../../dev/seedHistory";
import { renderApp } from "../../dev/testing/renderApp";
import { TEST_NOW } from "../../dev/testing/testStorage";
import {
  getAlerts,
  pressButton,
  selectOption,
  toggleSwitch,
} from "../../dev/testing/userActions";

let app;

beforeEach(async () => {
  app = await renderApp({
    state: { settings: {} },
    seedData: ({ storage, readRandomBytes }) =>
      seedHistory(storage, {
        resultCount: 512,
        readRandomBytes,
        now: TEST_NOW,
      }),
  });
  await pressButton("Settings");
});

describe("a switch", () => {
  it.each([
    ["Auto-speak results", true],
    ["Haptics", false],
    ["Reduce motion", true],
  ])("%s is %p after a toggle and a restart", async (name, checked) => {
    await toggleSwitch(name);

    await app.restartApp();
    await pressButton("Settings");

    expect(screen.getByRole("switch", { name, checked })).toBeOnTheScreen();
  });

  it("takes effect at once", async () => {
    await toggleSwitch("Reduce motion");
    await pressButton("Back");

    await pressButton("Roll");

    expect(screen.getByTestId("dice-total")).toBeOnTheScreen();
  });

  describe("whose write fails", () => {
    beforeEach(async () => {
      app.connection.failStatementsMatching(/app_state/);
      await toggleSwitch("Haptics");
    });

    it("returns to its stored position", () => {
      expect(screen.getByRole("switch", { name: "Haptics" })).toBeChecked();
    });

    it("shows a toast", () => {
      expect(getAlerts()).toEqual([
        "Couldn't save that. Check your free storage and try again.",
      ]);
    });
  });
});

describe("the speech rate", () => {
  it.each([
    ["Decrease speech rate", 0.5],
    ["Increase speech rate", 2],
  ])("stops after %s at %p", async (buttonName, expectedRate) => {
    await pressButton(buttonName, 5);

    expect(app.getSavedState("settings").speechRate).toBe(expectedRate);
  });

  it("applies to the sample", async () => {
    await pressButton("Decrease speech rate");

    await pressButton("Play a sample");

    expect(app.speechEngine.utterances[0].options.rate).toBe(0.75);
  });
});

describe("keeping the last 500 of 512 results", () => {
  beforeEach(() => selectOption("Keep the last 500"));

  it("says how many would be deleted", () => {
    expect(
      screen.getByText(/^This deletes 12 older results now/),
    ).toBeOnTheScreen();
  });

  it.each([
    ["Cancel", 512],
    ["Limit history", 500],
  ])("after %s leaves %i results", async (answer, expectedCount) => {
    await pressButton(answer);

    expect(app.connection.countRows("results")).toBe(expectedCount);
  });

  it("can be turned off again without a question", async () => {
    await pressButton("Limit history");

    await selectOption("Keep all");

    expect(screen.getByRole("radio", { name: "Keep all" })).toBeChecked();
  });
});

it("shows the version", () => {
  expect(screen.getByText("1.2.3")).toBeOnTheScreen();
});
