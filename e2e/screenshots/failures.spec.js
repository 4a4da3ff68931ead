import { expect, test } from "../fixtures";
import { captureState } from "./capture";

/** From now on, replaces `text` in each SQL statement on its way to the SQLite worker. */
const rewriteSql = (page, text, replacement) =>
  page.evaluate(
    (rewrite) => {
      const { postMessage } = Worker.prototype;
      Worker.prototype.postMessage = function postRewrittenMessage(message) {
        const source = message.data.source?.replace(
          rewrite.text,
          rewrite.replacement,
        );
        postMessage.call(this, {
          ...message,
          data: { ...message.data, source },
        });
      };
    },
    { text, replacement },
  );

const openHistory = (app) => app.openTab("History");
const openFairnessLab = (app) => app.pressButton("Fairness");

const FAILURES = {
  "history-error": {
    sqlRewrite: ["FROM results", "FROM missing_table"],
    openScreen: openHistory,
    expectedTitle: "Couldn't load your history",
  },
  "result-error": {
    sqlRewrite: ["FROM results", "FROM missing_table"],
    openScreen: openFairnessLab,
    expectedTitle: "Couldn't load this result",
  },
  "result-deleted": {
    sqlRewrite: ["WHERE id = ?", "WHERE id = ? AND false"],
    openScreen: openFairnessLab,
    expectedTitle: "This result was deleted",
  },
  "render-error": {
    sqlRewrite: ["payload FROM", "'{}' AS payload FROM"],
    openScreen: openHistory,
    expectedTitle: "Something went wrong",
  },
};

for (const [
  stateName,
  { sqlRewrite, openScreen, expectedTitle },
] of Object.entries(FAILURES)) {
  test(stateName, async ({ app, page }) => {
    await app.openScenario();
    await app.runTool("Roll");
    await rewriteSql(page, ...sqlRewrite);
    await openScreen(app);
    await expect(app.getText(expectedTitle)).toBeVisible();
    await captureState(app, stateName);
  });
}
