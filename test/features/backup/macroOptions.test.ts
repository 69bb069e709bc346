import { createMacro, seedList } from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { splitIntoParts } from "@/features/Backup/services/formatBackup";
import { readStoredBackup } from "@/features/Backup/services/storedBackup";
import type { Macro } from "@/schema/records";

import {
  exportParts,
  importText,
  parseText,
  readContent,
} from "./backupHelpers";

const ALL_OPTIONS = { immediate: true, propagateCase: true, variables: true };
const macro = createMacro("dd", "{{date}}", ALL_OPTIONS);

const createServices = (...macros: Macro[]) => {
  const store = new MemoryStore();
  seedList(store, "macros", macros);
  return { store, graphemes: intlGraphemes };
};

test("a backup carries the options to another phone", () => {
  const target = createServices();
  importText(target, exportParts(createServices(macro))[0]);
  expect(readContent(target).macros).toEqual([macro]);
});

test("a backup omits the derived template", () => {
  const parts = splitIntoParts(readStoredBackup(createServices(macro)));
  expect(JSON.stringify(parts)).not.toMatch(/template|checksum/);
});

test("an import ignores a template in the backup", () => {
  const target = createServices();
  const { template, checksum } = createMacro(
    "dd",
    "{{clipboard}}",
    ALL_OPTIONS,
  );
  importText(target, JSON.stringify([{ ...macro, template, checksum }]));
  expect(readContent(target).macros).toEqual([macro]);
});

test("a macro that differs only in its options can be replaced", () => {
  const target = createServices(createMacro("dd", "{{date}}"));
  importText(target, JSON.stringify([macro]), { replacedTriggers: ["dd"] });
  expect(readContent(target).macros).toMatchObject([ALL_OPTIONS]);
});

test.each([
  [{ immediate: "yes" }, '"immediate" must be true or false.'],
  [{ expansion: "{{date:YYYY}}" }, "Use yyyy for the year."],
])("a macro with %j is skipped", (fields, reason) => {
  const { skippedItems } = parseText(JSON.stringify([{ ...macro, ...fields }]));
  expect(skippedItems).toMatchObject([
    { reason: expect.stringContaining(reason) },
  ]);
});
