import { GESTURES } from "@/keyboard/config/parameters/gestures";
import type { Point } from "@/schema/geometry";

import { getAxisDistance } from "../geometry";
import type { Key } from "../layout/types";

/** A tap after which another key is under the finger. */
export interface DisplacingTap {
  key: Key;
  /** From the bottom left corner, which stays in place when the height changes. */
  point: Point;
  time: number;
}

/** A quick tap on such a key may be meant, as on Shift after ABC, and harms nothing. */
const isNavigationKey = ({ definition }: Key): boolean => {
  const { type } = definition.action.command;
  return type === "modifier" || type === "togglePanel" || type === "turnPage";
};

/** Returns whether a touch-down on `key` is the second half of a double tap. */
export const isSecondTap = (
  first: DisplacingTap | null,
  key: Key,
  point: Point,
  time: number,
): boolean =>
  first !== null &&
  time - first.time < GESTURES.doubleTapMs &&
  getAxisDistance(first.point, point) < GESTURES.doubleTapDistance &&
  !(isNavigationKey(first.key) && isNavigationKey(key));
