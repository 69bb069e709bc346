import { MemoryStore } from "@test/standIns/memoryStore";

import { type Migration, readRecord, writeRecord } from "@/records/record";

const MIGRATIONS: Migration[] = [
  (fields) => ({ ...fields, steps: `${fields.steps}>2` }),
  (fields) => ({ ...fields, steps: `${fields.steps}>3` }),
];

const createStore = (version: unknown) =>
  new MemoryStore({ sample: JSON.stringify({ version, steps: `${version}` }) });

const readSample = (store: MemoryStore) =>
  readRecord(store, "sample", MIGRATIONS);

describe("versions", () => {
  test.each([
    [1, "1>2>3"],
    [2, "2>3"],
    [3, "3"],
  ])("version %i runs the migrations %s", (version, expected) => {
    expect(readSample(createStore(version)).fields.steps).toBe(expected);
  });

  test.each([
    [4, "newer"],
    [0, "corrupt"],
    [1.5, "corrupt"],
    ["1", "corrupt"],
    [undefined, "corrupt"],
  ])("version %p is %s", (version, expected) => {
    expect(readSample(createStore(version)).status).toBe(expected);
  });

  test("a read leaves the older version in the store", () => {
    const store = createStore(1);
    readSample(store);
    expect(store.entries).toEqual(createStore(1).entries);
  });

  test("a write stores the migrated fields, with the current version first", () => {
    const store = new MemoryStore({ sample: '{"steps":"1","version":1}' });
    writeRecord(store, readSample(store), { added: true });
    expect(store.get("sample")).toBe(
      '{"version":3,"steps":"1>2>3","added":true}',
    );
  });
});

describe("the result of a write", () => {
  test('is "failed" if the store throws twice', () => {
    const store = createStore(3);
    store.writeFailureCount = 2;
    expect(writeRecord(store, readSample(store), {})).toBe("failed");
  });

  test('is "full" if the record does not fit', () => {
    const store = createStore(3);
    store.capacityUnits = 10;
    expect(writeRecord(store, readSample(store), {})).toBe("full");
  });

  test('is "saved" if only copies of corrupt records fill the store', () => {
    const store = new MemoryStore({ "damaged:macros:0": "x".repeat(100) });
    store.capacityUnits = 100;
    expect(writeRecord(store, readSample(store), {})).toBe("saved");
  });
});
