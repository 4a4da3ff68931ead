import { mkdir, writeFile } from "node:fs/promises";

const OUTPUT_DIRECTORY = "screenshots";
const RENDER_DELAY_MS = 250;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];

/**
 * Saves `<stateName>_<width>_<theme>.png` for every viewport and theme.
 * `prepareState` runs before each one, for a state that does not last.
 */
export const captureState = async ({ page }, stateName, prepareState) => {
  for (const viewport of VIEWPORTS) {
    for (const colorScheme of ["dark", "light"]) {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RENDER_DELAY_MS);
      await prepareState?.();
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${stateName}_${viewport.width}_${colorScheme}.png`,
      });
    }
  }
};

export const captureShareImage = async (app, stateName) => {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await writeFile(
    `${OUTPUT_DIRECTORY}/${stateName}_share.png`,
    await app.shareImage(),
  );
};

export const scrollIntoView = (locator) => () =>
  locator.evaluate((element) => element.scrollIntoView());
