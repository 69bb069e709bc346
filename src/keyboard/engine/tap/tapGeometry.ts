import { TAP_RESOLUTION } from "@/keyboard/config/parameters/tapModel";
import { clamp } from "@/records/numbers";
import type { Point } from "@/schema/geometry";

import { containsPoint, getCenter, insetRect } from "../geometry";
import type { ComputedLayout, Key } from "../layout/types";

const getLetterHeight = (layout: ComputedLayout): number =>
  TAP_RESOLUTION.referenceRowHeight * layout.heightScale;

/** Returns the vertical distance in pt that counts as one letter-key width. */
const getVerticalUnit = (layout: ComputedLayout, hostWidth: number): number => {
  const { maxPortraitWidth, referenceWidth, referenceColumnCount } =
    TAP_RESOLUTION;
  const width =
    hostWidth <= maxPortraitWidth
      ? hostWidth
      : referenceWidth * layout.heightScale;
  return width / referenceColumnCount;
};

/**
 * True if `point` presses `key` whatever its neighbours cost. The spacebar keeps
 * its whole cell, but for a strip at the top if its `offset` is downward.
 */
export const isInSureZone = (
  key: Key,
  offset: Point,
  point: Point,
): boolean => {
  const { cell } = key;
  const inset =
    TAP_RESOLUTION.sureZoneInset * Math.min(cell.width, cell.height);
  if (key.definition.behavior !== "space") {
    return containsPoint(insetRect(cell, inset, inset), point);
  }
  const top = cell.y + clamp(offset.y * cell.height, 0, inset);
  return containsPoint(cell, point) && point.y >= top;
};

/**
 * Returns the distance from a key's centre as if the key had a letter's `size`.
 * It is half of `letterSize` at every border, so that a large key and a small
 * one of equal cost meet where they are drawn.
 */
const getAxisDistance = (
  distance: number,
  size: number,
  letterSize: number,
): number => Math.max(0, Math.abs(distance) - (size - letterSize) / 2);

/** In letter-key widths, from `key` moved by its calibrated `offset`. */
export const getSquaredTapDistance = (
  layout: ComputedLayout,
  hostWidth: number,
  key: Key,
  offset: Point,
  point: Point,
): number => {
  const { cell } = key;
  const { letterWidth } = layout;
  const letterHeight = getLetterHeight(layout);
  const center = getCenter(cell);
  const x = point.x - center.x - offset.x * letterWidth;
  const y = point.y - center.y - offset.y * letterHeight;
  const dx = getAxisDistance(x, cell.width, letterWidth) / letterWidth;
  const dy =
    getAxisDistance(y, cell.height, letterHeight) /
    getVerticalUnit(layout, hostWidth);
  return dx * dx + dy * dy;
};
