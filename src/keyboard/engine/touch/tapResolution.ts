import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { getBoard } from "../board/board";
import type { Key, TapTarget } from "../board/types";
import {
  containsPoint,
  findNearestIndex,
  insetRect,
  type Point,
  type Rect,
} from "../geometry";
import { usesLetterPairs } from "../policy";
import type { KeyboardState } from "../state";

const { metrics, tapModel } = BLUEPRINT;

/** Returns the costs of the next symbol, or null if geometry alone decides. */
const getPairCosts = ({
  host,
  records,
  field,
  modifiers,
}: KeyboardState): number[] | null => {
  if (
    !usesLetterPairs(host, records.settings) ||
    modifiers.ctrl ||
    modifiers.alt
  )
    return null;
  const previous = field.context.before.at(-1) ?? " ";
  const index = tapModel.pairSymbols.indexOf(previous.toLowerCase());
  return index < 0 ? null : tapModel.pairCosts[index];
};

const isInSureZone = (cell: Rect, point: Point): boolean => {
  const inset = tapModel.sureZoneInset * Math.min(cell.width, cell.height);
  return containsPoint(insetRect(cell, inset, inset), point);
};

/** The spacebar also takes its neighbours' share of the gaps beside it. */
const isOnSpacebar = ({ definition, cell }: Key, point: Point): boolean =>
  definition.behavior === "space" &&
  containsPoint(insetRect(cell, -metrics.keyInsetX, 0), point);

const getSquaredTapDistance = (
  target: TapTarget,
  unit: Point,
  point: Point,
): number => {
  const dx =
    Math.max(0, Math.abs(point.x - target.center.x) - target.halfLength) /
    unit.x;
  const dy = (point.y - target.center.y) / unit.y;
  return dx * dx + dy * dy;
};

/** Minimises -log(Gaussian(distance) × pair probability); key order breaks ties. */
const findLikeliestKey = (
  state: KeyboardState,
  point: Point,
  nearest: Key,
): Key => {
  const { tapTargets, tapUnit } = getBoard(state);
  const { candidateRadius, sigma, maxPairCost } = tapModel;
  const pairCosts = getPairCosts(state);
  let bestKey = nearest;
  let bestCost = Infinity;
  for (const target of tapTargets) {
    const squaredDistance = getSquaredTapDistance(target, tapUnit, point);
    if (
      squaredDistance > candidateRadius * candidateRadius &&
      target.key !== nearest
    )
      continue;
    const pairCost =
      pairCosts === null || target.pairIndex < 0
        ? maxPairCost
        : pairCosts[target.pairIndex];
    const cost = squaredDistance / (2 * sigma * sigma) + pairCost;
    if (cost < bestCost) {
      bestKey = target.key;
      bestCost = cost;
    }
  }
  return bestKey;
};

export const resolveTap = (state: KeyboardState, point: Point): Key => {
  const { keys, cells } = getBoard(state);
  const nearest =
    keys.find((key) => isOnSpacebar(key, point)) ??
    keys[findNearestIndex(cells, point)];
  if (
    nearest.definition.behavior !== "character" ||
    isInSureZone(nearest.cell, point)
  )
    return nearest;
  return findLikeliestKey(state, point, nearest);
};
