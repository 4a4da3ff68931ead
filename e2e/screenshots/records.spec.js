import { TOOL_DISPLAY } from "../../src/config/tools";
import { expect, test } from "../fixtures";
import { forceRandomValues } from "../randomSource";
import { captureState, scrollIntoView } from "./capture";

test("empty history", async ({ app }) => {
  await app.openScenario("free");
  await app.openTab("History");
  await captureState(app, "history-empty");
  await app.pressButton("Coin results");
  await captureState(app, "history-empty-filter");
});

test("full history", async ({ app, page }) => {
  await app.openScenario("large-history");
  await app.openTab("History");
  await captureState(app, "history-full");
  await app.pressButton("Clear all");
  await captureState(app, "history-clear");
  await app.pressButton("Cancel");
  await page.getByTestId("history-row").first().click();
  await app.pressButton("Delete");
  await captureState(app, "history-undo");
});

test("detail and check of each tool", async ({ app, page }) => {
  await app.openScenario("large-history");
  await app.openTab("History");
  for (const [tool, { label }] of Object.entries(TOOL_DISPLAY)) {
    await app.pressButton(`${label} results`);
    await page.getByTestId("history-row").first().click();
    await captureState(app, `detail-${tool}`);
    await app.pressButton("Fairness");
    await captureState(app, `lab-${tool}`);
    await app.pressButton("Back", 2);
  }
});

test("rejected value", async ({ app, page }) => {
  await forceRandomValues(page, [0xffffffff]);
  await app.openScenario();
  await app.runTool("Roll");
  await app.pressButton("Fairness");
  await captureState(app, "lab-rejection");
});

test("altered record", async ({ app, page }) => {
  await app.openScenario();
  // Alters the payload on its way to the SQLite worker.
  await page.evaluate(() => {
    const { stringify } = JSON;
    JSON.stringify = (value, ...rest) =>
      stringify(value?.total ? { ...value, total: 99 } : value, ...rest);
  });
  await app.runTool("Roll");
  await app.pressButton("Fairness");
  await captureState(app, "lab-mismatch");
});

test("result without draws", async ({ app }) => {
  await app.openScenario();
  await app.openTab("Pick");
  await app.selectOption("Order");
  await app.fillNameList(["Maya"]);
  await app.runTool("Shuffle");
  await app.pressButton("Fairness");
  await captureState(app, "lab-no-draws");
});

const openOddsTests = async (app) => {
  await app.openScenario();
  await app.pressButton("Settings");
  await app.pressButton(/^Fairness Lab/);
};

test("odds tests", async ({ app }) => {
  await openOddsTests(app);
  await captureState(app, "odds-idle");
  for (const dieType of ["d6", "d100"]) {
    await app.selectOption(dieType);
    await app.pressButton("Run 10,000 test rolls");
    await captureState(
      app,
      `odds-${dieType}`,
      scrollIntoView(app.getButton("Run 10,000 test rolls")),
    );
  }
  await app.pressButton("Increase players", 4);
  await app.pressButton("Run 10,000 ladders");
  await expect(app.getText("No prize shuffle")).toBeVisible();
  await captureState(
    app,
    "odds-ladder",
    scrollIntoView(app.getButton("Run 10,000 ladders")),
  );
  await captureState(app, "odds-running", () =>
    app.pressButton("Run 10,000 ladders"),
  );
  await app.selectOption("This result");
  await captureState(app, "lab-no-result");
});

test("biased byte source", async ({ app, page }) => {
  await forceRandomValues(page, new Array(20).fill(0));
  await openOddsTests(app);
  await app.pressButton("Run 10,000 test rolls");
  await captureState(
    app,
    "odds-outside-range",
    scrollIntoView(app.getButton("Run 10,000 test rolls")),
  );
});
