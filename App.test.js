import { screen } from "@testing-library/react-native";
import { renderApp } from "./dev/testing/renderApp";
import {
  getButton,
  getScreenTitle,
  openTab,
  pressButton,
} from "./dev/testing/userActions";

describe("start-up", () => {
  it("opens on Dice", async () => {
    await renderApp();

    expect(getScreenTitle()).toBe("Dice");
  });

  it.each([
    ["is open", 1, {}],
    ["is still opening", 0, { openDatabase: () => new Promise(() => {}) }],
    [
      "has failed to open",
      1,
      { openDatabase: () => Promise.reject(new Error("SQLITE_CANTOPEN")) },
    ],
  ])(
    "with a database that %s hides the splash screen %i times",
    async (_, expectedCount, services) => {
      const app = await renderApp({ services });

      expect(app.services.hideSplashScreen).toHaveBeenCalledTimes(
        expectedCount,
      );
    },
  );
});

describe("a database that does not open", () => {
  let app;

  beforeEach(async () => {
    app = await renderApp({
      seedData: ({ saveResult }) => saveResult("teams"),
    });
    app.connection.failStatementsMatching(/user_version/);
    await app.restartApp();
  });

  it("is explained", () => {
    expect(getScreenTitle()).toBe("Couldn't open your saved data");
  });

  it("still holds its results after Retry", async () => {
    app.connection.stopFailing();

    await pressButton("Retry");
    await openTab("History");

    expect(getButton(/^3 teams/)).toBeOnTheScreen();
  });
});

it("recovers from a render error on Retry", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const BrokenBanner = () => {
    throw new Error("Render failure");
  };
  const load = jest.fn(async () => null).mockResolvedValueOnce(BrokenBanner);
  await renderApp({ tier: "free", services: { adBanner: { load } } });

  await pressButton("Retry");

  expect(getScreenTitle()).toBe("Dice");
});

describe("every control has a role and a name", () => {
  const hasText = (node) =>
    typeof node === "string" ||
    (!node.props["aria-hidden"] && node.children.some(hasText));

  it.each([
    ["Dice", []],
    ["Dice", ["Roll", "Options"]],
    ["Dice", ["Roll", "Fairness"]],
    ["Dice", ["Settings", "Fairness Lab"]],
    ["Dice", ["Settings", "Fairfall Pro"]],
    ["Coin", ["Flip"]],
    ["Pick", ["Draw"]],
    ["Ladder", ["Edit players as a list"]],
    ["Ladder", ["Run"]],
    ["History", [/^Total/]],
  ])("on %s after %p", async (tab, buttonNames) => {
    await renderApp({
      tab,
      tier: "free",
      seedData: ({ saveResult }) => saveResult("dice"),
    });
    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
    }

    const controls = screen.root.findAll(
      (node) =>
        typeof node.type === "string" && node.props.onClick !== undefined,
    );

    expect(
      new Set(
        controls.map((control) =>
          Boolean(
            control.props.role &&
            (control.props.accessibilityLabel || hasText(control)),
          ),
        ),
      ),
    ).toEqual(new Set([true]));
  });
});
