import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";

import { generateSources } from "../../scripts/schema/generate";
import { readSchema } from "../../scripts/schema/readSchema";
import * as sampleSchema from "./sampleSchema";

// The native suites compile and run the output for the real schema.

describe("the sample schema", () => {
  const sources = generateSources(
    readSchema([join(__dirname, "sampleSchema.ts")], () => sampleSchema),
  );
  const getSource = (fileName: string) =>
    Object.entries(sources).find(([path]) => basename(path) === fileName)?.[1];

  test.each([
    ["a nullable enum keeps its name", "let mode: Mode?", "val mode: Mode?"],
    [
      "a Record has enum keys",
      "EnumMap<Mode, [Double]>",
      "Map<Mode, List<Double>>",
    ],
    ["a template literal is text", "[UTF16Text: Bool]", "Map<String, Boolean>"],
    [
      "a recursive type is a class",
      "final class TreeNode",
      "\nclass TreeNode(",
    ],
    [
      "a named member stays a type",
      "case edit(Edit)",
      "interface Edit : Effect",
    ],
    ["a keyword is escaped", "case `return`(in: Int)", "Return(val `in`: Int)"],
    ["a comment is kept", "/// Null at the root.", "/** Null at the root. */"],
  ])("%s", (_name, swift, kotlin) => {
    expect(getSource("SchemaTypes.swift")).toContain(swift);
    expect(getSource("Types.kt")).toContain(kotlin);
  });

  test.each([
    [
      "an Integer is an Int",
      "rowCount: Int = 4",
      "const val ROW_COUNT: Int = 4",
    ],
    ["a number is a Double", "width: Double = 40.0", "WIDTH: Double = 40.0"],
    ["`satisfies` marks integers", "steps: [Int]", "STEPS: List<Int>"],
    [
      "text is escaped",
      '"\\"$|$\\"\\\\\\n\\u{200d}e\\u{301}😀"',
      '"\\"\\$|\\$\\"\\\\\\n\\u200de\\u0301😀"',
    ],
  ])("in a constant, %s", (_name, swift, kotlin) => {
    expect(getSource("SchemaConstants.swift")).toContain(swift);
    expect(getSource("Constants.kt")).toContain(kotlin);
  });

  test.each([
    ["a range", '"size"], min: 1, max: 9)', '"size"], 1, 9)'],
    [
      "a choice",
      "SettingsPosition(rawValue:",
      "SettingsPosition.fromJsonName(",
    ],
    ["an id list", '"languages"], maxCount: 3)', '"languages"], 3)'],
  ])("the settings parser reads %s", (_name, swift, kotlin) => {
    expect(getSource("SchemaSettings.swift")).toContain(swift);
    expect(getSource("SettingsParser.kt")).toContain(kotlin);
  });

  test("only the decoders of resources ship", () => {
    expect(getSource("Decoders.kt")?.match(/(?<=^fun )\w+/gm)).toEqual([
      "decodeMode",
      "decodeTreeNode",
    ]);
  });
});

describe("an inexpressible declaration", () => {
  const directory = mkdtempSync(join(tmpdir(), "schema-"));
  afterAll(() => rmSync(directory, { recursive: true }));

  test.each([
    ["interface Key { hint?: string }", /^Key\.hint .* is optional/],
    ["interface Key { id: string | number }", /^Key\.id .* a union must have/],
    ["interface Key { onTap: () => void }", /^Key\.onTap .* not plain data/],
    ["interface Key { extra: unknown }", /^Key\.extra .* not plain data/],
    ["type Widths = Record<number, number>", /^Widths .* keys are not strings/],
    ["type Box<T> = { value: T }", /^Box .* is generic/],
    ['type Mark = "#" | "*"', /^Mark .* "#" is not an identifier/],
    ['type Step = { type: "a" } | { type: "a"; n: 1 }', /^Step .* two members/],
    ["interface Range { min: number }", /^Range is a standard type/],
    ["enum Side { Left }", /^Side is an enum/],
  ])("%s is refused with its name and the reason", (source, expected) => {
    const path = join(directory, "schema.ts");
    writeFileSync(path, `export ${source}`);
    expect(() => readSchema([path], () => ({}))).toThrow(expected);
  });
});
