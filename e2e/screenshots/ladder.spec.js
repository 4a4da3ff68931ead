import { createSampleNames } from "../../dev/sampleNames";
import { expect, test } from "../fixtures";
import { captureShareImage, captureState } from "./capture";

const LADDERS = {
  2: { players: createSampleNames(2), prizes: ["Window seat", "Aisle seat"] },
  6: { players: createSampleNames(6), preset: "Who pays" },
  7: {
    players: [
      "Alexandria Catherine Montgomery-Whitfield of Northumberland",
      "👩‍👩‍👧 Family",
      "김민준",
      "محمد عبد الله",
      "Zoë",
      "Kai",
      "kai",
    ],
    prizes: [
      "Cook",
      "Wash every dish and pan for a week",
      "🎁",
      "설거지",
      "جائزة",
      "Shop",
      "Music",
    ],
  },
  12: { players: createSampleNames(12), preset: "Ranking" },
};

for (const [playerCount, { players, prizes, preset }] of Object.entries(
  LADDERS,
)) {
  test(`ladder with ${playerCount} players`, async ({ app, page }) => {
    await app.openScenario();
    await app.openTab("Ladder");
    await app.fillLadderColumn("Players", players);
    await (preset
      ? app.pressButton(preset)
      : app.fillLadderColumn("Prizes", prizes));
    await captureState(app, `ladder-${playerCount}-editor`);

    await app.pressButton("Run");
    await app.pressButton("Show all results");
    await captureState(app, `ladder-${playerCount}-finished`);
    await captureShareImage(app, `ladder-${playerCount}`);

    await app
      .getButton(/Replay path$/)
      .nth(1)
      .click();
    await expect(page.getByTestId("path-marker")).toBeHidden();
    await captureState(app, `ladder-${playerCount}-replayed`);

    await app.pressButton("Edit");
    await app.selectOption("Tap to reveal");
    await app.pressButton("Run");
    await captureState(app, `ladder-${playerCount}-mid-path`, async () => {
      await app.pressButton("Show all results");
      await app.pressButton("Run again");
      for (const player of players.slice(0, Math.min(3, players.length - 1))) {
        await app.pressButton(`Reveal ${player}`);
      }
      await page.waitForTimeout(300);
    });
  });
}

test("ladder on the free tier", async ({ app }) => {
  await app.openScenario("free");
  await app.openTab("Ladder");
  await captureState(app, "ladder-free-first-visit");
  await app.pressButton("Add player", 2);
  await captureState(app, "ladder-free-mismatch");
  await app.pressButton("Even them");
  await app.selectOption("Tap to reveal");
  await app.pressButton("Run");
  await captureState(app, "ladder-free-waiting");
  await app.pressButton("Show all results");
  await app.pressButton("Edit");
  await app.pressButton("Edit players as a list");
  await app
    .getField("Players, one per line")
    .fill(createSampleNames(8).join("\n"));
  await captureState(app, "ladder-free-list-over-limit");
  await app.pressButton("Close");
  await captureState(app, "ladder-list-discard");
});

test("long ladder left from the trial", async ({ app }) => {
  await app.openScenario("trial");
  await app.pressButton("Continue");
  await app.openTab("Ladder");
  await app.pressButton("Ranking");
  await app.pressButton("Add player", 4);
  await app.pressButton("Run");
  await captureState(app, "ladder-playing-in-turn");
  await app.expireTrial();
  await app.openTab("Ladder");
  await captureState(app, "ladder-over-free-limit");
});
