import { clamp } from "@/records/numbers";
import { CALIBRATION, type KeyOffset } from "@/schema/calibration";
import type { Point } from "@/schema/geometry";

import type { KeyPosition } from "../layout/types";

/** Returns the weighted mean of `offsets` and `prior`, along each axis. */
const averageOffsets = (
  offsets: KeyOffset[],
  getWeight: (offset: KeyOffset) => number,
  prior: Point,
  priorWeight: number,
): Point => {
  let sumX = priorWeight * prior.x;
  let sumY = priorWeight * prior.y;
  let weightX = priorWeight;
  let weightY = priorWeight;
  for (const offset of offsets) {
    const weight = getWeight(offset);
    sumY += weight * offset.dy;
    weightY += weight;
    // Where a thumb lands along the spacebar says nothing about its aim.
    if (offset.row === CALIBRATION.spacebarRow) continue;
    sumX += weight * offset.dx;
    weightX += weight;
  }
  return {
    x: weightX === 0 ? 0 : sumX / weightX,
    y: weightY === 0 ? 0 : sumY / weightY,
  };
};

export const getMeanOffset = (offsets: KeyOffset[]): Point =>
  averageOffsets(offsets, ({ n }) => n, { x: 0, y: 0 }, 0);

/** Returns 1 for an offset sampled at `position`, falling to 0 beside it. */
const getProximity = (
  offset: KeyOffset,
  position: KeyPosition | null,
): number => {
  if (position === null || offset.row !== position.row) return 0;
  const distance = Math.abs(offset.x - position.x);
  return Math.max(0, 1 - distance / CALIBRATION.offsetRadius);
};

/**
 * Returns the offset at `position` in fractions of a letter key. It is shrunk
 * toward `mean`, since a few samples are mostly noise.
 */
export const estimateOffset = (
  offsets: KeyOffset[],
  mean: Point,
  position: KeyPosition | null,
): Point => {
  const { meanOffsetWeight, maxOffset } = CALIBRATION;
  const { x, y } = averageOffsets(
    offsets,
    (offset) => offset.n * getProximity(offset, position),
    mean,
    meanOffsetWeight,
  );
  return {
    x: clamp(x, -maxOffset, maxOffset),
    y: clamp(y, -maxOffset, maxOffset),
  };
};
