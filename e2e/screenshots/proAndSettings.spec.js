import { expect, test } from "../fixtures";
import { captureState, scrollIntoView } from "./capture";

const openProScreen = async (app, scenario) => {
  await app.openScenario(scenario);
  await app.pressButton("Advertisement: Fairfall Pro");
};

const showToast = (app, buttonName) => async () => {
  await app.pressButton(buttonName);
  await app.page.waitForTimeout(1100);
};

test("first run", async ({ app }) => {
  await app.openScenario("trial");
  await captureState(app, "welcome");
  await app.pressButton("Continue");
  await app.pressButton("Settings");
  await captureState(app, "settings");
  await app.selectOption("Keep the last 500");
  await captureState(app, "settings-retention");
  await app.pressButton("Cancel");
  await captureState(
    app,
    "settings-about",
    scrollIntoView(app.getText("Version")),
  );
  await app.pressButton(/^Fairfall Pro/);
  await expect(app.getButton("Buy for $3.99")).toBeVisible();
  await captureState(app, "pro-trial");
});

test("purchase", async ({ app, page }) => {
  await page.clock.install();
  await app.openScenario("free");
  await app.pauseClock();
  await app.pressButton("Advertisement: Fairfall Pro");
  await captureState(app, "pro-loading");
  await page.clock.resume();
  await captureState(
    app,
    "pro-nothing-to-restore",
    showToast(app, "Restore purchase"),
  );
  await expect(page.getByRole("alert")).toBeHidden();
  await app.pauseClock();
  await app.pressButton("Buy for $3.99");
  await captureState(app, "pro-buying");
  await page.clock.resume();
  await expect(app.getText("You own Pro. Thank you!")).toBeVisible();
  await captureState(app, "pro-owned");
});

test("unreachable store", async ({ app }) => {
  await openProScreen(app, "store-offline");
  await expect(app.getButton("Retry")).toBeVisible();
  await captureState(app, "pro-unreachable");
});

test("refused purchase", async ({ app }) => {
  await openProScreen(app, "store-refuses");
  await captureState(app, "pro-refused", showToast(app, "Buy for $3.99"));
});

test("pending purchase", async ({ app, page }) => {
  await openProScreen(app, "store-pending");
  await app.pressButton("Buy for $3.99");
  await expect(page.getByRole("alert")).toBeVisible();
  await captureState(app, "pro-pending");
});

test("database that does not open", async ({ app, page }) => {
  await page.addInitScript(() => {
    window.Worker = undefined;
  });
  await page.goto("/");
  await expect(app.getButton("Retry")).toBeVisible();
  await captureState(app, "storage-error");
});
