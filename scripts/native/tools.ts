import { spawnSync } from "node:child_process";
import { existsSync, readdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";

export const PROJECT_ROOT = resolve(__dirname, "../..");

/** Runs a program from PATH and sends its output to stderr. Throws on failure. */
export const runTool = (command: string, args: string[]): void => {
  const { error, status } = spawnSync(command, args, {
    cwd: PROJECT_ROOT,
    stdio: ["ignore", process.stderr, process.stderr],
  });
  if (error !== undefined) {
    throw new Error(
      `Cannot run "${command}". Install it and add it to PATH; see docs/testing.md.`,
    );
  }
  if (status !== 0)
    throw new Error(`"${command}" exited with status ${status}`);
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
