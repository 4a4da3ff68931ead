import { createSampleNames } from "../../dev/sampleNames";
import { expect, test } from "../fixtures";

const FULLY = { ratio: 0.99 };

const shuffleNames = async (app, names) => {
  await app.openTab("Pick");
  await app.selectOption("Order");
  await app.fillNameList(names);
  await app.runTool("Shuffle");
};

test.use({ viewport: { width: 320, height: 568 } });

test("all seven die types are in view above the banner", async ({
  app,
  page,
}) => {
  await app.openScenario("free");

  for (const name of ["d4", "d6", "d8", "d10", "d12", "d20", "d100"]) {
    await expect(page.getByRole("radio", { name, exact: true })).toBeInViewport(
      FULLY,
    );
  }
});

test("the dice stepper is in view above the banner", async ({ app }) => {
  await app.openScenario("free");

  await expect(app.getButton("Increase dice count")).toBeInViewport(FULLY);
});

test("twelve dice, their total and their breakdown are in view", async ({
  app,
  page,
}) => {
  await app.openScenario();
  await app.selectOption("d100");
  await app.pressButton("Increase dice count", 10);

  await app.runTool("Roll");

  for (const locator of [
    page.getByTestId("die").nth(11),
    page.getByTestId("dice-total"),
    app.getText(/ =\s\d+$/),
  ]) {
    await expect(locator).toBeInViewport(FULLY);
  }
});

test("the main button does not move when a result arrives", async ({ app }) => {
  await app.openScenario();
  const initialBox = await app.getButton("Roll").boundingBox();

  await app.runTool("Roll");

  expect(await app.getButton("Roll").boundingBox()).toEqual(initialBox);
});

test("the start of a 200-name order is in view with the main button", async ({
  app,
  page,
}) => {
  await app.openScenario("free");

  await shuffleNames(app, createSampleNames(200));

  for (const locator of [
    page.getByTestId("pick-item").first(),
    app.getButton("Shuffle"),
  ]) {
    await expect(locator).toBeInViewport(FULLY);
  }
});

test("a 200-name order is shared as an image under 2,500 pt tall", async ({
  app,
}) => {
  const PNG_HEIGHT_OFFSET = 20;
  await app.openScenario();
  await shuffleNames(
    app,
    createSampleNames(200).map(
      (name) => `${name} Catherine Montgomery-Whitfield of Northumberland`,
    ),
  );

  const image = await app.shareImage();

  expect(image.readUInt32BE(PNG_HEIGHT_OFFSET)).toBeLessThan(2500);
});
