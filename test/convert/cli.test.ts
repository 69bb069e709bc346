import { spawnSync } from "node:child_process";
import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { parseText } from "@test/features/backup/backupHelpers";
import { zipSync } from "fflate";

import { convertText, readSample } from "./convertHelpers";

const directory = mkdtempSync(join(tmpdir(), "convert-"));
afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the command as npm does when it is called in `directory`. */
const runCommand = (...args: string[]) =>
  spawnSync(
    process.execPath,
    ["--import", "tsx", "scripts/convert/cli.ts", ...args],
    {
      encoding: "utf8",
      env: { ...process.env, INIT_CWD: directory },
    },
  );

const convertBytes = (content: string | Uint8Array, ...options: string[]) => {
  writeFileSync(join(directory, "input"), content);
  return runCommand("input", ...options);
};

const csv = readSample("spreadsheet.csv");
const expectedMacros = convertText(csv).macros;

test.each([[[]], [["--block"]]])(
  "the app imports the output of %j",
  (options) => {
    expect(parseText(convertBytes(csv, ...options).stdout)).toMatchObject({
      macros: expectedMacros,
      skippedItems: [],
    });
  },
);

test("UTF-16 with CRLF gives the same macros", () => {
  const bytes = Buffer.from(`\ufeff${csv.replaceAll("\n", "\r\n")}`, "utf16le");
  expect(JSON.parse(convertBytes(bytes).stdout).macros).toEqual(expectedMacros);
});

test("a named encoding gives the same macros", () => {
  const { stdout } = convertBytes(
    Buffer.from(csv, "latin1"),
    "--encoding",
    "windows-1252",
  );
  expect(JSON.parse(stdout).macros).toEqual(expectedMacros);
});

test("an entry that is not UTF-8 is skipped with the remedy", () => {
  expect(convertBytes(Buffer.from(csv, "latin1")).stderr).toMatch(
    /Skipped ";sig".*--encoding/,
  );
});

test("a Gboard zip converts like its dictionary", () => {
  const text = readSample("gboard.txt");
  const { stdout } = convertBytes(
    zipSync({ "dictionary.txt": Buffer.from(text) }),
  );
  expect(JSON.parse(stdout).macros).toEqual(convertText(text).macros);
});

test("a shell variable is listed and never run", () => {
  const markerPath = join(directory, "marker");
  const text = readSample("espanso.yml").replace(
    "cmd: ls",
    `cmd: touch ${markerPath}`,
  );
  expect(convertBytes(text)).toMatchObject({
    status: 0,
    stderr: expect.stringContaining('Skipped ":ls"'),
  });
  expect(existsSync(markerPath)).toBe(false);
});

test.each([
  ["unknown", "Just a sentence.", "Unknown format"],
  ["oversized", Buffer.alloc(5_000_001, "a,b\n"), "limit is 5 MB"],
  [
    "oversized when unzipped",
    zipSync({ "dictionary.txt": Buffer.alloc(5_000_001) }),
    "limit is 5 MB",
  ],
  ["without a usable snippet", "matches: []", "no snippet"],
])("a file that is %s fails and prints no backup", (_name, content, cause) => {
  expect(convertBytes(content)).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining(cause),
  });
});

test("a missing argument prints the usage", () => {
  expect(runCommand()).toMatchObject({
    status: 2,
    stderr: expect.stringContaining("Usage:"),
  });
});
