import { createMacro, createRemap } from "@test/fixtures/records";

import { createBackupText, parseText, readFixture } from "./backupHelpers";
import { LOSSLESS_TRANSFORMS } from "./mailTransforms";

const macro = { trigger: "brb", expansion: "be right back" };
const handWrittenText = JSON.stringify({ macros: [macro] }, null, 2);

describe("hand-written JSON", () => {
  test("needs only a trigger and an expansion", () => {
    expect(parseText(handWrittenText).macros).toMatchObject([
      { ...macro, enabled: true },
    ]);
  });

  test("may be a bare list of macros", () => {
    expect(parseText(JSON.stringify([macro])).macros).toMatchObject([macro]);
  });

  test.each(Object.entries(LOSSLESS_TRANSFORMS))(
    "is unaffected by %s",
    (_name, transformText) => {
      expect(parseText(transformText(handWrittenText))).toEqual(
        parseText(handWrittenText),
      );
    },
  );

  test("warns about macros after a closing brace that comes too early", () => {
    const text = `${handWrittenText},\n${JSON.stringify(macro)}]}`;
    expect(parseText(text).warnings).toEqual([
      expect.stringContaining("The backup ends on line 8."),
    ]);
  });

  test.each([
    ["curly quotes and no-break spaces", "“Note”: 5\u00a0km"],
    ["a backup block", readFixture("backupVersion2.txt")],
    ["a version 1 export", readFixture("backupVersion1.txt")],
  ])("keeps %s in an expansion", (_name, expansion) => {
    const text = JSON.stringify({ macros: [{ trigger: "a", expansion }] });
    expect(parseText(text).macros).toMatchObject([{ expansion }]);
  });

  test.each([
    ['{"macros": [\n  {} {}\n]}', "line 2, column 6. Expected a comma or ]"],
    ['{"macros": [\r\n  {},\r\n]}', "line 2, column 5. Remove the comma"],
    ['{"macros": ["👩 C:\\Users"]}', "line 1, column 18. Write a backslash"],
    ['{"macros": ["a\nb"]}', "line 1, column 15. The line ends inside quotes"],
    ["{'macros': []}", "line 1, column 2. Use straight double quotes"],
    ["{ macros: [] }", "line 1, column 3. Expected a name in double quotes"],
    ['{"macros": [], "macros": []}', "column 16. This name is used twice"],
    ['Hi :-{\n{"macros" []}', "line 2, column 11. Expected a colon"],
    ['{"macros": [{}\n}', "line 2, column 1. Expected a comma or ]"],
    ['{"macros": [\n{}]', "cut off at line 2"],
  ])("%j has an error at %s", (text, message) => {
    expect(() => parseText(text)).toThrow(message);
  });
});

test.each([
  ["blank text", " \n", "Paste the text first"],
  ["other JSON", '{"version":1}', "isn't a Precision Keyboard backup"],
  ["a greeting alone", "Hi :-{", "isn't a Precision Keyboard backup"],
  [
    "a missing start",
    readFixture("backupVersion1.txt").slice(200),
    "beginning is missing",
  ],
  ["deep nesting", `{"macros":${"[".repeat(1e5)}`, "nested too deeply"],
  ["two backups", handWrittenText + createBackupText({}), "one at a time"],
  ["a newer version", createBackupText({ version: 3 }), "Update the app"],
  ["a quoted version", createBackupText({ version: "1" }), "must be a number"],
  ["over 5 MB of ASCII", " ".repeat(5_000_001), "5 MB"],
  ["over 5 MB of three-byte characters", "語".repeat(1_700_000), "5 MB"],
])("refuses %s", (_name, text, cause) => {
  expect(() => parseText(text)).toThrow(cause);
});

test("an invalid macro is skipped and its neighbours are kept", () => {
  const macros = ["a", "x".repeat(17), "b"].map((name) => createMacro(name));
  expect(parseText(createBackupText({ macros }))).toMatchObject({
    macros: [{ trigger: "a" }, { trigger: "b" }],
    skippedItems: [
      {
        label: `Macro 2, "${"x".repeat(17)}"`,
        reason: "Trigger can be at most 16 characters.",
      },
    ],
  });
});

test("an invalid setting is skipped and the others are kept", () => {
  const text = createBackupText({ settings: { heightPct: 500, raw: true } });
  expect(parseText(text).settings).toEqual({ raw: true });
});

const offset = { row: 1, x: 0.5, dx: 0, dy: 0, n: 1 };

test.each([
  ['Did you mean "macros"?', { macro: [macro] }],
  ['Did you mean "settings"?', { Setings: {} }],
  ['A backup has only "settings"', { snippets: [macro] }],
  ["names and values", { settings: [] }],
  ["a whole number from 75 to 140", { settings: { heightPct: 500 } }],
  ['one of "auto", "light" and "dark"', { settings: { theme: "Dark" } }],
  ["true or false", { settings: { raw: null } }],
  ["no such setting", { settings: { constructor: 1 } }],
  ["must be a list", { macros: {} }],
  ['needs a "trigger"', { macros: [null] }],
  ['needs an "expansion"', { macros: [{ trigger: "a", expansoin: "b" }] }],
  ["can't contain spaces", { macros: [createMacro("b c")] }],
  ["at most 2,000", { macros: [createMacro("a", "b".repeat(2_001))] }],
  ["broken character", { macros: [createMacro("a", "\ud83d")] }],
  ["same trigger", { macros: [createMacro("é"), createMacro("e\u0301")] }],
  ["can't be remapped", { remaps: [createRemap("shift", "a")] }],
  ["one visible character", { remaps: [createRemap("q", "ab")] }],
  ["one visible character", { remaps: [createRemap("q", "\u3164")] }],
  ["no valid sample count", { calibration: { items: [offset] } }],
  [
    "entry 2 is incomplete or out of range",
    { calibration: { sampleCount: 1, items: [offset, { ...offset, dx: 9 }] } },
  ],
])("skips with the reason: %s", (reason, fields) => {
  expect(parseText(createBackupText(fields)).skippedItems).toMatchObject([
    { reason: expect.stringContaining(reason) },
  ]);
});
