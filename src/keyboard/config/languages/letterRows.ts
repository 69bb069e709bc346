import type { LetterRows } from "@/schema/language";

import { createFixedSlot, createLanguageKeys, createSlot } from "../builders";
import { compileSlot } from "../compilePanel";
import { DELETE, SHIFT } from "../functionKeys";
import { SHIFT_WIDTHS } from "../mainRows";
import { CODE_MODEL_ID } from "../tapModels/pairCounts";

/** As a fraction of the keyboard's width. */
const MAX_KEY_WIDTH = 0.1;

/** The ways to append Coding's keys to the three rows, the preferred one first. */
const CODING_KEY_DISTRIBUTIONS = [
  ["/", ";=", "{}"],
  ["/", ";", "={}"],
  ["{}", ";=", "/"],
];

/** Centres each row, with Shift and Delete at the ends of the last. */
export const compileLetterRows = (
  rows: string[],
  tapModelId: string,
): LetterRows => {
  const hasNarrowShift =
    rows[2].length * MAX_KEY_WIDTH + 2 * SHIFT_WIDTHS.prose > 1;
  const shiftWidth = hasNarrowShift ? SHIFT_WIDTHS.coding : SHIFT_WIDTHS.prose;
  const keyWidths = [1, 1, 1 - 2 * shiftWidth].map((rowWidth, index) =>
    Math.min(MAX_KEY_WIDTH, rowWidth / rows[index].length),
  );
  const [top, home, bottom] = rows.map((row, index) => [
    createSlot(null),
    ...createLanguageKeys(row).map((key) =>
      createFixedSlot(key, keyWidths[index]),
    ),
    createSlot(null),
  ]);
  const shift = { ...createFixedSlot(SHIFT, shiftWidth), rowSpan: 2 };
  return {
    rows: [
      top,
      home,
      [shift, ...bottom, createFixedSlot(DELETE, shiftWidth)],
    ].map((slots) => slots.map(compileSlot)),
    letterWidth: Math.min(...keyWidths),
    hasNarrowShift,
    tapModelId,
  };
};

/** Adds the Coding keys that `rows` lack, so that the narrowest key is widest. */
export const compileCodingRows = (rows: string[]): LetterRows => {
  const isMissing = (keyId: string): boolean => !rows.join("").includes(keyId);
  return CODING_KEY_DISTRIBUTIONS.map((addedKeys) =>
    compileLetterRows(
      rows.map(
        (row, index) => row + [...addedKeys[index]].filter(isMissing).join(""),
      ),
      CODE_MODEL_ID,
    ),
  ).reduce((widest, candidate) =>
    candidate.letterWidth > widest.letterWidth ? candidate : widest,
  );
};
