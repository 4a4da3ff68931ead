import { fireEventAsync, screen } from "@testing-library/react-native";
import { subDays } from "date-fns/subDays";
import { seedHistory } from "../../dev/seedHistory";
import { renderApp } from "../../dev/testing/renderApp";
import { TEST_NOW } from "../../dev/testing/testStorage";
import {
  getAlerts,
  getButton,
  openTab,
  pressButton,
  swipeFirstRow,
} from "../../dev/testing/userActions";

const SEEDED_ROWS = ["Teams", "Order", "Coin"];

let app;

/** The word that starts each row's subtitle. */
const listRowKinds = () =>
  screen
    .queryAllByTestId("history-row")
    .map((row) => row.props.accessibilityLabel.match(/(\w+) ·/)[1]);

describe("three results over two days", () => {
  beforeEach(async () => {
    app = await renderApp({
      tab: "History",
      seedData: async ({ saveResult }) => {
        await saveResult("coin", { now: subDays(TEST_NOW, 1) });
        await saveResult("order");
        await saveResult("teams");
      },
    });
  });

  it("are listed newest first", () => {
    expect(listRowKinds()).toEqual(SEEDED_ROWS);
  });

  it("are grouped by day", () => {
    expect(
      screen.getAllByRole("heading").map((heading) => heading.props.children),
    ).toEqual(["History", "Today", "Yesterday"]);
  });

  it("are relabelled on resume the next day", async () => {
    await app.resumeAfterDays(1);

    expect(
      screen.getByRole("heading", { name: "Thursday, Jan 7" }),
    ).toBeOnTheScreen();
  });

  it("are joined by a result from another tab", async () => {
    await openTab("Dice");
    await pressButton("Roll");

    await openTab("History");

    expect(listRowKinds()).toEqual(["2d6", ...SEEDED_ROWS]);
  });

  it("can be filtered by tool", async () => {
    await pressButton("Order results");

    expect(listRowKinds()).toEqual(["Order"]);
  });

  it("give way to a message under a filter without matches", async () => {
    await pressButton("Ladder results");

    expect(screen.getByText("No Ladder results yet")).toBeOnTheScreen();
  });

  it("lose a row to a swipe", async () => {
    await swipeFirstRow();

    expect(listRowKinds()).toEqual(["Order", "Coin"]);
  });

  it("lose a row to the Delete accessibility action", async () => {
    await fireEventAsync(getButton(/Order ·/), "accessibilityAction", {
      nativeEvent: { actionName: "delete" },
    });

    expect(listRowKinds()).toEqual(["Teams", "Coin"]);
  });

  it("regain a deleted row in its position on Undo", async () => {
    await pressButton(/Order ·/);
    await pressButton("Delete");

    await pressButton("Undo");

    expect(listRowKinds()).toEqual(SEEDED_ROWS);
  });

  describe("when a deletion fails", () => {
    beforeEach(async () => {
      app.connection.failStatementsMatching(/DELETE/);
      await swipeFirstRow();
    });

    it("stay listed", () => {
      expect(listRowKinds()).toEqual(SEEDED_ROWS);
    });

    it("come with a toast", () => {
      expect(getAlerts()).toEqual([expect.stringMatching(/^Couldn't save/)]);
    });
  });

  it.each([
    ["Cancel", SEEDED_ROWS],
    ["Delete all results", []],
  ])("after Clear all and %s are %j", async (answer, expectedRows) => {
    await pressButton("Clear all");

    await pressButton(answer);

    expect(listRowKinds()).toEqual(expectedRows);
  });

  it("load on Retry after a failed read", async () => {
    app.connection.failStatementsMatching(/FROM results/);
    await pressButton("Coin results");
    app.connection.stopFailing();

    await pressButton("Retry");

    expect(listRowKinds()).toEqual(["Coin"]);
  });
});

it("loads one more page at the end of the list", async () => {
  await renderApp({
    tab: "History",
    seedData: ({ storage, readRandomBytes }) =>
      seedHistory(storage, {
        resultCount: 100,
        readRandomBytes,
        now: TEST_NOW,
      }),
  });

  await fireEventAsync(screen.getByTestId("history-list"), "endReached");

  expect(screen.getByTestId("history-list").props.data).toHaveLength(60);
});
