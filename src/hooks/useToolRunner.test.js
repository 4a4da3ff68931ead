import { screen } from "@testing-library/react-native";
import { renderApp } from "../../dev/testing/renderApp";
import { createSeededByteSource } from "../../dev/testing/seededBytes";
import {
  advanceTime,
  getAlerts,
  pressButton,
} from "../../dev/testing/userActions";
import { STATE_KEYS } from "../config/stateKeys";
import { RANDOM_SOURCE_MESSAGE, SAVE_ERROR_MESSAGE } from "./useToast";

const getVisibleTexts = () =>
  screen
    .getAllByText(/./)
    .filter(
      ({ props }) => props.role !== "alert" && props.testID !== "live-region",
    )
    .map(({ props }) => props.children);

// A save is BEGIN, the result, its draws, any tool state, the pruning and COMMIT.
describe.each([
  { tool: "dice", tab: "Dice", buttonName: "Roll", statementCount: 5 },
  { tool: "coin", tab: "Coin", buttonName: "Flip", statementCount: 6 },
  { tool: "number", tab: "Pick", buttonName: "Draw", statementCount: 5 },
  { tool: "names", tab: "Pick", buttonName: "Draw", statementCount: 6 },
  { tool: "teams", tab: "Pick", buttonName: "Make Teams", statementCount: 5 },
  { tool: "order", tab: "Pick", buttonName: "Shuffle", statementCount: 5 },
  { tool: "ladder", tab: "Ladder", buttonName: /^Run/, statementCount: 5 },
])("a second $tool result", ({ tool, tab, buttonName, statementCount }) => {
  let app;
  let initialState;

  const getObservableState = () => ({
    alerts: getAlerts(),
    texts: getVisibleTexts(),
    tables: app.connection.dumpTables(),
  });

  beforeEach(async () => {
    app = await renderApp({
      tab,
      settings: { retention: 500 },
      state: {
        [STATE_KEYS.pickInput]: {
          mode: tool,
          namesText: "Maya\nLeo\nPriya",
          noRepeatNames: true,
        },
      },
      services: { readRandomBytes: jest.fn(createSeededByteSource()) },
    });
    await pressButton(buttonName);
    await advanceTime(400);
    initialState = getObservableState();
  });

  it(`takes ${statementCount} statements`, async () => {
    const initialCount = app.connection.statements.length;

    await pressButton(buttonName);

    expect(app.connection.statements.length - initialCount).toBe(
      statementCount,
    );
  });

  it("changes nothing but a toast when the byte source throws", async () => {
    app.services.readRandomBytes.mockImplementation(() => {
      throw new Error("No entropy");
    });

    await pressButton(buttonName);

    expect(getObservableState()).toEqual({
      ...initialState,
      alerts: [RANDOM_SOURCE_MESSAGE],
    });
  });

  it.each([...new Array(statementCount).keys()])(
    "changes nothing but a toast when statement %i fails",
    async (statementIndex) => {
      app.connection.failStatementAt(statementIndex);

      await pressButton(buttonName);

      expect(getObservableState()).toEqual({
        ...initialState,
        alerts: [SAVE_ERROR_MESSAGE],
      });
    },
  );
});
