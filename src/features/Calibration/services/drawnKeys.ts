import { findNearestIndex, getCenter } from "@/keyboard/engine/geometry";
import type { KeyPosition } from "@/keyboard/engine/layout/types";
import { CALIBRATION } from "@/schema/calibration";
import type { KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";

const SPACE_KEY_ID = "space";

export const getKeyId = (character: string): string =>
  character === " " ? SPACE_KEY_ID : character;

export const isFunctionKey = (key: KeyDrawing): boolean =>
  !key.isRemappable && key.id !== SPACE_KEY_ID;

export const findKeyAt = (keys: KeyDrawing[], point: Point): KeyDrawing =>
  keys[
    findNearestIndex(
      keys.map((key) => key.cell),
      point,
    )
  ];

/** Returns the engine's `Key.position` for one of the letters panel's `keys`. */
export const getKeyPosition = (
  keys: KeyDrawing[],
  { cell }: KeyDrawing,
): KeyPosition => {
  const cells = keys.map((key) => key.cell);
  const left = Math.min(...cells.map(({ x }) => x));
  const right = Math.max(...cells.map(({ x, width }) => x + width));
  const lowerRowTops = cells.map(({ y }) => y).filter((y) => y > cell.y);
  return {
    row: new Set(lowerRowTops).size,
    x: (getCenter(cell).x - left) / (right - left),
  };
};

/** Returns the nearest character key in the row of `position`, if it has any. */
export const findKeyAtPosition = (
  keys: KeyDrawing[],
  { row, x }: KeyPosition,
): KeyDrawing | undefined => {
  if (row === CALIBRATION.spacebarRow) {
    return keys.find(({ id }) => id === SPACE_KEY_ID);
  }
  return keys
    .filter((key) => !isFunctionKey(key))
    .map((key) => ({ key, ...getKeyPosition(keys, key) }))
    .filter((candidate) => candidate.row === row)
    .sort((first, second) => Math.abs(first.x - x) - Math.abs(second.x - x))
    .at(0)?.key;
};
