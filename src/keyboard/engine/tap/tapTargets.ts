import { TAP_MODEL } from "@/keyboard/config/parameters/tapModel";
import type { KeyOffset } from "@/records/calibration";
import { clamp } from "@/records/limits";

import type { Point } from "@/schema/geometry";
import { getCenter } from "../geometry";
import type { Key } from "../layout/types";

/** A key that competes for edge taps. */
export interface TapTarget {
  key: Key;
  /** The calibrated centre of a horizontal line, a point except for space. */
  center: Point;
  halfLength: number;
  /** The output's index in `tapModel.pairSymbols`, or -1. */
  pairIndex: number;
}

const getWeightedMean = (
  offsets: KeyOffset[],
  getValue: (offset: KeyOffset) => number,
): number => {
  const sampleCount = offsets.reduce((sum, offset) => sum + offset.n, 0);
  const total = offsets.reduce(
    (sum, offset) => sum + offset.n * getValue(offset),
    0,
  );
  return sampleCount === 0 ? 0 : total / sampleCount;
};

/** Where a thumb lands along the spacebar says nothing about its aim. */
export const getMeanOffset = (offsets: KeyOffset[]): Point => ({
  x: getWeightedMean(
    offsets.filter(({ keyId }) => keyId !== "space"),
    ({ dx }) => dx,
  ),
  y: getWeightedMean(offsets, ({ dy }) => dy),
});

/** Shrinks a key's offset toward `mean`, since a few samples are mostly noise. */
const blendOffset = (
  value: number,
  sampleCount: number,
  mean: number,
): number => {
  const { meanOffsetWeight, maxOffset } = TAP_MODEL;
  const blended =
    (sampleCount * value + meanOffsetWeight * mean) /
    (sampleCount + meanOffsetWeight);
  return clamp(blended, -maxOffset, maxOffset);
};

export const createTapTargets = (
  keys: Key[],
  offsets: KeyOffset[],
  letterWidth: number,
): TapTarget[] => {
  const mean = getMeanOffset(offsets);
  return keys
    .filter(({ definition }) =>
      ["character", "space"].includes(definition.behavior),
    )
    .map((key) => {
      const { cell } = key;
      const isSpace = key.definition.behavior === "space";
      const offset = offsets.find(({ keyId }) => keyId === key.id) ?? {
        dx: 0,
        dy: 0,
        n: 0,
      };
      const dx = isSpace ? 0 : blendOffset(offset.dx, offset.n, mean.x);
      const dy = blendOffset(offset.dy, offset.n, mean.y);
      const center = getCenter(cell);
      return {
        key,
        center: {
          x: center.x + dx * cell.width,
          y: center.y + dy * cell.height,
        },
        halfLength: isSpace
          ? cell.width / 2 - TAP_MODEL.spaceInset * letterWidth
          : 0,
        pairIndex: TAP_MODEL.pairSymbols.indexOf(key.outputs[0].toLowerCase()),
      };
    });
};
