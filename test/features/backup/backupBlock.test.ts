import * as fc from "fast-check";

import { encodeBlock } from "@/features/Backup/services/backupBlock";
import { BackupError } from "@/features/Backup/services/backupFormat";
import { computeCrc32 } from "@/features/Backup/services/crc32";

import { createBackupText, parseText, readFixture } from "./backupHelpers";
import {
  applySmartPunctuation,
  LOSSLESS_TRANSFORMS,
  quoteLines,
  wrapAtColumn,
  wrapAtSpaces,
} from "./mailTransforms";

// Every later release must import this fixture, so it is never edited.
const text = readFixture("backupVersion2.txt");
const expected = parseText(text);

const removeLines = (pattern: string) =>
  text.replace(new RegExp(`^(${pattern}).*\n?`, "gm"), "");

test("the checksum is the standard CRC-32", () => {
  expect(computeCrc32("123456789")).toBe("cbf43926");
});

test("the version 2 fixture has the content of the version 1 fixture", () => {
  expect(expected).toEqual(parseText(readFixture("backupVersion1.txt")));
});

test("a block has only short lines of printable ASCII", () => {
  expect(encodeBlock("語*_~".repeat(500))).toMatch(/^([ -z]{1,65}(\n|$))+$/);
});

test.each(
  Object.entries<(text: string) => string>({
    ...LOSSLESS_TRANSFORMS,
    "smart punctuation": applySmartPunctuation,
    "wrapping at spaces": (text) => wrapAtSpaces(text, 20),
    "wrapping inside words": (text) => wrapAtColumn(text, 40),
    "wrapping and then quoting": (text) => quoteLines(wrapAtColumn(text, 60)),
    "zero-width spaces": (text) => text.replace(/\S{30}/g, "$&\u200b"),
    "a page footer between lines": (text) =>
      text.replace("\n0007", "\nPage 1 of 2, 09/01/2027\n0007"),
    "a missing end marker": () => removeLines("-----END"),
    "an incomplete copy before it": (text) => `${removeLines("0003")}\n${text}`,
  }),
)("%s makes no difference", (_name, transformText) => {
  expect(parseText(transformText(text))).toEqual(expected);
});

test.each([
  ["Line 0001 of this backup is missing", removeLines("0001")],
  ["Lines 0003 and 0009 of this backup are missing", removeLines("0003|0009")],
  ["Line 0005 of this backup is changed", text.replace("0005 ", "0005 x")],
  ["cut off at line 0012", text.slice(0, text.indexOf("0012 ") + 20)],
  ["beginning is missing", text.slice(text.indexOf("0004 "))],
  ["checksum line", removeLines("Version")],
  ["checksum line", text.replace(/checksum \w+/, "checksum 00000001")],
  ["Update the app", text.replace("Version 2", "Version 3")],
  ["one at a time", `${text}\n${encodeBlock(createBackupText({}))}`],
])("refuses with the cause: %s", (cause, variant) => {
  expect(() => parseText(variant)).toThrow(cause);
});

test("an edited block is either refused or read unchanged", () => {
  const parseOrRefuse = (variant: string) => {
    try {
      return parseText(variant);
    } catch (error) {
      if (error instanceof BackupError) return "refused";
      throw error;
    }
  };
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(150),
      fc.string({ maxLength: 3 }),
      (index, deleteCount, insertion) => {
        const variant =
          text.slice(0, index) + insertion + text.slice(index + deleteCount);
        expect([expected, "refused"]).toContainEqual(parseOrRefuse(variant));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
