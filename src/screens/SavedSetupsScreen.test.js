import { screen } from "@testing-library/react-native";
import { renderApp } from "../../dev/testing/renderApp";
import {
  enterNames,
  getAlerts,
  getButton,
  getScreenTitle,
  loadSetup,
  pressButton,
  pressButtonRapidly,
  queryButton,
  saveSetup,
  selectOption,
  swipeFirstRow,
  toggleSwitch,
  typeText,
} from "../../dev/testing/userActions";

let app;

const listSavedNames = () =>
  app.connection
    .selectRows("SELECT name FROM setups ORDER BY name")
    .map((row) => row.name);

describe("a class with one of three names drawn", () => {
  const saveSecondClass = async () => {
    await pressButton(/^Edit names/);
    await pressButton("New list");
    await typeText("Names, one per line", "Maya\nOmar");
    await pressButton("Done");
    await saveSetup("Class B");
  };

  const renameSetup = async (name, newName) => {
    await pressButton("Saved");
    await pressButton(`Rename ${name}`);
    await typeText("Setup name", newName);
    await pressButton("Rename");
  };

  beforeEach(async () => {
    app = await renderApp({ tab: "Pick", randomValues: [0] });
    await selectOption("Names");
    await enterNames("Maya\nLeo\nPriya");
    await toggleSwitch("No repeats");
    await pressButton("Draw");
    await saveSetup("Class A");
  });

  it("is confirmed in a toast", () => {
    expect(getAlerts()).toEqual(["Saved “Class A”"]);
  });

  it("does not share its pool with another class", async () => {
    await saveSecondClass();

    expect(screen.getByText("2 of 2 left")).toBeOnTheScreen();
  });

  it("has its pool when it is loaded again", async () => {
    await saveSecondClass();

    await loadSetup("Class A");

    expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
  });

  it("keeps a name drawn that was removed for one day", async () => {
    await enterNames("Leo\nPriya");

    await loadSetup("Class A");

    expect(screen.getByText("Drawn: Maya")).toBeOnTheScreen();
  });

  it("gives back the typed list when loading is undone", async () => {
    await enterNames("Kai");
    await loadSetup("Class A");

    await pressButton("Undo");

    expect(
      getButton("Edit names: Class A (edited) · 1 name"),
    ).toBeOnTheScreen();
  });

  it("is not replaced without a question", async () => {
    await saveSetup(" class a ");

    expect(getAlerts()).toContain("“Class A” already exists. Replace it?");
  });

  it("is replaced on confirmation", async () => {
    await enterNames("Kai");
    await saveSetup("Class A");

    await pressButton("Replace");

    expect(
      app.connection.selectRows(
        "SELECT config -> 'names' AS names FROM setups",
      ),
    ).toEqual([{ names: '["Kai"]' }]);
  });

  it("can be renamed", async () => {
    await renameSetup("Class A", "Year 4");

    expect(listSavedNames()).toEqual(["Year 4"]);
  });

  it.each([
    ["Class B", "“Class B” already exists. Choose another name."],
    [" ", "Enter a name."],
    ["x".repeat(61), "That name is over 60 characters. Shorten it."],
  ])("cannot be renamed to %j", async (newName, expectedMessage) => {
    await saveSecondClass();

    await renameSetup("Class A", newName);

    expect(getAlerts()).toContain(expectedMessage);
  });

  it.each([
    ["swipe", swipeFirstRow],
    ["button", () => pressButton("Delete Class A")],
  ])("can be deleted by %s", async (_, deleteRow) => {
    await pressButton("Saved");

    await deleteRow();

    expect(listSavedNames()).toEqual([]);
  });

  it("comes back with its pool when deletion is undone", async () => {
    await pressButton("Saved");
    await pressButton("Delete Class A");

    await pressButton("Undo");
    await pressButton("Load Class A");

    expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
  });

  it("comes back with its pool when a double-tapped deletion is undone", async () => {
    await pressButton("Saved");
    await pressButtonRapidly("Delete Class A", 2);

    await pressButton("Undo");
    await pressButton("Load Class A");

    expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
  });

  it("stays listed when deletion fails", async () => {
    await pressButton("Saved");
    app.connection.failStatementsMatching(/DELETE FROM app_state/);

    await pressButton("Delete Class A");

    expect(getButton("Load Class A")).toBeOnTheScreen();
  });

  describe("after the trial", () => {
    beforeEach(async () => {
      await app.resumeAfterDays(8);
      await pressButton("Saved, requires Pro");
    });

    it("cannot be renamed or deleted", () => {
      expect(queryButton(/^(Rename|Delete)/)).toBeNull();
    });

    it("opens the Pro screen instead of loading", async () => {
      await pressButton("Load Class A, requires Pro");

      expect(getScreenTitle()).toBe("Fairfall Pro");
    });

    it("comes back whole after a purchase", async () => {
      await pressButton("See Pro");
      await pressButton("Buy for $3.99");
      await pressButton("Back");

      await pressButton("Load Class A");

      expect(screen.getByText("2 of 3 left")).toBeOnTheScreen();
    });
  });
});

it("loads a dice setup", async () => {
  await renderApp();
  await selectOption("d20");
  await saveSetup("Attack");
  await selectOption("d4");

  await loadSetup("Attack");

  expect(screen.getByText("2d20")).toBeOnTheScreen();
});

it("loads a ladder setup", async () => {
  await renderApp({ tab: "Ladder" });
  await typeText("Player 1", "Maya");
  await saveSetup("Chores");
  await typeText("Player 1", "Leo");

  await loadSetup("Chores");

  expect(screen.getByLabelText("Player 1")).toHaveDisplayValue("Maya");
});

it.each(["Save, requires Pro", "Saved, requires Pro"])(
  "opens the Pro screen from %s on the free tier",
  async (buttonName) => {
    await renderApp({ tier: "free", tab: "Pick" });

    await pressButton(buttonName);

    expect(getScreenTitle()).toBe("Fairfall Pro");
  },
);
