import { findNearestIndex, getCenter } from "@/keyboard/engine/geometry";
import type { KeyPosition } from "@/keyboard/engine/layout/types";
import { CALIBRATION } from "@/schema/calibration";
import type { KeyDrawing } from "@/schema/drawing";
import type { Point } from "@/schema/geometry";

const SPACE_KEY_ID = "space";

export const isFunctionKey = (key: KeyDrawing): boolean =>
  !key.isRemappable && key.id !== SPACE_KEY_ID;

/** Returns the key on which the tap, side swipe or hold for `character` starts. */
export const findCharacterKey = (
  keys: KeyDrawing[],
  character: string,
): KeyDrawing | undefined => {
  const textKeys = keys.filter((key) => !isFunctionKey(key));
  return (
    textKeys.find(({ outputs }) => outputs[0] === character) ??
    textKeys.find(({ outputs }) => outputs.includes(character))
  );
};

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
  // The top row is full, but for the gap of a split keyboard.
  const rowWidth = cells
    .filter(({ y }) => y === cells[0].y)
    .reduce((sum, { width }) => sum + width, 0);
  const centerX = getCenter(cell).x;
  const isInLeftHalf = centerX < (left + right) / 2;
  return {
    row: new Set(lowerRowTops).size,
    x: isInLeftHalf
      ? (centerX - left) / rowWidth
      : 1 - (right - centerX) / rowWidth,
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
