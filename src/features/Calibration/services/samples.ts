import { getCenter } from "@/keyboard/engine/geometry";
import type { KeyPosition } from "@/keyboard/engine/layout/types";
import { getMeanOffset } from "@/keyboard/engine/tap/calibration";
import { clamp } from "@/records/numbers";
import { CALIBRATION, type KeyOffset } from "@/schema/calibration";
import type { KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";
import { LIMITS } from "@/schema/limits";

import { findKeyAtPosition, getKeyPosition } from "./drawnKeys";

/** The offset of one touch. */
export type Sample = Omit<KeyOffset, "n">;

/** As a fraction of the row's width. */
const POSITION_TOLERANCE = 0.01;

/** The spacebar moves along its row as keys beside it come and go. */
const isSamePosition = (first: KeyPosition, second: KeyPosition): boolean =>
  first.row === second.row &&
  (first.row === CALIBRATION.spacebarRow ||
    Math.abs(first.x - second.x) < POSITION_TOLERANCE);

/** Measures a touch at `point` that was aimed at `key`, one of `keys`. */
export const createSample = (
  keys: KeyDrawing[],
  key: KeyDrawing,
  point: Point,
): Sample => {
  const center = getCenter(key.cell);
  return {
    ...getKeyPosition(keys, key),
    dx: clamp((point.x - center.x) / key.cell.width, -1, 1),
    dy: clamp((point.y - center.y) / key.cell.height, -1, 1),
  };
};

/** Updates the running mean at the sample's position. */
export const addSample = (
  offsets: KeyOffset[],
  sample: Sample,
): KeyOffset[] => {
  const previous = offsets.find((offset) => isSamePosition(offset, sample));
  if (previous === undefined) return [...offsets, { ...sample, n: 1 }];
  const { dx, dy, n } = previous;
  const updated = {
    ...previous,
    dx: (dx * n + sample.dx) / (n + 1),
    dy: (dy * n + sample.dy) / (n + 1),
    n: Math.min(n + 1, LIMITS.samplesPerKey),
  };
  return offsets.map((offset) => (offset === previous ? updated : offset));
};

/** Returns the mean touch point on each of `keys` that has samples. */
export const getMeanTouchPoints = (
  keys: KeyDrawing[],
  offsets: KeyOffset[],
): Point[] => {
  const sampledKeys = offsets.map((offset) => findKeyAtPosition(keys, offset));
  return keys
    .filter((key) => sampledKeys.includes(key))
    .map((key) => {
      const center = getCenter(key.cell);
      const mean = getMeanOffset(
        offsets.filter((_, index) => sampledKeys[index] === key),
      );
      return {
        x: center.x + mean.x * key.cell.width,
        y: center.y + mean.y * key.cell.height,
      };
    });
};
