import { convertText, convertToExpansions, readSample } from "./convertHelpers";

describe("a spreadsheet", () => {
  test("converts the sample", () => {
    expect(convertText(readSample("spreadsheet.csv")).macros).toEqual([
      { trigger: ";sig", expansion: "Best regards,\nZoë" },
      { trigger: "off", expansion: "50% discount; today only" },
      { trigger: "007", expansion: 'Bond, "James" Bond' },
      { trigger: "log", expansion: "console.log($|$)" },
    ]);
  });

  test.each([
    'hi,"Hello, world"\nty,Thanks',
    'hi, "Hello, world"\r\nty, Thanks\r\n',
    "hi;Hello, world\n\nty;Thanks\n;",
    "hi\tHello, world\rty\tThanks\r",
    'hi,"Hello, world"\nty, Thanks',
    "```csv\nhi;Hello, world\nty;Thanks\n```",
    "hi|Hello, world\nty|Thanks",
    "sep=;\nhi;Hello, world\nty;Thanks",
    ";hi;Hello, world\n;ty;Thanks",
    "My snippets\n\nShortcut;Phrase\nhi;Hello, world\nty;Thanks",
    "Note;Expansion;Trigger\n;Hello, world;hi\nshort;Thanks;ty",
  ])("reads %j", (text) => {
    expect(convertToExpansions(text)).toEqual({
      hi: "Hello, world",
      ty: "Thanks",
    });
  });

  test.each([
    [";a,one; two\n;b,three; four", { ";a": "one; two", ";b": "three; four" }],
    ["a;,one\nb;,two", { "a;": "one", "b;": "two" }],
    ["a;one, two\nb;three, four", { a: "one, two", b: "three, four" }],
    ['a\t"Hi" she said\nb\ttwo', { a: '"Hi" she said', b: "two" }],
    ["a, one\nb,two\nc,3", { a: " one", b: "two", c: "3" }],
    ["//a,one\n{{,two", { "//a": "one", "{{": "two" }],
    ["a,date +%Y-%m-%d\nb,100%%", { a: "date +%Y-%m-%d", b: "100%%" }],
  ])("keeps the punctuation of %j", (text, expected) => {
    expect(convertToExpansions(text)).toEqual(expected);
  });

  test("takes options from named columns", () => {
    const text = "trigger,expansion,Immediate,Variables\na,{{date}},TRUE,yes";
    expect(convertText(text).macros).toEqual([
      { trigger: "a", expansion: "{{date}}", immediate: true, variables: true },
    ]);
  });

  test("does not truncate a row at an unquoted comma", () => {
    expect(convertText("a,one\nb,two, three").skipped).toEqual([
      expect.stringMatching(/row 2.*more cells/),
    ]);
  });

  test("names the row of an unclosed quote", () => {
    expect(() => convertText('a,one\nb,"two\nc,three')).toThrow("Row 2");
  });

  test("keeps date codes as text when its format is given", () => {
    expect(convertText("a,%d,label", "spreadsheet").macros).toEqual([
      { trigger: "a", expansion: "%d" },
    ]);
  });
});

describe("a TextExpander export", () => {
  test("converts the sample", () => {
    expect(convertText(readSample("textExpander.csv")).macros).toEqual([
      { trigger: ";me", expansion: "Zoë" },
      { trigger: ";sig", expansion: "Best regards,\nZoë" },
      { trigger: ";tmr", expansion: "{{date+1d}}", variables: true },
      {
        trigger: ";a",
        expansion: '<a href="{{clipboard}}">$|$</a>',
        variables: true,
      },
      { trigger: ";off", expansion: "$|$ is 10$|$% off", variables: true },
    ]);
  });

  test.each([
    ["%1m/%e/%y at %1I:%M %p", "{{date:M/d/yy}} at {{date:h:mm a}}"],
    ["%d to %@+1M%@-1D%d", "{{date:dd}} to {{date+1M-1d:dd}}"],
    ["%date:EEEE 'the' d%", "{{date:EEEE 'the' d}}"],
    ["%%Y is 5% off", "%Y is 5% off"],
    ["a%key:return%b%key:tab%", "a\nb\t"],
    ["%fillpopup:name=Tone:Hi:default=Hello%", "Hello$|$"],
    ["%fillpart:name=PS%P.S.%fillpartend%%filltop%", "P.S."],
  ])("turns %s into %s", (content, expected) => {
    expect(convertToExpansions(`"a","${content}",""`)).toEqual({ a: expected });
  });

  test.each([
    ["%snippet:a%", "includes itself"],
    ["%snippet:b%", "isn't in this file"],
    ["%key:esc%", '"esc" key'],
    ["%|%<", "arrow key"],
    ["#!/bin/sh\necho %clipboard", "shell script"],
  ])("skips %j: %s", (content, reason) => {
    expect(convertText(`"a","${content}",""`).skipped).toEqual([
      expect.stringContaining(reason),
    ]);
  });
});

test.each([
  ["", "empty"],
  ["Dear Ada,\nthank you for the notes, and the tea.\nZoë", "Unknown format"],
  ["name: config\nitems: [a, b]", "Unknown format"],
  ["\x89PNG\0\0", "isn't a text file"],
  ["bplist00\0", "plutil"],
  ['<?xml version="1.0"?><svg/>', "isn't an export"],
  ["<plist><array>", "Invalid XML"],
  ['[{"name":"list"}]', "no VS Code snippets"],
  ['{"name":"package"}', "no VS Code snippets"],
  ['{"macros":[]}', "already a backup"],
])("the file %j is refused: %s", (text, cause) => {
  expect(() => convertText(text)).toThrow(cause);
});
