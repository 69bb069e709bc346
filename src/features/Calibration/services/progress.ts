import { containsPoint, insetRect } from "@/keyboard/engine/geometry";
import { getMeanOffset } from "@/keyboard/engine/tap/calibration";
import { clamp } from "@/records/numbers";
import { CALIBRATION, type KeyOffset } from "@/schema/calibration";
import type { KeyDrawing } from "@/schema/drawing";
import type { Point, Rect } from "@/schema/geometry";

import { findCharacterKey, findKeyAt, isFunctionKey } from "./drawnKeys";
import { addSample, createSample, type Sample } from "./samples";
import { getCharacterAt, SENTENCES } from "./sentences";

/** A near miss lands at most this fraction of a letter key outside its cell. */
const NEAR_MISS_MARGIN = 0.2;

/**
 * Why a touch is not a sample. A swapped pair is a skip and then a repeat.
 * - `skip`: it is on the key of the character after the expected one.
 * - `repeat`: it is on the key of one of the two characters before it.
 */
export type Rejection = "skip" | "repeat" | "functionKey" | "tooFar";

export interface Progress {
  sentences: string[];
  /** The index of the expected character, counted across sentences. */
  textIndex: number;
  /** The samples of this visit only, since the user's grip may have changed. */
  offsets: KeyOffset[];
  /** Null if the last touch was a sample. */
  rejection: Rejection | null;
}

export const createProgress = (languageTag: string): Progress => ({
  sentences: SENTENCES[languageTag],
  textIndex: 0,
  offsets: [],
  rejection: null,
});

/** Removes the user's steady offset from `point`, which leaves where they aimed. */
const getAimPoint = (
  point: Point,
  offsets: KeyOffset[],
  letterCell: Rect,
): Point => {
  const { maxOffset } = CALIBRATION;
  const mean = getMeanOffset(offsets);
  return {
    x: point.x - clamp(mean.x, -maxOffset, maxOffset) * letterCell.width,
    y: point.y - clamp(mean.y, -maxOffset, maxOffset) * letterCell.height,
  };
};

const classifyTouch = (
  { sentences, textIndex, offsets }: Progress,
  keys: KeyDrawing[],
  point: Point,
): Sample | Rejection => {
  const findKey = (index: number): KeyDrawing | undefined =>
    findCharacterKey(keys, getCharacterAt(sentences, index));
  const expectedKey = findKey(textIndex);
  const letterCell = findKey(0)?.cell;
  if (expectedKey === undefined || letterCell === undefined) return "tooFar";

  const aimPoint = getAimPoint(point, offsets, letterCell);
  const aimedKey = findKeyAt(keys, aimPoint);
  if (aimedKey !== expectedKey) {
    if (aimedKey === findKey(textIndex + 1)) return "skip";
    const recentKeys = [findKey(textIndex - 1), findKey(textIndex - 2)];
    if (recentKeys.includes(aimedKey)) return "repeat";
  }
  const nearMissArea = insetRect(
    expectedKey.cell,
    -NEAR_MISS_MARGIN * letterCell.width,
    -NEAR_MISS_MARGIN * letterCell.height,
  );
  if (containsPoint(nearMissArea, aimPoint)) {
    return createSample(keys, expectedKey, point);
  }
  return isFunctionKey(aimedKey) ? "functionKey" : "tooFar";
};

/** Follows the user through the sentences, also past a typing error. */
export const applyTouch = (
  progress: Progress,
  keys: KeyDrawing[],
  point: Point,
): { progress: Progress; sample: Sample | null } => {
  const result = classifyTouch(progress, keys, point);
  if (typeof result === "string") {
    const textIndex = progress.textIndex + (result === "skip" ? 2 : 0);
    return {
      progress: { ...progress, textIndex, rejection: result },
      sample: null,
    };
  }
  return {
    progress: {
      ...progress,
      textIndex: progress.textIndex + 1,
      offsets: addSample(progress.offsets, result),
      rejection: null,
    },
    sample: result,
  };
};
