import { defineConfig } from "@playwright/test";

import { createLaunchOptions } from "./test/browser/support/chromium";

const port = process.env.TEST_PORT ?? "8110";
const baseURL = `http://localhost:${port}`;
// Expo requires the output directory to be inside the exported project.
const outputDirectory = `dist/${port}`;

export default defineConfig({
  testDir: "test/browser",
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  workers: "100%",
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    hasTouch: true,
    viewport: { width: 1280, height: 720 },
    screenshot: "only-on-failure",
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    command: [
      `expo export --platform web --output-dir ${outputDirectory} dev`,
      `tsx test/browser/support/serveBuild.ts dev/${outputDirectory} ${port}`,
    ].join(" && "),
    url: baseURL,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    reuseExistingServer: Boolean(process.env.REUSE_SERVER),
    timeout: 600_000,
  },
});
