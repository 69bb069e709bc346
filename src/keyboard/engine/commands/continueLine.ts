import { MARKDOWN } from "@/keyboard/config/parameters/markdown";

import { eraseSelection, insertText, moveCursor } from "../field/edits";
import { hasSelection } from "../field/field";
import type { Editor } from "../field/editor";
import { countLeading } from "./lines";
import { moveToLineEdge } from "./movement";

const { bullets, taskBoxes, numberSuffixes, maxNumberDigits } = MARKDOWN;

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
export const continueLine = (editor: Editor): void => {
  if (hasSelection(editor.field)) eraseSelection(editor);
  moveToLineEdge(editor, "left", (line) => {
    const indentUnits = countLeading(
      line,
      (unit) => unit === " " || unit === "\t",
    );
    moveCursor(editor, line.length);
    insertText(
      editor,
      `\n${line.slice(0, indentUnits)}${getNextMarker(line.slice(indentUnits))}`,
    );
  });
};
