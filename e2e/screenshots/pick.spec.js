import { createSampleNames } from "../../dev/sampleNames";
import { expect, test } from "../fixtures";
import { captureShareImage, captureState } from "./capture";

const captureResult = async (app, buttonName, stateName) => {
  await app.runTool(buttonName);
  await captureState(app, stateName);
  await captureShareImage(app, stateName);
};

const openMode = async (app, modeLabel, scenario) => {
  await app.openScenario(scenario);
  await app.openTab("Pick");
  await app.selectOption(modeLabel);
};

test("number mode", async ({ app }) => {
  await openMode(app, "Number", "free");
  await captureState(app, "number-empty");
  await captureResult(app, "Draw", "number-typical");
  await app.getField("Min").fill("1.5");
  await captureState(app, "number-invalid");
  await app.getField("Min").fill("-1,000,000,000");
  await app.getField("Max").fill("1,000,000,000");
  await captureResult(app, "Draw", "number-widest");
  await app.getField("How many").fill("100");
  await captureResult(app, "Draw", "number-largest");
});

for (const [modeLabel, buttonName] of Object.entries({
  Names: "Draw",
  Teams: "Make Teams",
  Order: "Shuffle",
})) {
  test(`${modeLabel} mode`, async ({ app }) => {
    const mode = modeLabel.toLowerCase();
    await openMode(app, modeLabel);
    await captureState(app, `${mode}-empty`);
    await app.fillNameList(createSampleNames(201));
    await captureState(app, `${mode}-invalid`);
    await app.fillNameList(createSampleNames(7));
    if (mode === "teams") {
      await app.pressButton("Increase number of teams");
    }
    await captureResult(app, buttonName, `${mode}-typical`);
    await app.fillNameList(createSampleNames(200));
    if (mode !== "order") {
      await app.pressButton(/^Increase/, 37);
    }
    await captureResult(app, buttonName, `${mode}-largest`);
  });
}

test("name editor and pool", async ({ app }) => {
  await openMode(app, "Names");
  await app.pressButton("Add names");
  await app.getField("Names, one per line").fill("Maya, Leo, Priya, maya");
  await captureState(app, "names-editor-split");
  await app.pressButton("Split it");
  await captureState(app, "names-editor-duplicate");
  await app.pressButton("Remove extras");
  await app.pressButton("Done");
  await app.toggleSwitch("No repeats");
  await app.runTool("Draw");
  await app.runTool("Draw");
  await captureState(app, "names-pool");
  await app.runTool("Draw");
  await app.pressButton("Draw");
  await expect(app.getText("All names drawn")).toBeVisible();
  await captureState(app, "names-pool-empty");
  await openMode(app, "Names");
  await captureState(app, "names-pool-empty-after-restart");
});

test("saved setups", async ({ app, page }) => {
  await app.openScenario("trial");
  await app.pressButton("Continue");
  await app.openTab("Pick");
  await app.pressButton("Saved");
  await captureState(app, "setups-empty");
  await app.pressButton("Back");
  await app.saveSetup("Raffle tickets");
  for (const [name, modeLabel, nameCount] of [
    ["Class 4B", "Names", 28],
    ["Year 9 science, Thursday afternoon lab group", "Order", 31],
    ["Friday quiz", "Teams", 7],
  ]) {
    await app.selectOption(modeLabel);
    await app.fillNameList(createSampleNames(nameCount));
    await app.saveSetup(name);
  }
  await app.saveSetup("Friday quiz");
  await captureState(app, "setups-replace");
  await app.pressButton("Replace");
  await app.pressButton("Saved");
  await expect(page.getByRole("alert")).toBeHidden();
  await captureState(app, "setups-full");
  await app.pressButton("Rename Class 4B");
  await app.getField("Setup name").fill("Friday quiz");
  await app.pressButton("Rename");
  await captureState(app, "setups-rename-conflict");

  await app.expireTrial();
  await app.openTab("Pick");
  await app.pressButton("Saved, requires Pro");
  await captureState(app, "setups-locked");
});
