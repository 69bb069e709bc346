import { convertText, readSample } from "./convertHelpers";

test("Apple's replacements keep their exact text", () => {
  expect(convertText(readSample("apple.plist")).macros).toEqual([
    { trigger: "us", expansion: " Zoë & Ada 👋 " },
    { trigger: "tpl", expansion: "{{date}} at 100%" },
  ]);
});

test("a repeated shortcut is listed", () => {
  expect(convertText(readSample("apple.plist")).skipped).toEqual([
    '"us" (entry 3): An earlier entry has the same trigger.',
  ]);
});

const dictionary = readSample("gboard.txt");

test.each([
  ["version 2", dictionary],
  ["version 1", dictionary.replace(/2\n.*/, "1").replace(/\t$/gm, "")],
  [
    "semicolons",
    dictionary.replace(/"On.*ë/, '"""On my way"", Zoë"').replaceAll("\t", ";"),
  ],
  ["no header", dictionary.replace(/^# .*\n/gm, "")],
])("a Gboard dictionary with %s converts", (_name, text) => {
  expect(convertText(text)).toMatchObject({
    macros: [
      { trigger: "omw", expansion: '"On my way", Zoë' },
      { trigger: "#1", expansion: "number one" },
    ],
    skipped: [expect.stringContaining("It has no trigger")],
  });
});

test("a cursor mark in a source that has none stays text", () => {
  expect(convertText("a\t$|$ {{date}}\ten-US").macros).toEqual([
    { trigger: "a", expansion: "{{'$|$'}} {{'{{'}}date}}", variables: true },
  ]);
});
