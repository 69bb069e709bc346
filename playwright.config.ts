import { defineConfig } from "@playwright/test";

import { createLaunchOptions } from "./test/browser/support/chromium";

const port = process.env.TEST_PORT ?? "8110";
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: "test/browser",
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL,
    hasTouch: true,
    viewport: { width: 1280, height: 720 },
    screenshot: "only-on-failure",
    launchOptions: createLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    // Waiting for the bundle keeps its build time out of the first test.
    url: `${baseURL}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable`,
    // Turns off file watching, so an edit cannot reload a page under test.
    env: { CI: "1" },
    timeout: 600_000,
  },
});
