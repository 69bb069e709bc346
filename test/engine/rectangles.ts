import type { Rect } from "@/schema/geometry";

const TOLERANCE = 1e-6;

export const containsRect = (outer: Rect, inner: Rect) =>
  inner.x >= outer.x - TOLERANCE &&
  inner.y >= outer.y - TOLERANCE &&
  inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
  inner.y + inner.height <= outer.y + outer.height + TOLERANCE;

export const overlapsRect = (first: Rect, second: Rect) =>
  first.x + first.width > second.x + TOLERANCE &&
  second.x + second.width > first.x + TOLERANCE &&
  first.y + first.height > second.y + TOLERANCE &&
  second.y + second.height > first.y + TOLERANCE;
