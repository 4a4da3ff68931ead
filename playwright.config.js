const { execSync } = require("node:child_process");
const { defineConfig } = require("@playwright/test");

const PREVIEW_PORT = 8391;

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync("command -v chromium", { encoding: "utf8" }).trim();

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  projects: [
    { name: "taps", testDir: "benchmarks" },
    { name: "flows", testDir: "e2e/flows" },
    {
      name: "screenshots",
      testDir: "e2e/screenshots",
      use: { deviceScaleFactor: 2 },
    },
  ],
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ["--disable-gpu", "--disable-quic"],
    },
  },
  webServer: {
    command: `npx expo serve dev/dist --port ${PREVIEW_PORT}`,
    port: PREVIEW_PORT,
  },
});
