import {
  createMacro,
  createMacros,
  createRemap,
  formatRecord,
  listTriggers,
  seedList,
} from "@test/fixtures/records";
import {
  createStandInServices,
  type StandInServices,
} from "@test/standIns/services";

import { createBackupText, importText, readContent } from "./backupHelpers";

const fullBackup = createBackupText({
  settings: { layout: "coding" },
  macros: [
    createMacro("sig", "theirs"),
    createMacro("brb", "theirs"),
    createMacro("new", "added"),
  ],
  remaps: [createRemap("q", "ä")],
  calibration: {
    sampleCount: 3,
    items: [{ keyId: "q", dx: 0.1, dy: 0, n: 3 }],
  },
});

let services: StandInServices;
let initialEntries: Map<string, string>;
beforeEach(() => {
  services = createStandInServices();
  services.store.set("settings", formatRecord({ theme: "dark" }));
  seedList(services.store, "macros", [
    createMacro("sig", "mine"),
    createMacro("brb", "mine"),
  ]);
  seedList(services.store, "remaps", [
    createRemap("q", "ö"),
    createRemap("w", "ü"),
  ]);
  initialEntries = new Map(services.store.entries);
});

/** Makes the next `failureCount` attempts fail after `writeCount` writes. */
const failAfterWrites = (writeCount: number, failureCount: number) => {
  let remainingCount = writeCount;
  services.store.onWrite = () => {
    remainingCount -= 1;
    if (remainingCount === 0) services.store.writeFailureCount = failureCount;
  };
};

test("only the chosen conflicts replace the user's macros", () => {
  importText(services, fullBackup, { replacedTriggers: ["brb"] });
  const expansions = readContent(services).macros.map(
    (macro) => macro.expansion,
  );
  expect(expansions).toEqual(["mine", "theirs", "added"]);
});

test("remaps merge by layout and key", () => {
  importText(services, fullBackup);
  expect(readContent(services).remaps).toEqual([
    createRemap("w", "ü"),
    createRemap("q", "ä"),
  ]);
});

test("a setting that the backup omits keeps its value", () => {
  importText(services, fullBackup);
  expect(readContent(services).settings).toMatchObject({
    layout: "coding",
    theme: "dark",
  });
});

test("skipped sections are not written", () => {
  importText(services, fullBackup, {
    skippedSections: ["settings", "macros", "remaps", "calibration"],
  });
  expect(services.store.entries).toEqual(initialEntries);
});

test("a second import leaves the content unchanged", () => {
  importText(services, fullBackup);
  const expected = readContent(services);
  importText(services, fullBackup);
  expect(readContent(services)).toEqual(expected);
});

test("an import counts as a change of a setting whose value is equal", () => {
  importText(services, createBackupText({ settings: { theme: "dark" } }));
  expect(JSON.parse(services.store.get("settings")!).changedAt).toEqual({
    theme: expect.any(String),
  });
});

test("a macro renamed since the backup does not share its id", () => {
  importText(
    services,
    createBackupText({ macros: [{ ...createMacro("old"), id: "id-sig" }] }),
  );
  expect(new Set(readContent(services).macros.map(({ id }) => id)).size).toBe(
    3,
  );
});

test("an unpaired surrogate in an id or a timestamp is never stored", () => {
  const metadata = { id: "\ud83d", createdAt: "\ud83d", updatedAt: "\ud83d" };
  importText(
    services,
    createBackupText({
      macros: [{ ...createMacro("a"), ...metadata }],
      remaps: [{ ...createRemap("e", "é"), ...metadata }],
    }),
  );
  expect(listTriggers(services.store)).toContain("a");
  expect([...services.store.entries.values()].join()).not.toContain("\\ud83d");
});

test("a merge may reach 200 macros", () => {
  importText(services, createBackupText({ macros: createMacros(198) }));
  expect(listTriggers(services.store)).toHaveLength(200);
});

test("a merge past 200 macros adds the first that fit", () => {
  importText(services, createBackupText({ macros: createMacros(300) }));
  expect(listTriggers(services.store).slice(198)).toEqual(["m196", "m197"]);
});

test("only the selected macros are added", () => {
  importText(services, createBackupText({ macros: createMacros(300) }), {
    selectedTriggers: ["m299", "m7"],
  });
  expect(listTriggers(services.store)).toEqual(["sig", "brb", "m7", "m299"]);
});

test("too many macros do not keep the settings from importing", () => {
  const text = createBackupText({
    settings: { layout: "coding" },
    macros: createMacros(300),
  });
  importText(services, text, { skippedSections: ["macros"] });
  expect(readContent(services).settings.layout).toBe("coding");
});

test("a full store is reported as full", () => {
  services.store.capacityUnits = 2_000;
  const text = createBackupText({ macros: createMacros(100) });
  expect(() => importText(services, text)).toThrow("storage is full");
});

test.each([1, 2, 3])(
  "a failure after %i writes restores every record",
  (writeCount) => {
    failAfterWrites(writeCount, 2);
    expect(() => importText(services, fullBackup)).toThrow(
      "Couldn't save. Try again.",
    );
    expect(services.store.entries).toEqual(initialEntries);
  },
);

test("a failed rollback names the sections that stay imported", () => {
  failAfterWrites(2, Infinity);
  expect(() => importText(services, fullBackup)).toThrow(
    "Imported so far: macros, key remaps.",
  );
});
