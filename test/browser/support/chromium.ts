import { existsSync } from "node:fs";
import path from "node:path";

import type { LaunchOptions } from "@playwright/test";

const findChromium = (): string => {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? "")
      .split(path.delimiter)
      .flatMap((directory: string) =>
        ["chromium", "chromium-browser"].map((name) =>
          path.join(directory, name),
        ),
      )
      .find((candidate: string) => existsSync(candidate));
  if (executablePath === undefined) {
    throw new Error(
      "Chromium is not on PATH. Set CHROMIUM_PATH to its executable.",
    );
  }
  return executablePath;
};

const DISABLED_FEATURES = [
  // These load a hidden page for each test, which takes a second of CPU time.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  // Each test has a new context, which cannot use the spare process.
  "SpareRendererForSitePerProcess",
  // This list replaces Playwright's own, so it repeats the features there that
  // use the network or change how pages load.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** Launches the installed Chromium without its background network traffic. */
export const createLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    `--disable-features=${DISABLED_FEATURES.join(",")}`,
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
});
