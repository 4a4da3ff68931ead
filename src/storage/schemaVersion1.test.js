import { screen } from "@testing-library/react-native";
import { readFileSync } from "node:fs";
import path from "node:path";
import { FakeBilling } from "../../dev/FakeBilling";
import { MemoryConnection } from "../../dev/testing/MemoryConnection";
import { renderApp } from "../../dev/testing/renderApp";
import { TEST_NOW } from "../../dev/testing/testStorage";
import { loadSetup } from "../../dev/testing/userActions";
import { verifyResult } from "../domain/replay";
import { openStorage } from "./openStorage";

// Every later release must pass these tests against the unchanged dump.
const DUMP_PATH = path.join(__dirname, "../../dev/testing/schemaVersion1.sql");

const openDump = async () => {
  const connection = await MemoryConnection.open();
  await connection.execAsync(readFileSync(DUMP_PATH, "utf8"));
  return connection;
};

const renderAppOnDump = (tab) =>
  renderApp({
    tab,
    services: {
      openDatabase: openDump,
      billing: new FakeBilling({ isOffline: true }),
    },
  });

it.each(
  [
    "dice",
    "dice",
    "coin",
    "coin",
    "number",
    "names",
    "names",
    "teams",
    "order",
    "names",
    "ladder",
  ].map((tool, index) => [tool, String(index + 1)]),
)("replays %s result %s", async (expectedTool, id) => {
  const { results } = await openStorage(await openDump(), TEST_NOW);

  const result = await results.getResult(id);

  expect([result.tool, verifyResult(result)]).toEqual([expectedTool, true]);
});

it("keeps the settings", async () => {
  const { state } = await openStorage(await openDump(), TEST_NOW);

  expect(state.getValue("settings")).toMatchObject({
    autoSpeak: true,
    speechRate: 1.25,
    haptics: false,
    reduceMotion: true,
    retention: 500,
  });
});

it.each([
  ["Pro and the dice input", "Dice", "3d37 highest + 5"],
  ["the coin streak", "Coin", "Heads ×1"],
  ["the list and its pool", "Pick", "Drawn: Maya"],
  ["the ladder input", "Ladder", "A 1 in 6 chance at each prize"],
  ["the history", "History", "🎲 Leo goes first"],
])("keeps %s", async (_, tab, expectedText) => {
  await renderAppOnDump(tab);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ["Attack", "Dice", "2d37 highest + 5"],
  ["Raffle", "Pick", "Pick a number"],
  ["Class", "Pick", "Drawn: O'Neil, Ada; 김민준"],
  ["Quiz", "Pick", "2 teams of 2"],
  ["Race", "Pick", "Race · 4 names"],
  ["Dinner", "Ladder", "A 1 in 5 chance at each prize"],
])("loads the setup %s", async (name, tab, expectedText) => {
  await renderAppOnDump(tab);

  await loadSetup(name);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
