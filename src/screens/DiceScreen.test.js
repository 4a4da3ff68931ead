import {
  fireEvent,
  fireEventAsync,
  screen,
} from "@testing-library/react-native";
import { Modal, TextInput } from "react-native";
import { renderApp } from "../../dev/testing/renderApp";
import {
  advanceTime,
  getAlerts,
  getButton,
  pressButton,
  pressButtonRapidly,
  selectOption,
  typeText,
} from "../../dev/testing/userActions";
import { STATE_KEYS } from "../config/stateKeys";

describe("rolling", () => {
  it.each(["Roll", "Roll the dice"])(
    "shows the breakdown after %s",
    async (buttonName) => {
      await renderApp({ randomValues: [2, 4] });

      await pressButton(buttonName);

      expect(screen.getByText("3 + 5 = 8")).toBeOnTheScreen();
    },
  );

  it.each([
    [599, 0],
    [600, 1],
  ])(
    "%i ms into the tumble shows %i totals",
    async (elapsedMs, expectedCount) => {
      await renderApp({ settings: { reduceMotion: false } });
      await pressButton("Roll");

      await advanceTime(elapsedMs);

      expect(screen.queryAllByTestId("dice-total")).toHaveLength(expectedCount);
    },
  );

  it("saves each of several rapid taps in order", async () => {
    const app = await renderApp({ randomValues: [0, 0, 1, 1, 2, 2] });

    await pressButtonRapidly("Roll", 3);

    expect(app.getSavedPayloads().map(({ total }) => total)).toEqual([2, 4, 6]);
  });

  it("shows the last of several rapid taps", async () => {
    await renderApp({ randomValues: [0, 0, 1, 1, 2, 2] });

    await pressButtonRapidly("Roll", 3);

    expect(screen.getByTestId("dice-total")).toHaveTextContent("6");
  });

  it("numbers an identical second roll", async () => {
    await renderApp({ randomValues: [2, 4, 2, 4] });

    await pressButton("Roll", 2);

    expect(screen.getByText("2d6 · Roll 2")).toBeOnTheScreen();
  });
});

describe("the setup", () => {
  it("is restored after a restart", async () => {
    const app = await renderApp();
    await selectOption("d20");
    await pressButton("Increase dice count");

    await app.restartApp();

    expect(screen.getByText("3d20")).toBeOnTheScreen();
  });

  it("jumps to the limit on a long press of the stepper", async () => {
    await renderApp();

    await fireEventAsync(getButton("Increase dice count"), "longPress");

    expect(screen.getByText("12d6")).toBeOnTheScreen();
  });

  it("is clamped when the trial ends", async () => {
    const app = await renderApp({
      state: { [STATE_KEYS.diceInput]: { sides: 37, count: 12 } },
    });
    await app.resumeAfterDays(8);

    await pressButton("Roll");

    expect(app.getSavedPayloads()).toMatchObject([{ sides: 6, count: 6 }]);
  });
});

describe("the custom sheet", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("Custom");
  });

  it.each(["1", "0", "1001", "3.5", ""])("refuses %j", async (text) => {
    await typeText("Number of sides", text);
    await pressButton("Use this die");

    expect(getAlerts()).toEqual([
      expect.stringMatching(/^Enter a whole number/),
    ]);
  });

  it.each(["37", " 37 "])("accepts %j", async (text) => {
    await typeText("Number of sides", text);
    await pressButton("Use this die");

    expect(screen.getByText("2d37")).toBeOnTheScreen();
  });

  it("focuses its field when shown", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), "show");

    expect(
      TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"],
    ).toBe("Number of sides");
  });

  it("closes on Android Back", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(screen.queryByText("Custom die")).toBeNull();
  });
});

describe("options on the free tier", () => {
  const rollWithAdvantage = async () => {
    await pressButton("Highest");
    await typeText("Modifier", "5");
    await pressButton("Use 2d6 highest + 5");
    await pressButton("Roll");
  };

  beforeEach(async () => {
    await renderApp({ tier: "free", randomValues: [2, 5] });
    await pressButton("Options");
  });

  it("count only the kept dice and the modifier", async () => {
    await rollWithAdvantage();

    expect(screen.getByText("6 + 5 = 11")).toBeOnTheScreen();
  });

  it("mark an uncounted die", async () => {
    await rollWithAdvantage();

    expect(screen.getByLabelText("3, not counted")).toBeOnTheScreen();
  });

  it("clear with one tap", async () => {
    await rollWithAdvantage();

    await pressButton("Clear options");

    expect(screen.getByText("2d6")).toBeOnTheScreen();
  });

  it("step the modifier below zero", async () => {
    await pressButton("Decrease modifier", 2);

    expect(getButton("Use 2d6 − 2")).toBeEnabled();
  });

  it("refuse a modifier of 100", async () => {
    await typeText("Modifier", "100");

    expect(getAlerts()).toEqual(["Enter a whole number from −99 to 99."]);
  });
});
