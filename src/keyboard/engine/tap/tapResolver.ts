import { METRICS } from "@/keyboard/config/parameters/metrics";
import { TAP_MODEL } from "@/keyboard/config/parameters/tapModel";
import type { KeyOffset } from "@/records/calibration";
import type { Point, Rect } from "@/schema/geometry";

import type { Environment } from "../environment";
import { containsPoint, findNearestIndex, insetRect } from "../geometry";
import type { ComputedLayout, Key } from "../layout/types";
import { usesLetterPairs } from "../policy";
import { createTapTargets, type TapTarget } from "./tapTargets";

/** A touch-down inside the layout's active area. */
export interface Tap {
  point: Point;
  /** The touch's own timestamp. */
  time: number;
  textBeforeCursor: string;
  /** Ctrl or Alt is armed, so the tap does not continue the text. */
  isChord: boolean;
}

/** Returns the costs of the next symbol, or null if geometry alone decides. */
const getPairCosts = (
  { host, settings }: Environment,
  tap: Tap,
): number[] | null => {
  if (!usesLetterPairs(host, settings) || tap.isChord) return null;
  const previous = tap.textBeforeCursor.at(-1) ?? " ";
  const index = TAP_MODEL.pairSymbols.indexOf(previous.toLowerCase());
  return index < 0 ? null : TAP_MODEL.pairCosts[index];
};

/** Returns one letter-key width in pt, along each axis. */
const getTapUnit = (layout: ComputedLayout, width: number): Point => {
  const x = layout.letterWidth;
  if (width <= TAP_MODEL.maxPortraitWidth) return { x, y: x };
  return { x, y: (x / width) * TAP_MODEL.referenceWidth * layout.heightScale };
};

const isInSureZone = (cell: Rect, point: Point): boolean => {
  const inset = TAP_MODEL.sureZoneInset * Math.min(cell.width, cell.height);
  return containsPoint(insetRect(cell, inset, inset), point);
};

/** The spacebar also takes its neighbours' share of the gaps beside it. */
const isOnSpacebar = ({ definition, cell }: Key, point: Point): boolean =>
  definition.behavior === "space" &&
  containsPoint(insetRect(cell, -METRICS.keyInsetX, 0), point);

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
  tapTargets: TapTarget[],
  tapUnit: Point,
  pairCosts: number[] | null,
  point: Point,
  nearest: Key,
): Key => {
  const { candidateRadius, sigma, maxPairCost } = TAP_MODEL;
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

/** Chooses the key that a touch-down presses. The only entry to `tap/`. */
export class TapResolver {
  private layout: ComputedLayout | null = null;
  private targets: TapTarget[] = [];

  constructor(
    private readonly environment: Environment,
    private readonly offsets: KeyOffset[],
  ) {}

  resolveTap(layout: ComputedLayout, tap: Tap): Key {
    const { keys, cells } = layout;
    const nearest =
      keys.find((key) => isOnSpacebar(key, tap.point)) ??
      keys[findNearestIndex(cells, tap.point)];
    if (
      !layout.hasLetters ||
      nearest.definition.behavior !== "character" ||
      isInSureZone(nearest.cell, tap.point)
    )
      return nearest;
    if (layout !== this.layout) {
      this.layout = layout;
      this.targets = createTapTargets(keys, this.offsets, layout.letterWidth);
    }
    return findLikeliestKey(
      this.targets,
      getTapUnit(layout, this.environment.host.width),
      getPairCosts(this.environment, tap),
      tap.point,
      nearest,
    );
  }
}
