import { createCalibrationStore } from "@/features/Calibration/services/calibrationStore";
import { SENTENCES } from "@/features/Calibration/services/sentences";
import { MemoryStore } from "@test/standIns/memoryStore";

import { getKeyPoint, KEYS } from "./calibrationHelpers";

const setUpCalibration = (entries: Record<string, string> = {}) => {
  const store = new MemoryStore(entries);
  const onSaveFailure = jest.fn();
  const actions = createCalibrationStore(store, "en", {
    onSaveFailure,
    onReset: jest.fn(),
  }).getState();
  const typeCharacters = (count: number) => {
    for (const character of SENTENCES.en[0].slice(0, count)) {
      actions.recordTouch(KEYS, getKeyPoint(character));
    }
  };
  const readSavedRecord = () => JSON.parse(store.get("calibration") ?? "null");
  return { store, onSaveFailure, actions, typeCharacters, readSavedRecord };
};

test.each([
  [19, undefined],
  [20, 20],
  [39, 20],
  [43, 43],
])("after %i samples the store has saved %s", (typedCount, expectedCount) => {
  const { typeCharacters, readSavedRecord } = setUpCalibration();
  typeCharacters(typedCount);
  expect(readSavedRecord()?.sampleCount).toBe(expectedCount);
});

test("a save adds to a version 1 record, keeping its unknown fields", () => {
  const { actions, typeCharacters, readSavedRecord } = setUpCalibration({
    calibration: JSON.stringify({
      version: 1,
      items: [{ keyId: "t", dx: 0.5, dy: 0, n: 1, hand: "left" }],
      sampleCount: 900,
      device: "phone",
    }),
  });
  typeCharacters(1);
  actions.saveSamples();
  expect(readSavedRecord()).toEqual({
    version: 2,
    items: [{ row: 3, x: 0.45, dx: 0.25, dy: 0, n: 2, hand: "left" }],
    sampleCount: 901,
    device: "phone",
  });
});

test("the samples of a failed save are kept for the next save", () => {
  const { store, onSaveFailure, typeCharacters, readSavedRecord } =
    setUpCalibration();
  store.writeFailureCount = 2;
  typeCharacters(40);
  expect(onSaveFailure).toHaveBeenCalledTimes(1);
  expect(readSavedRecord().sampleCount).toBe(40);
});

test("a full store is reported as full", () => {
  const { store, onSaveFailure, typeCharacters } = setUpCalibration();
  store.capacityUnits = 0;
  typeCharacters(20);
  expect(onSaveFailure).toHaveBeenCalledWith("full", expect.any(Function));
});

test("a newer record is left unchanged", () => {
  const { actions, typeCharacters, readSavedRecord } = setUpCalibration({
    calibration: '{"version":3}',
  });
  typeCharacters(20);
  actions.resetCalibration();
  expect(readSavedRecord()).toEqual({ version: 3 });
});

test("a reset also discards unsaved samples", () => {
  const { actions, typeCharacters, readSavedRecord } = setUpCalibration();
  typeCharacters(25);
  actions.resetCalibration();
  actions.saveSamples();
  expect(readSavedRecord()).toEqual({ version: 2, items: [], sampleCount: 0 });
});

test("a save after a failed repair keeps the complete offsets", () => {
  const { store, actions, typeCharacters, readSavedRecord } = setUpCalibration({
    calibration: '{"version":1,"items":[{"keyId":"a","dx":0,"dy":0,"n":12},{"k',
  });
  store.writeFailureCount = 2;
  typeCharacters(1);
  actions.saveSamples();
  expect(readSavedRecord()).toMatchObject({
    items: [
      { row: 2, n: 12 },
      { row: 3, n: 1 },
    ],
    sampleCount: 13,
  });
});
