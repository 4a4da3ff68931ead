import { screen } from "@testing-library/react-native";
import { FakeAd } from "./dev/FakeAd";
import { FakeBilling } from "./dev/FakeBilling";
import { createSampleNames } from "./dev/sampleNames";
import { renderApp } from "./dev/testing/renderApp";
import {
  advanceTime,
  enterNames,
  getAlerts,
  getButton,
  getScreenTitle,
  getTextsByTestId,
  openTab,
  pressButton,
  selectOption,
  toggleSwitch,
  typeText,
} from "./dev/testing/userActions";
import { STATE_KEYS } from "./src/config/stateKeys";

const getDieValues = () =>
  screen.getAllByTestId("die").map((die) => Number(die.props["aria-label"]));

describe("1. Fresh install", () => {
  beforeEach(() => renderApp({ state: { [STATE_KEYS.onboarding]: {} } }));

  it("shows the trial card", () => {
    expect(screen.getByText("7 days of premium unlocked")).toBeOnTheScreen();
  });

  it("shows 7 days left on the Pro screen", async () => {
    await pressButton("Continue");
    await pressButton("Settings");
    await pressButton("Fairfall Pro");

    expect(screen.getByText("Trial · 7 days left")).toBeOnTheScreen();
  });

  it("shows no banner", async () => {
    await pressButton("Continue");

    expect(screen.queryByTestId("banner-slot")).toBeNull();
  });
});

describe("2. Expired trial", () => {
  beforeEach(() => renderApp({ tier: "free" }));

  it("shows the banner", () => {
    expect(getButton("Advertisement: Fairfall Pro")).toBeOnTheScreen();
  });

  it("stops the stepper at 6", async () => {
    await pressButton(/^Increase dice count/, 5);
    await pressButton("Back");

    expect(screen.getByLabelText("dice count: 6")).toBeOnTheScreen();
  });

  it("opens the Pro screen from Custom", async () => {
    await pressButton("Custom, requires Pro");

    expect(getScreenTitle()).toBe("Fairfall Pro");
  });
});

describe("3. Pro dice", () => {
  beforeEach(async () => {
    await renderApp({ tier: "pro" });
    await pressButton("Increase dice count", 10);
    await selectOption("d20");
    await pressButton("Roll");
  });

  it("shows twelve values from 1 to 20", () => {
    expect(
      getDieValues().filter((value) => value >= 1 && value <= 20),
    ).toHaveLength(12);
  });

  it("shows their sum as the total", () => {
    expect(screen.getByTestId("dice-total")).toHaveTextContent(
      String(getDieValues().reduce((sum, value) => sum + value)),
    );
  });
});

describe("4. Custom dice", () => {
  const submitSides = async (text) => {
    await typeText("Number of sides", text);
    await pressButton("Use this die");
  };

  beforeEach(async () => {
    await renderApp({ tier: "pro", randomValues: [36, 37] });
    await pressButton("Custom");
    await submitSides("1");
  });

  it("shows an error for 1", () => {
    expect(getAlerts()).toEqual(["Enter a whole number from 2 to 1,000."]);
  });

  it("rolls within 1 to 37 for 37", async () => {
    await submitSides("37");
    await pressButton("Roll");

    expect(getDieValues()).toEqual([37, 1]);
  });
});

describe("5. Coin streak", () => {
  it.each(["Streak: Heads ×2", "Heads: 3", "Tails: 1"])(
    "shows %s after heads, tails, heads, heads",
    async (label) => {
      await renderApp({ tab: "Coin", randomValues: [0, 1, 0, 0] });

      await pressButton("Flip", 4);

      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    },
  );
});

describe("6. No-repeat names", () => {
  beforeEach(async () => {
    await renderApp({ tab: "Pick", randomValues: [0, 0, 0, 0] });
    await selectOption("Names");
    await enterNames("Maya\nLeo\nPriya");
    await toggleSwitch("No repeats");
  });

  it("draws three distinct names", async () => {
    const drawnNames = [];
    for (let index = 0; index < 3; index += 1) {
      await pressButton("Draw");
      drawnNames.push(...getTextsByTestId("pick-item"));
    }

    expect(drawnNames).toEqual(["Maya", "Leo", "Priya"]);
  });

  it("answers the fourth draw with All names drawn", async () => {
    await pressButton("Draw", 4);

    expect(getAlerts()).toEqual(["All names drawn"]);
  });
});

