import { exportParts } from "@test/features/backup/backupHelpers";
import storeVersion1 from "@test/fixtures/storeVersion1.json";
import { intlGraphemes as graphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

import { APP_WRITES } from "./appWrites";

let store: MemoryStore;
beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 1, 1) });
  store = new MemoryStore(storeVersion1.shared);
});

const failReadsOf = (failingKey: string) =>
  jest.spyOn(store, "get").mockImplementation((key) => {
    if (key === failingKey) throw new Error("Simulated read failure");
    return store.entries.get(key) ?? null;
  });

const getEntries = () => Object.fromEntries(store.entries);

describe.each(APP_WRITES)("$name", ({ key, runWrite }) => {
  const getExpectedEntries = () => {
    const referenceStore = new MemoryStore(storeVersion1.shared);
    runWrite(referenceStore);
    return Object.fromEntries(referenceStore.entries);
  };

  test("after a failed read, reports failure and changes nothing", () => {
    failReadsOf(key);
    expect(runWrite(store)).toBe(false);
    expect(getEntries()).toEqual(storeVersion1.shared);
  });

  test("succeeds if the write fails once", () => {
    store.writeFailureCount = 1;
    expect(runWrite(store)).toBe(true);
    expect(getEntries()).toEqual(getExpectedEntries());
  });

  test("reports failure and changes nothing if the write fails twice", () => {
    store.writeFailureCount = 2;
    expect(runWrite(store)).toBe(false);
    expect(getEntries()).toEqual(storeVersion1.shared);
  });

  test("reports failure and keeps the record if the store is full", () => {
    const expected = store.get(key);
    store.capacityUnits = 0;
    expect(runWrite(store)).toBe(false);
    expect(store.get(key)).toBe(expected);
  });

  test("leaves a newer format unchanged", () => {
    const newerText = '{"version":99,"entries":[]}';
    store.set(key, newerText);
    expect(runWrite(store)).toBe(false);
    expect(getEntries()).toEqual({ ...storeVersion1.shared, [key]: newerText });
  });
});

describe.each(["settings", "macros", "remaps", "calibration"])(
  "exporting %s",
  (key) => {
    test("is refused if the record is unreadable", () => {
      failReadsOf(key);
      expect(() => exportParts({ store, graphemes })).toThrow(
        "Couldn't read your",
      );
    });

    test("is refused if the record has a newer format", () => {
      store.set(key, '{"version":99}');
      expect(() => exportParts({ store, graphemes })).toThrow("Update the app");
    });
  },
);
