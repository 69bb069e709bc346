import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";

import { eraseSelection, insertText, moveCursor } from "../field/edits";
import { hasSelection } from "../field/field";
import type { KeyboardState } from "../state";
import { countLeading } from "./lines";
import { moveToLineEdge } from "./movement";

const { bullets, taskBoxes, numberSuffixes, maxNumberDigits } =
  BLUEPRINT.markdown;

/** Returns the marker of the list item after `item`, or "" if it is not one. */
const getNextMarker = (item: string): string => {
  const bullet = bullets.find((marker) => item.startsWith(marker));
  if (bullet !== undefined) {
    const isTask = taskBoxes.some((box) => item.startsWith(bullet + box));
    return isTask ? bullet + taskBoxes[0] : bullet;
  }
  const digitCount = countLeading(item, (unit) => unit >= "0" && unit <= "9");
  const suffix = numberSuffixes.find((text) =>
    item.startsWith(text, digitCount),
  );
  if (digitCount === 0 || digitCount > maxNumberDigits || suffix === undefined)
    return "";
  return `${Number(item.slice(0, digitCount)) + 1}${suffix}`;
};

/** Breaks the line and repeats its indentation and list marker. */
export const continueLine = (state: KeyboardState): void => {
  if (hasSelection(state.field)) eraseSelection(state);
  moveToLineEdge(state, "left", (line) => {
    const indentUnits = countLeading(
      line,
      (unit) => unit === " " || unit === "\t",
    );
    moveCursor(state, line.length);
    insertText(
      state,
      `\n${line.slice(0, indentUnits)}${getNextMarker(line.slice(indentUnits))}`,
    );
  });
};
