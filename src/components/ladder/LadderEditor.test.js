import { fireEvent, screen } from "@testing-library/react-native";
import { Modal, ScrollView, TextInput } from "react-native";
import { createSampleNames } from "../../../dev/sampleNames";
import { renderApp } from "../../../dev/testing/renderApp";
import {
  getAlerts,
  getButton,
  getScreenTitle,
  pressButton,
  typeText,
} from "../../../dev/testing/userActions";

let app;

const getFieldValues = (placeholder) =>
  screen.getAllByPlaceholderText(placeholder).map((field) => field.props.value);
const getPlayers = () => getFieldValues(/^Player \d/);
const getPrizes = () => getFieldValues(/^Prize \d/);

const pastePlayers = async (text) => {
  await pressButton("Edit players as a list");
  await typeText("Players, one per line", text);
};

beforeEach(async () => {
  app = await renderApp({ tab: "Ladder" });
});

describe("the columns", () => {
  it("are ready to run on the first visit, with placeholders", async () => {
    await pressButton("Run");

    expect(app.getSavedPayloads()[0].players).toEqual([
      "Player 1",
      "Player 2",
      "Player 3",
      "Player 4",
    ]);
  });

  it("are restored after a restart", async () => {
    await typeText("Player 2", "Leo");

    await app.restartApp();

    expect(getPlayers()).toEqual(["", "Leo", "", ""]);
  });

  it("keep typed text when it cannot be saved", async () => {
    app.connection.failStatementsMatching(/app_state/);

    await typeText("Player 2", "Leo");

    expect(getPlayers()).toEqual(["", "Leo", "", ""]);
  });

  it("remove the chosen entry", async () => {
    await typeText("Player 1", "Maya");
    await typeText("Player 2", "Leo");

    await pressButton("Remove player 1");

    expect(getPlayers()).toEqual(["Leo", "", ""]);
  });

  it("stop at two entries", async () => {
    await pressButton("Remove player 1", 3);

    expect(getPlayers()).toHaveLength(2);
  });

  it("stop at twelve entries", async () => {
    await pressButton("Add prize", 9);

    expect(getPrizes()).toHaveLength(12);
  });

  it("flag a duplicate player", async () => {
    await typeText("Player 1", "Leo");
    await typeText("Player 3", "leo");

    expect(getAlerts()).toEqual([
      "“leo” is listed more than once. Each gets its own path.",
    ]);
  });

  it("accept repeated prizes without a message", async () => {
    await pressButton("Who pays");

    expect(getAlerts()).toEqual([]);
  });
});

describe("the keyboard", () => {
  const resizeViewport = (height) =>
    fireEvent(screen.UNSAFE_getAllByType(ScrollView).at(-1), "layout", {
      nativeEvent: { layout: { width: 390, height } },
    });

  it.each([
    ["Player 1", "Player 2"],
    ["Player 4", "Prize 1"],
  ])("moves from %s to %s on Return", (label, expectedLabel) => {
    fireEvent(screen.getByLabelText(label), "submitEditing");

    expect(
      TextInput.prototype.focus.mock.contexts.at(-1).props["aria-label"],
    ).toBe(expectedLabel);
  });

  it("does not cover the focused field", () => {
    TextInput.prototype.measureLayout.mockImplementation((_, onMeasured) =>
      onMeasured(0, 400, 150, 44),
    );
    resizeViewport(600);
    fireEvent(screen.getByLabelText("Player 4"), "focus");

    resizeViewport(300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 168 });
  });
});

describe("unequal counts", () => {
  beforeEach(() => pressButton("Add player"));

  it("disable Run", () => {
    expect(getButton("Run")).toBeDisabled();
  });

  it("are explained", () => {
    expect(getAlerts()).toEqual([
      "5 players but 4 prizes. Each player needs one prize.",
    ]);
  });

  it("are evened with one tap", async () => {
    await pressButton("Even them");

    expect(getButton("Run")).toBeEnabled();
  });
});

describe("a preset", () => {
  it("follows the player count", async () => {
    await pressButton("Who pays");

    await pressButton("Add player", 2);

    expect(getPrizes()).toEqual([
      "Pays",
      "Safe",
      "Safe",
      "Safe",
      "Safe",
      "Safe",
    ]);
  });

  it("can be undone when it replaces typed prizes", async () => {
    await typeText("Prize 1", "Cook");
    await pressButton("Ranking");

    await pressButton("Undo");

    expect(getPrizes()).toEqual(["Cook", "", "", ""]);
  });
});

describe("the list sheet", () => {
  it("fills a column from pasted text", async () => {
    await pastePlayers("\uFEFFMaya\r\n\r\n Leo\tPark \r\nPriya\r\n");

    await pressButton("Done");

    expect(getPlayers()).toEqual(["Maya", "Leo Park", "Priya"]);
  });

  it("says how many pasted names are too many", async () => {
    await pastePlayers(createSampleNames(14).join("\n"));

    expect(getAlerts()).toEqual([
      "That is 14 players and the limit is 12. Remove 2.",
    ]);
  });

  it("does not apply a list that is too long", async () => {
    await pastePlayers(createSampleNames(14).join("\n"));

    expect(getButton("Done")).toBeDisabled();
  });

  it("asks before Android Back discards typed text", async () => {
    await pastePlayers("Maya");

    fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");

    expect(getAlerts()).toEqual(["Discard your changes?"]);
  });
});

describe("eight players left from the trial", () => {
  beforeEach(async () => {
    await pastePlayers(createSampleNames(8).join("\n"));
    await pressButton("Done");
    await app.resumeAfterDays(8);
  });

  it("keep their entries", () => {
    expect(getPlayers()).toEqual(createSampleNames(8));
  });

  it("come with the number to remove", () => {
    expect(getAlerts()).toEqual([
      "A free ladder has up to 6 players. Remove 2 players to run it.",
    ]);
  });

  it("come with an offer of the Pro screen", async () => {
    await pressButton("See Pro");

    expect(getScreenTitle()).toBe("Fairfall Pro");
  });
});
