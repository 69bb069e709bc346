import { getKeyPosition } from "@/features/Calibration/services/drawnKeys";
import { describeOffsets } from "@/features/Calibration/services/messages";
import {
  addSample,
  getMeanTouchPoints,
} from "@/features/Calibration/services/samples";
import { LAYOUTS, POSITIONS } from "@/schema/settings";
import { startKeyboard } from "@test/engine/keyboard";
import { createTapKeyboard } from "@test/engine/tapKeyboard";

import { getKey, getKeyPoint, KEYS } from "./calibrationHelpers";

const POSITION = { row: 2, x: 0.1 };

test.each([
  ...LAYOUTS.map((layout) => ({ layout })),
  ...POSITIONS.map((position) => ({ position })),
])("drawn positions with %j are the engine's", (settings) => {
  const { keys } = startKeyboard({ settings }).phone.drawing;
  const letterKeys = createTapKeyboard(settings).layout.keys.filter(({ id }) =>
    /^[a-z]$/.test(id),
  );
  expect(letterKeys).toHaveLength(26);
  for (const { id, position } of letterKeys) {
    const { row, x } = getKeyPosition(keys, getKey(id, keys));
    expect(position).toEqual({ row, x: expect.closeTo(x, 6) });
  }
});

describe("addSample", () => {
  const sample = { ...POSITION, dx: 1, dy: -1 };
  const offset = { ...POSITION, dx: 0, dy: 0, n: 3 };

  test("updates the running mean at the position", () => {
    expect(addSample([offset], sample)).toEqual([
      { ...POSITION, dx: 0.25, dy: -0.25, n: 4 },
    ]);
  });

  test("caps the count at 200", () => {
    expect(addSample([{ ...offset, n: 200 }], sample)).toMatchObject([
      { dx: 1 / 201, n: 200 },
    ]);
  });

  test("adds an item for another position", () => {
    expect(addSample([offset], { ...sample, x: 0.15 })).toMatchObject([
      offset,
      { x: 0.15, n: 1 },
    ]);
  });

  test("keeps one item for the spacebar wherever it is", () => {
    expect(
      addSample([{ ...offset, row: 0, x: 0.6 }], {
        ...sample,
        row: 0,
        x: 0.65,
      }),
    ).toMatchObject([{ n: 4 }]);
  });
});

test("the map merges the offsets of two layouts on the nearest key", () => {
  const { x, y } = getKeyPoint("a", 0.1, 0.3);
  expect(
    getMeanTouchPoints(KEYS, [
      { ...POSITION, dx: 0, dy: 0.4, n: 3 },
      { ...POSITION, x: 0.045, dx: 0.4, dy: 0, n: 1 },
    ]),
  ).toEqual([{ x: expect.closeTo(x), y: expect.closeTo(y) }]);
});

test("describeOffsets names the direction of the mean offset", () => {
  expect(describeOffsets([{ ...POSITION, dx: -0.2, dy: 0.2, n: 5 }])).toContain(
    "low and to the left",
  );
});
