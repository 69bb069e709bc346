import {
  createMacro,
  createMacros,
  createRemap,
  formatRecord,
  listTriggers,
} from "@test/fixtures/records";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { getSampleCount } from "@/common/storedRecords";
import { readKeyOffsets } from "@/records/calibration";
import { readMacros } from "@/records/macros";
import {
  loadKeyOffsets,
  loadMacros,
  loadRemaps,
  repairLists,
} from "@/records/recovery";
import { readRemaps } from "@/records/remaps";

import { addMacro } from "./appWrites";

const offsets = [
  { keyId: "}", dx: 0.1, dy: -0.2, n: 12 },
  { keyId: "w", dx: 0, dy: 0.3, n: 30 },
];

describe.each([
  {
    key: "macros",
    items: [createMacro("a", '"items":[{"}]\\'), createMacro("b", "{😀")],
    loadInApp: loadMacros,
    readInKeyboard: readMacros,
  },
  {
    key: "remaps",
    items: [
      { ...createRemap("q", "}"), longPress: ['"', "\\", "]"] },
      createRemap("w", "{"),
    ],
    loadInApp: (store: MemoryStore) => loadRemaps(store, intlGraphemes),
    readInKeyboard: (store: MemoryStore) => readRemaps(store, intlGraphemes),
  },
  {
    key: "calibration",
    items: offsets,
    loadInApp: loadKeyOffsets,
    readInKeyboard: readKeyOffsets,
  },
])("$key", ({ key, items, loadInApp, readInKeyboard }) => {
  const fullText = formatRecord({ items });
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

  test("a repair preserves the damaged text first, and runs once", () => {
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
      status: "damaged",
      items: [items[0]],
    });
    expect(store.get(key)).toBe(truncatedText);
  });

  test("a truncated record in a newer format is unchanged", () => {
    const text = truncatedText.replace('"version":1', '"version":2');
    const store = new MemoryStore({ [key]: text });
    expect(loadInApp(store)).toMatchObject({ status: "newer", items: [] });
    expect(store.get(key)).toBe(text);
  });

  test.each([null, 7, { id: "x" }])(
    "the bad item %j hides no good ones",
    (badItem) => {
      const store = new MemoryStore({
        [key]: formatRecord({ items: [items[0], badItem, items[1]] }),
      });
      expect(loadInApp(store)).toMatchObject({ status: "damaged", items });
      expect(readInKeyboard(store).items).toEqual(items);
    },
  );
});

test("a lost sample count becomes the sum of the per-key counts", () => {
  const calibration = formatRecord({ items: offsets, sampleCount: 42 }).slice(
    0,
    -2,
  );
  expect(getSampleCount(loadKeyOffsets(new MemoryStore({ calibration })))).toBe(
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

test.each([
  ["truncated JSON", formatRecord({ items: createMacros(2) }).slice(0, -10)],
  [
    "a bad item",
    formatRecord({ items: [createMacro("m0"), { trigger: "m1" }] }),
  ],
])(
  "a save over %s keeps the good items and the damaged text",
  (_name, macros) => {
    const store = new MemoryStore({ macros, "damaged:macros:0": "earlier" });
    addMacro(store);
    expect(listTriggers(store)).toEqual(["added", "m0"]);
    expect(store.get("damaged:macros:0")).toBe("earlier");
    expect(store.get("damaged:macros:1")).toBe(macros);
  },
);

test("a repaired list is reported as damaged until the next save", () => {
  const store = new MemoryStore({
    macros: formatRecord({ items: createMacros(2) }).slice(0, -10),
  });
  repairLists(store, intlGraphemes);
  expect(loadMacros(store).status).toBe("damaged");
  addMacro(store);
  expect(loadMacros(store).status).toBe("valid");
});
