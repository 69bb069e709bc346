import type { Point, Rect } from "@/schema/geometry";

export const getCenter = (rect: Rect): Point => ({
  x: rect.x + rect.width / 2,
  y: rect.y + rect.height / 2,
});

/** Returns the larger of the horizontal and the vertical distance. */
export const getAxisDistance = (first: Point, second: Point): number =>
  Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));

/** Shrinks `rect` by `dx` and `dy` on each side; negative values grow it. */
export const insetRect = (rect: Rect, dx: number, dy: number): Rect => ({
  x: rect.x + dx,
  y: rect.y + dy,
  width: rect.width - 2 * dx,
  height: rect.height - 2 * dy,
});

export const containsPoint = (rect: Rect, point: Point): boolean =>
  getSquaredDistance(rect, point) === 0;

/** Returns 0 for a point inside `rect` or on its edge. */
export const getSquaredDistance = (rect: Rect, point: Point): number => {
  const dx = Math.max(rect.x - point.x, 0, point.x - (rect.x + rect.width));
  const dy = Math.max(rect.y - point.y, 0, point.y - (rect.y + rect.height));
  return dx * dx + dy * dy;
};

/** Returns the index of the first rectangle nearest to `point`, or -1. */
export const findNearestIndex = (rects: Rect[], point: Point): number => {
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  for (let index = 0; index < rects.length; index += 1) {
    const distance = getSquaredDistance(rects[index], point);
    if (distance < nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
};
