import { createSampleNames } from "../../dev/sampleNames";
import { expect, test } from "../fixtures";

const runEveryTool = async (app) => {
  await app.runTool("Roll");
  await app.openTab("Coin");
  await app.runTool("Flip");
  await app.openTab("Pick");
  await app.runTool("Draw");
  await app.selectOption("Names");
  await app.fillNameList(createSampleNames(5));
  await app.runTool("Draw");
  await app.selectOption("Teams");
  await app.runTool("Make Teams");
  await app.selectOption("Order");
  await app.runTool("Shuffle");
  await app.openTab("Ladder");
  await app.pressButton("Run");
  await app.pressButton("Show all results");
};

test("results made with the network cut are all in History after a reload", async ({
  app,
  page,
  context,
}) => {
  await app.openScenario("store-offline");
  await context.setOffline(true);
  await runEveryTool(app);

  await context.setOffline(false);
  await page.reload();
  await app.openTab("History");

  await expect(page.getByTestId("history-row")).toContainText([
    "Ladder ·",
    "Order ·",
    "Teams ·",
    "Names ·",
    "Number ·",
    "Coin ·",
    "2d6 ·",
  ]);
});

test("the app requests nothing beyond its own origin", async ({
  app,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on("request", (request) =>
    requestedOrigins.add(new URL(request.url()).origin),
  );

  await app.openScenario("free");
  await runEveryTool(app);
  await app.shareImage();

  expect([...requestedOrigins]).toEqual([baseURL]);
});
