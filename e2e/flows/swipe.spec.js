import { expect, test } from "../fixtures";

const swipeLeft = async (locator, distance = 220) => {
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.move(x + width - 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10 - distance, y + height / 2, { steps: 15 });
  await mouse.up();
};

const openHistoryWithRoll = async (app) => {
  await app.openScenario();
  await app.runTool("Roll");
  await app.openTab("History");
};

test("a History row is deleted by a swipe until Undo", async ({
  app,
  page,
}) => {
  const rows = page.getByTestId("history-row");
  await openHistoryWithRoll(app);

  await swipeLeft(rows);
  await expect(rows).toHaveCount(0);
  await app.pressButton("Undo");

  await expect(rows).toBeVisible();
});

test("a History row still opens after a swipe that was too short", async ({
  app,
  page,
}) => {
  const row = page.getByTestId("history-row");
  await openHistoryWithRoll(app);

  await swipeLeft(row, 30);
  await row.click();

  await expect(page.getByRole("heading", { name: "Result" })).toBeVisible();
});

test("a saved setup is deleted by a swipe", async ({ app }) => {
  await app.openScenario();
  await app.saveSetup("Attack");
  await app.pressButton("Saved");

  await swipeLeft(app.getButton("Load Attack"));

  await expect(app.getText("Nothing saved yet")).toBeVisible();
});
