import {
  createMacro,
  createMacros,
  createRemap,
  formatRecord,
  listTriggers,
} from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { deleteMacro } from "@/features/Macros/services/macroRecords";
import { CALIBRATION_FORMAT } from "@/records/calibration";
import { readMacros } from "@/records/macros";
import { readList } from "@/records/record";
import { loadMacros, loadRemaps, repairLists } from "@/records/recovery";
import { readRemaps } from "@/records/remaps";
import { loadCalibration } from "@/records/storedCalibration";

import { addMacro } from "./appWrites";

const offsets = [
  { row: 1, x: 0.2, dx: 0.1, dy: -0.2, n: 12 },
  { row: 3, x: 0.15, dx: 0, dy: 0.3, n: 30 },
];

describe.each([
  {
    key: "macros",
    version: 1,
    items: [createMacro("a", '"items":[{"}]\\'), createMacro("b", "{😀")],
    loadInApp: loadMacros,
    readInKeyboard: readMacros,
  },
  {
    key: "remaps",
    version: 1,
    items: [
      { ...createRemap("q", "}"), longPress: ['"', "\\", "]"] },
      createRemap("w", "{"),
    ],
    loadInApp: (store: MemoryStore) => loadRemaps(store, intlGraphemes),
    readInKeyboard: (store: MemoryStore) => readRemaps(store, intlGraphemes),
  },
  {
    key: "calibration",
    version: 2,
    items: offsets,
    loadInApp: loadCalibration,
    readInKeyboard: (store: MemoryStore) => readList(store, CALIBRATION_FORMAT),
  },
])("$key", ({ key, version, items, loadInApp, readInKeyboard }) => {
  const fullText = formatRecord({ version, items });
  const truncatedText = fullText.slice(0, -10);

  test("truncated at any index, the keyboard gets every complete item after a repair", () => {
    for (let length = 0; length < fullText.length; length += 1) {
      const text = fullText.slice(0, length);
      const store = new MemoryStore({ [key]: text });
      repairLists(store, intlGraphemes);
      const expected = items.filter((item) =>
        text.includes(JSON.stringify(item)),
      );
      expect(readInKeyboard(store).items).toEqual(expected);
    }
  });

  test("a repair preserves the corrupt text first, and runs once", () => {
    const store = new MemoryStore({ [key]: truncatedText });
    const onWrite = jest.fn();
    store.onWrite = onWrite;
    loadInApp(store);
    loadInApp(store);
    expect(onWrite.mock.calls).toEqual([
      [`damaged:${key}:0`, truncatedText],
      [key, expect.any(String)],
    ]);
  });

  test("a failed repair still returns the complete items", () => {
    const store = new MemoryStore({ [key]: truncatedText });
    store.writeFailureCount = 2;
    expect(loadInApp(store)).toMatchObject({
      status: "corrupt",
      items: [items[0]],
    });
    expect(store.get(key)).toBe(truncatedText);
  });

  test("a truncated record in a newer format is unchanged", () => {
    const text = truncatedText.replace(
      `"version":${version}`,
      `"version":${version + 1}`,
    );
    const store = new MemoryStore({ [key]: text });
    expect(loadInApp(store)).toMatchObject({ status: "newer", items: [] });
    expect(store.get(key)).toBe(text);
  });

  test.each([null, 7, { id: "x" }])(
    "the bad item %j hides no good ones",
    (badItem) => {
      const store = new MemoryStore({
        [key]: formatRecord({ version, items: [items[0], badItem, items[1]] }),
      });
      expect(loadInApp(store)).toMatchObject({ status: "corrupt", items });
      expect(readInKeyboard(store).items).toEqual(items);
    },
  );
});

test("a lost sample count becomes the sum of the per-key counts", () => {
  const calibration = formatRecord({
    version: 2,
    items: offsets,
    sampleCount: 42,
  }).slice(0, -2);
  expect(loadCalibration(new MemoryStore({ calibration })).sampleCount).toBe(
    42,
  );
});

test("items after one with invalid syntax are recovered", () => {
  const macros = formatRecord({ items: createMacros(3) }).replace(
    '"m1",',
    '"m1"#',
  );
  const store = new MemoryStore({ macros });
  loadMacros(store);
  expect(listTriggers(store)).toEqual(["m0", "m2"]);
});

test("a truncated version 1 calibration is migrated by its repair", () => {
  const items = [{ keyId: "q", dx: 0.1, dy: 0, n: 5 }];
  const store = new MemoryStore({
    calibration: formatRecord({ items }).slice(0, -1),
  });
  repairLists(store, intlGraphemes);
  expect(readList(store, CALIBRATION_FORMAT).items).toEqual([
    { row: 3, x: 0.05, dx: 0.1, dy: 0, n: 5 },
  ]);
});

const truncatedMacros = formatRecord({ items: createMacros(2) }).slice(0, -10);

describe.each([
  ["truncated JSON", truncatedMacros],
  [
    "a bad item",
    formatRecord({ items: [createMacro("m0"), { trigger: "m1" }] }),
  ],
])("macros with %s", (_name, macros) => {
  test("a save keeps the good items", () => {
    const store = new MemoryStore({ macros });
    addMacro(store);
    expect(listTriggers(store)).toEqual(["added", "m0"]);
  });

  test("a deleted macro is nowhere in the store", () => {
    const store = new MemoryStore({ macros });
    deleteMacro(store, "id-m0");
    expect([...store.entries.values()].join()).not.toContain("m0 text");
  });
});

describe("copies of corrupt records", () => {
  test("repeated repairs leave one", () => {
    const store = new MemoryStore();
    for (const cutLength of [1, 2, 3]) {
      store.set("macros", truncatedMacros.slice(0, -cutLength));
      loadMacros(store);
    }
    expect(store.keys()).toEqual(["macros", "damaged:macros:0"]);
  });

  test("those of records that have been saved since are removed at launch", () => {
    const store = new MemoryStore({
      macros: formatRecord({ items: [] }),
      "damaged:macros:0": "a",
      "damaged:macros:1": "b",
      "damaged:settings:0": "c",
      "damaged:clip:1:0": "d",
    });
    repairLists(store, intlGraphemes);
    expect(store.keys()).toEqual(["macros"]);
  });

  test("that of a repaired record stays at launch", () => {
    const store = new MemoryStore({ macros: truncatedMacros });
    repairLists(store, intlGraphemes);
    repairLists(store, intlGraphemes);
    expect(store.get("damaged:macros:0")).toBe(truncatedMacros);
  });

  test("a repair goes ahead without one that doesn't fit", () => {
    const store = new MemoryStore({ macros: truncatedMacros });
    store.capacityUnits = truncatedMacros.length;
    repairLists(store, intlGraphemes);
    expect(listTriggers(store)).toEqual(["m0"]);
  });
});

test("a repaired list is reported as corrupt until the next save", () => {
  const store = new MemoryStore({
    macros: formatRecord({ items: createMacros(2) }).slice(0, -10),
  });
  repairLists(store, intlGraphemes);
  expect(loadMacros(store).status).toBe("corrupt");
  addMacro(store);
  expect(loadMacros(store).status).toBe("valid");
});
