import {
  spawnSync,
  type SpawnSyncReturns,
  type StdioOptions,
} from "node:child_process";
import { existsSync, readdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";

export const PROJECT_ROOT = resolve(__dirname, "../..");

const spawnTool = (
  command: string,
  args: string[],
  stdio: StdioOptions,
): SpawnSyncReturns<string> => {
  const result = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: "utf8",
    maxBuffer: Infinity,
    stdio,
  });
  if (result.error !== undefined) {
    throw new Error(
      `Cannot run "${command}". Install it and add it to PATH; see docs/testing.md.`,
    );
  }
  return result;
};

/** Runs a program from PATH and sends its output to stderr. Throws on failure. */
export const runTool = (command: string, args: string[]): void => {
  const { status } = spawnTool(command, args, [
    "ignore",
    process.stderr,
    process.stderr,
  ]);
  if (status !== 0)
    throw new Error(`"${command}" exited with status ${status}`);
};

/** Returns the stdout and stderr of a program from PATH, whatever its exit status. */
export const captureToolOutput = (command: string, args: string[]): string => {
  const { stdout, stderr, signal } = spawnTool(command, args, "pipe");
  if (signal !== null) throw new Error(`"${command}" received ${signal}`);
  return stdout + stderr;
};

/** `directory` is relative to the project root. Returns absolute paths. */
export const listSourceFiles = (
  directory: string,
  extension: string,
): string[] =>
  readdirSync(join(PROJECT_ROOT, directory), {
    recursive: true,
    encoding: "utf8",
  })
    .filter((path) => path.endsWith(extension))
    .map((path) => join(PROJECT_ROOT, directory, path));

export const isOutdated = (
  outputPath: string,
  sourcePaths: string[],
): boolean =>
  !existsSync(outputPath) ||
  sourcePaths.some(
    (path) => statSync(path).mtimeMs > statSync(outputPath).mtimeMs,
  );
