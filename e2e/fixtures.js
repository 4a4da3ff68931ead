import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

/** Adds the `app` fixture, which fails the test on an uncaught page error. */
export const test = baseTest.extend({
  app: async ({ page }, provideFixture) => {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
