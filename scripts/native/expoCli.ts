import { execFileSync } from "node:child_process";

import { PROJECT_ROOT } from "./tools";

export const PLATFORMS = ["ios", "android"] as const;

/** Runs the Expo CLI without network access. Throws on failure. */
export const runExpoOffline = (args: string[]): void => {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: PROJECT_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "inherit",
  });
};
