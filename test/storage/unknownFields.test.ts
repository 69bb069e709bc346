import assert from "node:assert";

import { readEntry } from "@test/engine/keyboard";
import { createMacro, createRemap, formatRecord } from "@test/fixtures/records";
import storeVersion1 from "@test/fixtures/storeVersion1.json";
import { intlGraphemes as graphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import {
  deleteMacro,
  restoreMacro,
  saveMacro,
} from "@/features/Macros/services/macroRecords";
import { saveRemap } from "@/features/Remaps/services/remapRecords";
import { readRecord } from "@/records/record";

import { APP_WRITES } from "./appWrites";
import { startPhoneWithApp } from "./phoneWithApp";

/** Stands for what a later release adds. */
const UNKNOWN = { unknownField: { list: [1, null] } };

describe("the app", () => {
  const createStore = (key: string, item: object) =>
    new MemoryStore({
      [key]: formatRecord({ items: [{ ...item, ...UNKNOWN }] }),
    });

  test.each(APP_WRITES)("$name keeps a record's field", ({ key, runWrite }) => {
    const store = new MemoryStore(storeVersion1.shared);
    store.set(
      key,
      formatRecord({ ...readRecord(store, key).fields, ...UNKNOWN }),
    );
    expect(runWrite(store)).toBe(true);
    expect(readRecord(store, key).fields).toMatchObject(UNKNOWN);
  });

  test("editing a macro keeps its field", () => {
    const store = createStore("macros", createMacro("sig"));
    saveMacro(store, graphemes, createMacro("sig", "edited"), "id-sig");
    expect(readRecord(store, "macros").fields.items).toMatchObject([
      { expansion: "edited", ...UNKNOWN },
    ]);
  });

  test("undoing a macro's deletion restores its field", () => {
    const store = createStore("macros", createMacro("sig"));
    const deleted = deleteMacro(store, "id-sig");
    assert(typeof deleted === "object");
    restoreMacro(store, deleted);
    expect(readRecord(store, "macros").fields.items).toMatchObject([UNKNOWN]);
  });

  test("editing a remap keeps its field", () => {
    const store = createStore("remaps", createRemap("w", "ω"));
    saveRemap({ store, graphemes }, createRemap("w", "λ"));
    expect(readRecord(store, "remaps").fields.items).toMatchObject([
      { primary: "λ", ...UNKNOWN },
    ]);
  });
});

describe("the keyboard", () => {
  test("Taller keeps an unknown setting and an unknown value", () => {
    const settings = { theme: "sepia", ...UNKNOWN };
    const { phone, runSteps } = startPhoneWithApp({ settings });
    runSteps({ tap: "tools" }, { tap: "settings" }, { tap: "taller" });
    expect(readEntry(phone, "shared", "settings")).toMatchObject({
      ...settings,
      heightPct: 105,
    });
  });

  test("copying a clip again keeps its field", () => {
    const clip = formatRecord({ text: "a", sequence: 1, ...UNKNOWN });
    const { phone, runSteps } = startPhoneWithApp({
      text: "«a»",
      stores: { shared: { "clip:1": clip } },
    });
    runSteps({ tap: "copy" });
    expect(readEntry(phone, "shared", "clip:1")).toMatchObject({
      sequence: 2,
      ...UNKNOWN,
    });
  });

  test("typing an emoji keeps the field of every recent one", () => {
    const items = ["😃", "😀"].map((emoji) => ({
      emoji,
      count: 1,
      ...UNKNOWN,
    }));
    const { phone, runSteps } = startPhoneWithApp({
      stores: { local: { recentEmoji: formatRecord({ items }) } },
    });
    runSteps({ tap: "emoji" }, { tap: "😀" });
    expect(readEntry(phone, "local", "recentEmoji").items).toMatchObject([
      { emoji: "😀", count: 2, ...UNKNOWN },
      { emoji: "😃", ...UNKNOWN },
    ]);
  });
});
