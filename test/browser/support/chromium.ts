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

/** Launches the installed Chromium without its background network traffic. */
export const createLaunchOptions = (): LaunchOptions => ({
  executablePath: findChromium(),
  args: [
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-sync",
    "--disable-quic",
    "--no-first-run",
  ],
});
