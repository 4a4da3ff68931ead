import { expect } from "@playwright/test";
import { addDays } from "date-fns/addDays";
import { readFile } from "node:fs/promises";

/** Drives the browser preview through the labels that a user sees or hears. */
export class AppDriver {
  constructor(page) {
    this.page = page;
  }

  async openScenario(scenario = "pro") {
    await this.page.goto(`/?scenario=${scenario}`);
    await expect(this.page.getByTestId("tab-Ladder")).toBeVisible();
  }

  getButton(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  getField(name) {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  /** Visible text, excluding its copy in the live region and on inactive tabs. */
  getText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-live], [aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  async openTab(name) {
    await this.page.getByRole("tab", { name }).click();
  }

  async pressButton(name, pressCount = 1) {
    for (let index = 0; index < pressCount; index += 1) {
      await this.getButton(name).click();
    }
  }

  /** Presses a tool's main button and waits for its result to be revealed. */
  async runTool(buttonName) {
    const resultActions = this.page.getByTestId(/^result-actions-/);
    const listResultIds = () =>
      resultActions.evaluateAll((rows) =>
        rows.map((row) => row.dataset.testid),
      );
    const previousIds = await listResultIds();
    await this.pressButton(buttonName);
    await expect
      .poll(async () =>
        (await listResultIds()).some((id) => !previousIds.includes(id)),
      )
      .toBe(true);
  }

  async saveSetup(name) {
    await this.pressButton("Save");
    await this.getField("Setup name").fill(name);
    await this.pressButton("Save setup");
  }

  /** Stops timers and frames. `page.clock.install()` must precede `openScenario`. */
  async pauseClock() {
    await this.page.clock.pauseAt(
      (await this.page.evaluate(() => Date.now())) + 5000,
    );
  }

  /** Restarts the app eight days from now. */
  async expireTrial() {
    await this.page.clock.install({ time: addDays(new Date(), 8) });
    await this.page.reload();
  }

  async selectOption(name) {
    await this.page.getByRole("radio", { name, exact: true }).click();
  }

  async toggleSwitch(name) {
    await this.page.getByRole("switch", { name }).click();
  }

  /** `title` is "Players" or "Prizes". */
  async fillLadderColumn(title, entries) {
    await this.pressButton(`Edit ${title.toLowerCase()} as a list`);
    await this.getField(`${title}, one per line`).fill(entries.join("\n"));
    await this.pressButton("Done");
  }

  async fillNameList(names) {
    await this.pressButton(/^Edit names/);
    await this.getField("Names, one per line").fill(names.join("\n"));
    await this.pressButton("Done");
  }

  /** Presses Share and returns the PNG that the preview downloads. */
  async shareImage() {
    const download = this.page.waitForEvent("download");
    await this.pressButton("Share");
    return readFile(await (await download).path());
  }
}