describe("7. Teams", () => {
  const getTeams = () =>
    getTextsByTestId("pick-item").map((text) => text.split(", "));

  beforeEach(async () => {
    await renderApp({ tab: "Pick" });
    await selectOption("Teams");
    await enterNames(createSampleNames(7).join("\n"));
    await pressButton("Increase number of teams");
    await pressButton("Make Teams");
  });

  it("makes teams of 3, 2 and 2", () => {
    expect(getTeams().map((team) => team.length)).toEqual([3, 2, 2]);
  });

  it("shows each name exactly once", () => {
    expect(getTeams().flat().sort()).toEqual(createSampleNames(7).sort());
  });
});

describe("8. Free ladder limit", () => {
  beforeEach(async () => {
    await renderApp({ tier: "free", tab: "Ladder" });
    await pressButton(/^Add player/, 3);
  });

  it("offers the Pro screen for a seventh player", () => {
    expect(getScreenTitle()).toBe("Fairfall Pro");
  });

  it("keeps six players", async () => {
    await pressButton("Back");

    expect(screen.getAllByPlaceholderText(/^Player/)).toHaveLength(6);
  });
});

describe("9. Ladder fairness", () => {
  const HIDDEN = { includeHiddenElements: true };

  const getListedPrizes = () =>
    screen
      .getAllByLabelText(/Replay path$/)
      .map((row) => row.props.accessibilityLabel.match(/Prize \d/)[0]);

  beforeEach(async () => {
    await renderApp({ tab: "Ladder", settings: { reduceMotion: false } });
    await pressButton("Add player", 2);
    await pressButton("Add prize", 2);
    await pressButton("Run");
    await advanceTime(12_000);
  });

  it("lists a one-to-one mapping", () => {
    expect(getListedPrizes().sort()).toEqual([
      "Prize 1",
      "Prize 2",
      "Prize 3",
      "Prize 4",
      "Prize 5",
      "Prize 6",
    ]);
  });

  it("ends each drawn path at the listed prize", () => {
    const pathXs = screen
      .getAllByTestId(/^path-\d$/)
      .map((path) => path.props.d.match(/(?<=[ML])[\d.]+/g));
    const columnXs = pathXs.map((xs) => xs[0]);
    const boardPrizes = getTextsByTestId(/^prize-/, HIDDEN);

    expect(
      pathXs.map((xs) => boardPrizes[columnXs.indexOf(xs.at(-1))]),
    ).toEqual(getListedPrizes());
  });
});

describe("10. Offline history", () => {
  let app;

  beforeEach(async () => {
    const services = {
      billing: new FakeBilling({ isOffline: true }),
      adBanner: new FakeAd({ fails: true }),
    };
    app = await renderApp({ tier: "free", randomValues: [2, 4], services });
    await pressButton("Roll");
    await openTab("History");
  });

  it("lists the roll", () => {
    expect(getButton("Total 8, 2d6 · 3, 5, 7:42 PM")).toBeOnTheScreen();
  });

  it("reads the roll aloud", async () => {
    await pressButton(/^Total 8/);
    await pressButton("Speak");

    expect(app.speechEngine.spokenTexts).toEqual([
      "Rolled two d6, total 8: 3, 5.",
    ]);
  });

  it("removes the row of a deleted roll", async () => {
    await pressButton(/^Total 8/);
    await pressButton("Delete");

    expect(
      screen.getByText("No results yet. Roll, flip or pick something."),
    ).toBeOnTheScreen();
  });
});

describe("11. Fairness Lab", () => {
  it("shows bytes whose value mod 6, plus 1, is each die's face", async () => {
    await renderApp({ state: { [STATE_KEYS.diceInput]: { count: 6 } } });
    await pressButton("Roll");
    const faces = getDieValues();

    await pressButton("Fairness");

    expect(
      getTextsByTestId("draw-bytes").map((hex) => (parseInt(hex, 16) % 6) + 1),
    ).toEqual(faces);
  });
});

describe("12. Restore", () => {
  beforeEach(async () => {
    await renderApp({
      tier: "free",
      services: {
        billing: new FakeBilling({ isOwned: true, requiresRestore: true }),
      },
    });
    await pressButton("Advertisement: Fairfall Pro");
    await pressButton("Restore purchase");
  });

  it("makes the tier Pro", () => {
    expect(screen.getByText("Pro · Yours for good")).toBeOnTheScreen();
  });

  it("removes the banner", async () => {
    await pressButton("Back");

    expect(screen.queryByTestId("banner-slot")).toBeNull();
  });
});
