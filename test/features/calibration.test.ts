import { createIsolatedDependencies } from "@/common/keyboard/dependencies";
import { createCalibrationStore } from "@/features/Calibration/services/calibrationStore";
import { describeOffsets } from "@/features/Calibration/services/messages";
import {
  addSample,
  measureTouch,
} from "@/features/Calibration/services/samples";
import { getSentence } from "@/features/Calibration/services/sentences";
import type { Host } from "@/schema/events";
import { createStaticDrawing } from "@/keyboard/view/staticDrawing";
import { DEFAULT_SETTINGS } from "@/records/settings";
import { intlGraphemes } from "@test/standIns/graphemes";
import { MemoryStore } from "@test/standIns/memoryStore";

const drawing = createStaticDrawing(
  createIsolatedDependencies(intlGraphemes, DEFAULT_SETTINGS),
  {
    width: 400,
    appearance: "light",
    fieldKind: "text",
  } as Host,
);

/** `dx` and `dy` are fractions of the cell, from its centre. */
const getKeyPoint = (keyId: string, dx = 0, dy = 0) => {
  const { x, y, width, height } = drawing.keys.find(
    ({ id }) => id === keyId,
  )!.cell;
  return { x: x + (0.5 + dx) * width, y: y + (0.5 + dy) * height };
};

test.each([0, 1, 2, 3])("sentence %i is a lower-case pangram", (index) => {
  expect(getSentence(index)).toMatch(/^[a-z]+( [a-z]+)+$/);
  expect(new Set(getSentence(index).replaceAll(" ", "")).size).toBe(26);
});

describe("measureTouch", () => {
  test("returns the offset in fractions of the key", () => {
    expect(measureTouch(drawing, getKeyPoint("t", 0.25, -0.2), "t")).toEqual({
      keyId: "t",
      dx: expect.closeTo(0.25),
      dy: expect.closeTo(-0.2),
    });
  });

  test("attributes a touch on a neighbour to the expected key", () => {
    expect(measureTouch(drawing, getKeyPoint("r", 0.3), "t")).toMatchObject({
      keyId: "t",
      dx: expect.closeTo(-0.7),
    });
  });

  test.each([
    ["horizontally", getKeyPoint("t", 1.1), "t"],
    ["vertically", getKeyPoint("t", 0, 1.1), "t"],
    ["from the end of the spacebar", getKeyPoint("x", 0, 0.2), " "],
  ])("rejects a touch over one key away %s", (_name, point, character) => {
    expect(measureTouch(drawing, point, character)).toBe("tooFar");
  });

  test("rejects a function key beside the expected key", () => {
    expect(measureTouch(drawing, getKeyPoint("emoji", 0.4), " ")).toBe(
      "functionKey",
    );
  });
});

describe("addSample", () => {
  const sample = { keyId: "a", dx: 1, dy: -1 };

  test("updates the key's running mean", () => {
    expect(addSample([{ keyId: "a", dx: 0, dy: 0, n: 3 }], sample)).toEqual([
      { keyId: "a", dx: 0.25, dy: -0.25, n: 4 },
    ]);
  });

  test("caps the count at 200", () => {
    expect(
      addSample([{ keyId: "a", dx: 0, dy: 0, n: 200 }], sample),
    ).toMatchObject([{ dx: 1 / 201, n: 200 }]);
  });
});

test("describeOffsets names the direction of the mean offset", () => {
  expect(describeOffsets([{ keyId: "a", dx: -0.2, dy: 0.2, n: 5 }])).toContain(
    "low and to the left",
  );
});

describe("the calibration store", () => {
  const setUpCalibration = (entries: Record<string, string> = {}) => {
    const store = new MemoryStore(entries);
    const onSaveFailure = jest.fn();
    const actions = createCalibrationStore(store, onSaveFailure).getState();
    const typeCharacters = (count: number) => {
      for (const character of getSentence(0).slice(0, count)) {
        actions.recordTouch(
          getKeyPoint(character === " " ? "space" : character),
          drawing,
        );
      }
    };
    const readSavedRecord = () =>
      JSON.parse(store.get("calibration") ?? "null");
    return { store, onSaveFailure, actions, typeCharacters, readSavedRecord };
  };

  test.each([
    [19, undefined],
    [20, 20],
    [39, 20],
    [43, 43],
  ])("after %i samples has saved %s", (typedCount, expectedCount) => {
    const { typeCharacters, readSavedRecord } = setUpCalibration();
    typeCharacters(typedCount);
    expect(readSavedRecord()?.sampleCount).toBe(expectedCount);
  });

  test("adds to the stored record", () => {
    const offset = { keyId: "t", dx: 0.5, dy: 0, n: 1 };
    const { actions, typeCharacters, readSavedRecord } = setUpCalibration({
      calibration: JSON.stringify({
        version: 1,
        items: [offset],
        sampleCount: 900,
      }),
    });
    typeCharacters(1);
    actions.saveSamples();
    expect(readSavedRecord()).toEqual({
      version: 1,
      items: [{ ...offset, dx: 0.25, n: 2 }],
      sampleCount: 901,
    });
  });

  test("keeps the samples of a failed save for the next save", () => {
    const { store, onSaveFailure, typeCharacters, readSavedRecord } =
      setUpCalibration();
    store.writeFailureCount = 2;
    typeCharacters(40);
    expect(onSaveFailure).toHaveBeenCalledTimes(1);
    expect(readSavedRecord().sampleCount).toBe(40);
  });

  test("leaves a newer record unchanged", () => {
    const { actions, typeCharacters, readSavedRecord } = setUpCalibration({
      calibration: '{"version":2}',
    });
    typeCharacters(20);
    actions.resetCalibration();
    expect(readSavedRecord()).toEqual({ version: 2 });
  });

  test("a reset also discards unsaved samples", () => {
    const { actions, typeCharacters, readSavedRecord } = setUpCalibration();
    typeCharacters(25);
    actions.resetCalibration();
    actions.saveSamples();
    expect(readSavedRecord()).toEqual({
      version: 1,
      items: [],
      sampleCount: 0,
    });
  });
});

test("a save after a failed repair keeps the complete offsets", () => {
  const store = new MemoryStore({
    calibration: '{"version":1,"items":[{"keyId":"a","dx":0,"dy":0,"n":12},{"k',
  });
  store.writeFailureCount = 4;
  const { recordTouch, saveSamples } = createCalibrationStore(
    store,
    jest.fn(),
  ).getState();
  recordTouch(getKeyPoint("t"), drawing);
  saveSamples();
  expect(JSON.parse(store.get("calibration")!)).toMatchObject({
    items: [{ keyId: "a" }, { keyId: "t" }],
    sampleCount: 13,
  });
});
