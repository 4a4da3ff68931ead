import { createSampleNames } from "../../dev/sampleNames";
import { expect, test } from "../fixtures";

const PRIZES = ["Cook", "Dishes", "Shop", "Music", "Table", "Rest"];

const readMapping = (app) =>
  app
    .getButton(/Replay path$/)
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));

test.beforeEach(async ({ app }) => {
  await app.openScenario();
  await app.openTab("Ladder");
});

test("a typed ladder plays in turn and is in History after a reload", async ({
  app,
  page,
}) => {
  await app.pressButton("Add player", 2);
  await app.pressButton("Even them");
  for (const [index, player] of createSampleNames(6).entries()) {
    await app.getField(`Player ${index + 1}`).pressSequentially(player);
    await app.getField(`Prize ${index + 1}`).pressSequentially(PRIZES[index]);
  }
  await app.pressButton("Run");
  await expect(app.getText("Priya is on the way…")).toBeVisible();
  await expect(app.getButton(/Replay path$/)).toHaveCount(6);
  const mapping = await readMapping(app);

  await page.reload();
  await app.openTab("History");
  await page.getByTestId("history-row").click();

  await expect.poll(() => readMapping(app)).toEqual(mapping);
});

test("tap to reveal uncovers one prize for each tapped name", async ({
  app,
  page,
}) => {
  const coveredPrizes = page.getByTestId(/^prize-/).filter({ hasText: "?" });
  await app.selectOption("Tap to reveal");
  await app.pressButton("Run");

  for (const [index, playerNumber] of [3, 1, 4, 2].entries()) {
    await app.pressButton(`Reveal Player ${playerNumber}`);
    await expect(coveredPrizes).toHaveCount(3 - index);
  }
});

test("the marker ends over the prize that is uncovered", async ({
  app,
  page,
}) => {
  await page.clock.install();
  await app.openScenario();
  await app.openTab("Ladder");
  await app.selectOption("Tap to reveal");
  await app.pressButton("Run");
  await app.pauseClock();
  await app.pressButton("Reveal Player 2");

  await page.clock.runFor(1499);
  const marker = await page.getByTestId("path-marker").boundingBox();
  await page.clock.resume();
  const prize = await page
    .getByTestId(/^prize-/)
    .filter({ hasText: "Prize" })
    .boundingBox();

  expect(
    Math.abs(marker.x + marker.width / 2 - (prize.x + prize.width / 2)),
  ).toBeLessThan(prize.width / 2);
});

test("twelve players fit a 360 pt phone", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.fillLadderColumn("Players", createSampleNames(12));
  await app.pressButton("Ranking");

  await app.pressButton("Run");

  for (let columnIndex = 0; columnIndex < 12; columnIndex += 1) {
    await expect(page.getByTestId(`prize-${columnIndex}`)).toBeInViewport({
      ratio: 0.99,
    });
  }
});

test("Add stays in view as the column grows", async ({ app }) => {
  await app.pressButton("Add player", 7);

  await expect(app.getButton("Add player")).toBeInViewport({ ratio: 0.99 });
});

test("Return moves to the next field", async ({ app }) => {
  await app.getField("Player 4").press("Enter");

  await expect(app.getField("Prize 1")).toBeFocused();
});
