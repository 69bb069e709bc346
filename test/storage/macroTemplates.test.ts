import { createMacro, seedList } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { readMacroParts, readMacros } from "@/records/macros";
import { findTemplateError } from "@/records/macroTemplate";
import { loadMacros, repairLists, saveMacros } from "@/records/recovery";
import type { Macro } from "@/schema/records";

const createTemplate = (expansion: string) =>
  createMacro("tt", expansion, { variables: true });

let store: MemoryStore;
beforeEach(() => {
  store = new MemoryStore();
});

const saveItem = (macro: Macro) =>
  saveMacros(store, loadMacros(store), [macro]);
const readStoredJson = () => JSON.parse(store.get("macros")!);
const readStoredParts = () => readMacroParts(readMacros(store).items[0]);

/** A release without templates keeps their fields when it changes the expansion. */
const editInOlderRelease = (expansion: string) =>
  seedList(store, "macros", [{ ...createTemplate("{{date}}"), expansion }]);

test("a record with options keeps the version that older keyboards read", () => {
  saveItem(createTemplate("{{date}}"));
  expect(readStoredJson().version).toBe(1);
});

test("turning the options off removes their fields", () => {
  const macro = createTemplate("{{date}}");
  saveItem({ ...macro, immediate: true });
  saveItem({ ...macro, variables: false });
  expect(Object.keys(readStoredJson().items[0]).sort()).toEqual([
    "createdAt",
    "enabled",
    "expansion",
    "id",
    "trigger",
    "updatedAt",
  ]);
});

test("an ill-typed option is off", () => {
  seedList(store, "macros", [{ ...createMacro("tt"), immediate: "yes" }]);
  expect(readMacros(store).items[0].immediate).toBe(false);
});

test("a template does not repeat the expansion's text", () => {
  expect(createTemplate(`${"word ".repeat(399)}$|$`).template).not.toMatch(
    /word/,
  );
});

test("an edit in an older release makes the template stale", () => {
  editInOlderRelease("{{time}}");
  expect(readStoredParts()).toBeNull();
});

test("the app rebuilds a stale template at launch", () => {
  editInOlderRelease("{{clipboard}}");
  repairLists(store, intlGraphemes);
  expect(readStoredParts()).toContainEqual({ type: "clipboard" });
});

test("the app leaves a stale template with a mistake for the user to fix", () => {
  editInOlderRelease("{{name}}");
  const text = store.get("macros");
  repairLists(store, intlGraphemes);
  expect(store.get("macros")).toBe(text);
});

test.each([
  ["{{date}}", 40],
  ["$|$", 300],
])("a template fits %s %i times", (markup, count) => {
  expect(findTemplateError(createTemplate(markup.repeat(count)))).toBeNull();
});

test("a template over the size limit is an error", () => {
  expect(findTemplateError(createTemplate("{{date}}".repeat(250)))).toMatch(
    /too many variables/,
  );
});
