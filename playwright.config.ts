import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig } from "@playwright/test";

const port = process.env.TEST_PORT ?? "8110";
const baseURL = `http://localhost:${port}`;

const findChromium = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory) =>
        ["chromium", "chromium-browser"].map((name) =>
          path.join(directory, name),
        ),
      )
      .find((candidate) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      "Chromium is not on PATH. Set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
};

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
    launchOptions: {
      executablePath: findChromium(),
      args: [
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--disable-quic",
        "--no-first-run",
      ],
    },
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
