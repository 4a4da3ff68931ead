import { test } from "../fixtures";
import { breakRandomSource, forceRandomValues } from "../randomSource";
import { captureShareImage, captureState } from "./capture";

test("die types", async ({ app }) => {
  await app.openScenario();
  await captureState(app, "dice-at-rest");
  await app.pressButton("Increase dice count");
  for (const dieType of ["d4", "d8", "d10", "d12", "d20", "d100", "d6"]) {
    await app.selectOption(dieType);
    await app.runTool("Roll");
    await captureState(app, `dice-3${dieType}`);
  }
  await captureShareImage(app, "dice-3d6");
});

test("one and twelve dice", async ({ app }) => {
  // One d20, twelve d20, and then a d1000 that shows four digits.
  await forceRandomValues(
    app.page,
    [19, 13, 2, 19, 7, 10, 16, 5, 0, 18, 11, 8, 14, 999],
  );
  await app.openScenario();
  await app.selectOption("d20");
  await app.pressButton("Decrease dice count");
  await app.runTool("Roll");
  await captureState(app, "dice-1d20");
  await app.pressButton("Increase dice count", 11);
  await app.runTool("Roll");
  await captureState(app, "dice-12d20");
  await app.pressButton("Custom");
  await app.getField("Number of sides").fill("1");
  await app.pressButton("Use this die");
  await captureState(app, "dice-custom-invalid");
  await app.getField("Number of sides").fill("1000");
  await app.pressButton("Use this die");
  await app.runTool("Roll");
  await captureState(app, "dice-12d1000");
  await captureShareImage(app, "dice-12d1000");
});

test("dice options on the free tier", async ({ app }) => {
  await app.openScenario("free");
  await app.pressButton("Increase dice count", 4);
  await app.pressButton("Options");
  await app.pressButton("All but the lowest");
  await app.getField("Modifier").fill("5");
  await captureState(app, "dice-options-sheet");
  await app.pressButton("Use 6d6 drop lowest + 5");
  await app.runTool("Roll");
  await captureState(app, "dice-options");
  await captureShareImage(app, "dice-options");
});

test("failed random source", async ({ app, page }) => {
  await breakRandomSource(page);
  await app.openScenario();
  await captureState(app, "dice-error-toast", async () => {
    await app.pressButton("Roll");
    await page.waitForTimeout(400);
  });
});

test("coin faces", async ({ app, page }) => {
  await forceRandomValues(page, [1, 0, 0]);
  await app.openScenario("free");
  await app.openTab("Coin");
  await captureState(app, "coin-at-rest");
  await app.runTool("Flip");
  await captureState(app, "coin-tails");
  await app.runTool("Flip");
  await app.runTool("Flip");
  await captureState(app, "coin-heads");
  await captureShareImage(app, "coin");
});

for (const [tabName, buttonName] of Object.entries({
  Dice: "Roll",
  Coin: "Flip",
  Pick: "Draw",
})) {
  test(`${tabName} in mid-animation`, async ({ app, page }) => {
    await app.openScenario();
    await app.openTab(tabName);
    await captureState(app, `${tabName.toLowerCase()}-animating`, async () => {
      await app.pressButton(buttonName);
      await page.waitForTimeout(100);
    });
  });
}
