import { readFileSync } from "node:fs";

import { createMacro, createMacros, createRemap } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";

import { parseBackup } from "@/features/Backup/services/parseBackup";

import { createBackupText } from "./backupHelpers";

const text = readFileSync(
  require.resolve("@test/fixtures/backupVersion1.txt"),
  "utf8",
).trim();

const parseText = (pastedText: string) =>
  parseBackup(intlGraphemes, pastedText);

test("a version 1 backup parses", () => {
  expect(parseText(text)).toMatchObject({
    settings: { layout: "coding", heightPct: 115 },
    macros: [
      { trigger: "sig", expansion: "Best regards,\nZoë 👩🏽‍💻" },
      { trigger: ";log", expansion: 'console.log("$|$");' },
      { trigger: "brb", enabled: false },
    ],
    remaps: [{ layout: "coding", keyId: "q", primary: "ä" }],
    calibration: { sampleCount: 258 },
  });
});

test.each([
  ["a byte-order mark", `\ufeff${text}`],
  ["CRLF", text.replaceAll("\n", "\r\n")],
  ["blank lines", `\n\n  ${text}\n\n`],
  ["a code fence", `\`\`\`json\n${text}\n\`\`\``],
  [
    "a greeting and a signature",
    `Here's "my setup:\n\n${text}\n\n-- \nAda {she/her}`,
  ],
  ["a chat header", `[09:30, 05/01/2027] Ada: ${text}`],
  ["reply marks", text.replace(/^/gm, "> > ")],
  ["a second copy of itself", text + text],
])("%s makes no difference", (_name, variant) => {
  expect(parseText(variant)).toEqual(parseText(text));
});

test("a hand-written macro needs only a trigger and an expansion", () => {
  const { macros } = parseText(
    createBackupText({ macros: [{ trigger: "a", expansion: "b" }] }),
  );
  expect(macros).toMatchObject([
    { trigger: "a", expansion: "b", enabled: true },
  ]);
});

test.each([
  ["blank text", " \n", "Paste a backup first"],
  ["other JSON", '{"version":1}', "isn't a Precision Keyboard backup"],
  ["a missing start", text.slice(200), "beginning is missing"],
  [
    "curly quotes",
    text.replace(/"([^"]*)"/g, "“$1”"),
    "quotation marks were changed",
  ],
  [
    "HTML entities",
    text.replaceAll('"', "&quot;"),
    "quotation marks were changed",
  ],
  [
    "wrapped lines",
    text.replace("right back", "right\r\nback"),
    "long lines were split",
  ],
  ["a missing comma", text.replace("1,", "1"), "isn't valid JSON"],
  ["two parts", text + createBackupText({}), "one at a time"],
  ["over 5 MB of ASCII", text + " ".repeat(5_000_000), "5 MB"],
  ["over 5 MB of three-byte characters", text + "語".repeat(1_700_000), "5 MB"],
])("refuses %s", (_name, variant, cause) => {
  expect(() => parseText(variant)).toThrow(cause);
});

test("refuses a backup truncated at any index after its header", () => {
  for (let length = 50; length < text.length; length += 1) {
    expect(() => parseText(text.slice(0, length))).toThrow("cut off");
  }
});

const offset = { keyId: "q", dx: 0, dy: 0, n: 1 };

test.each([
  ["Update the app", { version: 2 }],
  ["no valid version", { version: "1" }],
  ["settings can't be read", { settings: [] }],
  ['"Height" has an invalid value', { settings: { heightPct: 500 } }],
  ["isn't a list", { macros: {} }],
  ["Macro 1: Trigger and expansion must be text", { macros: [null] }],
  [
    "Macro 2: Trigger can't contain spaces",
    { macros: [createMacro("a"), createMacro("b c")] },
  ],
  [
    "at most 2,000 characters",
    { macros: [createMacro("a", "b".repeat(2_001))] },
  ],
  ["broken character", { macros: [createMacro("a", "\ud83d")] }],
  [
    "Macro 2 repeats an earlier trigger",
    { macros: [createMacro("a"), createMacro("a")] },
  ],
  ["201 macros, and the limit is 200", { macros: createMacros(201) }],
  [
    "Remap 1: Its key can't be remapped",
    { remaps: [createRemap("shift", "a")] },
  ],
  ["one character to type", { remaps: [createRemap("q", "ab")] }],
  ["no valid sample count", { calibration: { items: [offset] } }],
  [
    "out of range",
    { calibration: { sampleCount: 1, items: [{ ...offset, dx: 9 }] } },
  ],
  [
    "key is unknown",
    {
      calibration: { sampleCount: 1, items: [{ ...offset, keyId: "\ud83d" }] },
    },
  ],
])("refuses with the cause: %s", (cause, fields) => {
  expect(() => parseText(createBackupText(fields))).toThrow(cause);
});
