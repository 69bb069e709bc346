import { EDITING } from "@/keyboard/config/parameters/editing";
import { isLetter, isRightToLeftScript } from "@/records/characters";

import type { TextContext } from "./context";
import { getFirstLine, getLastLine } from "./scanners";

/** Judges by the majority of the first `maxCount` letters. Null if there are none. */
const hasRightToLeftLetters = (
  text: string,
  maxCount: number,
): boolean | null => {
  let letterCount = 0;
  let rightToLeftCount = 0;
  for (const character of text) {
    if (!isLetter(character)) continue;
    letterCount += 1;
    if (isRightToLeftScript(character)) rightToLeftCount += 1;
    if (letterCount === maxCount) break;
  }
  return letterCount === 0 ? null : 2 * rightToLeftCount > letterCount;
};

/**
 * Returns whether the cursor's paragraph runs from right to left, or null if the
 * text does not tell. Both platforms go by a paragraph's first letter. Where that
 * is unknown, most of the known letters decide.
 */
export const isParagraphRightToLeft = ({
  before,
  selected,
  after,
  reachesStart,
}: TextContext): boolean | null => {
  const { contextUnits, minWindowUnits } = EDITING;
  const head = getLastLine(before);
  const line = head + getFirstLine((selected ?? "") + after);
  if (line === "") return hasRightToLeftLetters(before + after, contextUnits);
  const hasStart =
    reachesStart || head.length < Math.max(before.length, minWindowUnits);
  return hasRightToLeftLetters(line, hasStart ? 1 : contextUnits);
};
