import {
  SLIP_COSTS,
  TAP_KEY_IDS,
  TAP_RESOLUTION,
} from "@/keyboard/config/parameters/tapModel";
import type { KeyOffset } from "@/schema/calibration";
import type { Point } from "@/schema/geometry";

import type { Environment } from "../environment";
import { findNearestIndex, getSquaredDistance } from "../geometry";
import type { ComputedLayout, Key } from "../layout/types";
import { usesLetterPairs } from "../policy";
import { estimateOffset, getMeanOffset } from "./calibration";
import { getSlipCost, isShiftKey, isTextKey, isTypingKey } from "./keyRoles";
import { findPairRow, getPairCost } from "./pairCosts";
import { getSquaredTapDistance, isInSureZone } from "./tapGeometry";

/** A touch-down inside the layout's active area. */
export interface Tap {
  point: Point;
  /** The touch's own timestamp. */
  time: number;
  textBeforeCursor: string;
  /** Ctrl or Alt is armed, so the tap does not continue the text. */
  isChord: boolean;
}

/** Chooses the key that a touch-down presses. The only entry to `tap/`. */
export class TapResolver {
  private readonly meanOffset: Point;
  /** The user counts as typing before this time. */
  private typingEndTime = -Infinity;
  private previousKeyId = "";

  constructor(
    private readonly environment: Environment,
    private readonly offsets: KeyOffset[],
  ) {
    this.meanOffset = getMeanOffset(offsets);
  }

  /** Call it once for every touch-down, in order. */
  resolveTap(layout: ComputedLayout, tap: Tap): Key {
    const touched = layout.keys[findNearestIndex(layout.cells, tap.point)];
    const key = this.isAmbiguous(touched, tap)
      ? this.findLikeliestKey(layout, touched, tap)
      : touched;
    this.previousKeyId = key.id;
    if (isTypingKey(key)) {
      this.typingEndTime = tap.time + TAP_RESOLUTION.typingTimeoutMs;
    } else if (TAP_KEY_IDS.endsTyping.includes(key.id)) {
      this.typingEndTime = -Infinity;
    }
    return key;
  }

  private getOffset(key: Key): Point {
    return estimateOffset(this.offsets, this.meanOffset, key.position);
  }

  private isAmbiguous(touched: Key, tap: Tap): boolean {
    // Function keys are often pressed in runs, but a letter follows Shift.
    const isRepeat = touched.id === this.previousKeyId && !isShiftKey(touched);
    const keepsWholeCell =
      !isTextKey(touched) && (tap.time >= this.typingEndTime || isRepeat);
    return (
      !keepsWholeCell &&
      !isInSureZone(touched, this.getOffset(touched), tap.point)
    );
  }

  /** A function key takes a tap only from one whose slip is severe. */
  private canTakeTap(key: Key, touched: Key): boolean {
    if (isTextKey(key) || key.id === touched.id) return true;
    const { host } = this.environment;
    return (
      getSlipCost(touched, host) === SLIP_COSTS.severe &&
      getSlipCost(key, host) < SLIP_COSTS.severe
    );
  }

  /** Returns a function that gives a key's cost, apart from its distance. */
  private createPrior(
    layout: ComputedLayout,
    touched: Key,
    tap: Tap,
  ): (key: Key) => number {
    const { dependencies, host, settings } = this.environment;
    const model =
      layout.hasLetters && usesLetterPairs(host, settings) && !tap.isChord
        ? dependencies.resources.loadTapModel(layout.tapModelId)
        : null;
    const row =
      model === null ? null : findPairRow(model, tap.textBeforeCursor);
    return (key) => {
      if (!isTextKey(key)) return getSlipCost(key, host);
      const cost =
        model === null || row === null
          ? TAP_RESOLUTION.uniformCost
          : getPairCost(model, row, key.outputs);
      if (isTextKey(touched)) return cost;
      // A space is likely, but the wide spacebar is seldom missed at its ends.
      return key.definition.behavior === "space"
        ? TAP_RESOLUTION.maxPairCost
        : Math.min(cost, TAP_RESOLUTION.maxCostOnFunctionKey);
    };
  }

  /** Minimises -log(Gaussian(distance) × prior); key order breaks ties. */
  private findLikeliestKey(
    layout: ComputedLayout,
    touched: Key,
    tap: Tap,
  ): Key {
    const { sigma, candidateRadius } = TAP_RESOLUTION;
    const maxDistance = candidateRadius * layout.letterWidth;
    const getPriorCost = this.createPrior(layout, touched, tap);
    let bestKey = touched;
    let bestCost = Infinity;
    for (const key of layout.keys) {
      if (
        getSquaredDistance(key.cell, tap.point) > maxDistance * maxDistance ||
        !this.canTakeTap(key, touched)
      ) {
        continue;
      }
      const squaredDistance = getSquaredTapDistance(
        layout,
        this.environment.host.width,
        key,
        this.getOffset(key),
        tap.point,
      );
      const cost = squaredDistance / (2 * sigma * sigma) + getPriorCost(key);
      if (cost < bestCost) {
        bestKey = key;
        bestCost = cost;
      }
    }
    return bestKey;
  }
}
