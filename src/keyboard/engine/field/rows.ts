import { EDITING } from "@/keyboard/config/parameters/editing";

import { abortCommand } from "./batches";
import { collapseSelection, getCollapsedContext } from "./collapse";
import { matchesContext } from "./context";
import type { Editor } from "./editor";
import { sendKeyEvent } from "./edits";
import { getFirstLine, getLastLine } from "./scanners";

/** Returns whether only the editor can tell where the adjacent row is. */
export const needsRowMove = (
  { environment, field }: Editor,
  isBackward: boolean,
): boolean => {
  const { dependencies, host } = environment;
  const { before, after } = field.context;
  if (!host.acceptsKeyEvents || host.lineBreakHandling === "returnKey")
    return false;
  const head = getLastLine(before);
  const mayWrap = (line: string): boolean => line.length > EDITING.minRowUnits;
  if (!isBackward) return after !== "" && mayWrap(head + getFirstLine(after));
  const above = before.slice(0, before.length - head.length);
  const aboveEnd = above.length - dependencies.graphemes.getLast(above).length;
  return mayWrap(head) || mayWrap(getLastLine(above.slice(0, aboveEnd)));
};

/**
 * Moves to the adjacent row as the editor has wrapped it, and passes on the crossed
 * text, or "" if the editor did nothing. A plain arrow key in the first or last row
 * can move the focus. With Shift it only selects, which also shows the crossed text.
 */
export const moveToAdjacentRow = (
  editor: Editor,
  isBackward: boolean,
  onComplete: (crossed: string) => void,
): void => {
  const { field } = editor;
  const origin = field.context;
  const key = isBackward ? "up" : "down";
  sendKeyEvent(editor, { key, ctrl: false, alt: false }, true);
  field.continuation = (outcome) => {
    if (outcome === "confirmed") return onComplete("");
    const crossed = field.context.selected ?? "";
    const anchor = getCollapsedContext(field.context, crossed, isBackward);
    if (crossed === "" || !matchesContext(origin, anchor))
      return abortCommand(editor, outcome);
    if (isBackward) field.position -= crossed.length;
    collapseSelection(editor, !isBackward, () => onComplete(crossed));
  };
};
