import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { EDITING, PUNCTUATION } from "@/keyboard/config/parameters/editing";
import type { TextDirection } from "@/schema/editCommands";
import type { Graphemes } from "@/services/graphemes";

import type { Editor } from "../field/editor";
import { sendKeyEvent } from "../field/edits";
import { getSelectionStart, isTextHidden } from "../field/field";
import { keepSelection, takeSelection } from "../field/keptSelection";
import {
  continuesWord,
  createLineScanner,
  createRunScanner,
  type Scanner,
} from "../field/scanners";
import { listSentenceStarts, requireReadableText } from "../field/selection";
import { moveAcross, moveToPosition } from "../field/traversal";
import type { TextRange } from "./markdownSyntax";

const findWordRange = (
  graphemes: Graphemes,
  text: string,
  selection: TextRange,
): TextRange => {
  const measureWord = (direction: TextDirection, side: string): number =>
    createRunScanner(graphemes, direction, continuesWord).scan(side).length;
  let start =
    selection.start - measureWord("backward", text.slice(0, selection.start));
  let end = start + measureWord("forward", text.slice(start));
  // At the ends of a word, an apostrophe is a quote.
  const { apostrophes } = PUNCTUATION;
  while (start < end && apostrophes.includes(text[start])) start += 1;
  while (start < end && apostrophes.includes(text[end - 1])) end -= 1;
  return { start, end };
};

/** A sentence includes the space after it, so that it can be moved as a whole. */
const findSentenceRange = (text: string, selection: TextRange): TextRange => {
  let start = 0;
  for (const index of listSentenceStarts(text)) {
    if (index <= selection.start) start = index;
    else if (index >= selection.end) return { start, end: index };
  }
  return { start, end: text.length };
};

const isLargerRange = (range: TextRange, selection: TextRange): boolean =>
  range.start <= selection.start &&
  range.end >= selection.end &&
  range.end - range.start > selection.end - selection.start;

/** Crosses the line or the whole text, but stops once that is too long to keep. */
const createBoundedScanner = (
  direction: TextDirection,
  staysOnLine: boolean,
): Scanner => {
  let totalUnits = 0;
  return {
    direction,
    scan: (text) => {
      const { length } = staysOnLine
        ? createLineScanner(direction).scan(text)
        : text;
      totalUnits += length;
      const isTooLong = totalUnits > EDITING.maxKeptUnits;
      return { length, isComplete: length < text.length || isTooLong };
    },
  };
};

/** Leaves the cursor at the end of the `text` that `onRead` receives. */
const readAroundSelection = (
  editor: Editor,
  start: number,
  staysOnLine: boolean,
  onRead: (text: string, selection: TextRange) => void,
): void => {
  const selected = editor.field.keptSelection?.text ?? "";
  const headScanner = createBoundedScanner("backward", staysOnLine);
  const tailScanner = createBoundedScanner("forward", staysOnLine);
  moveToPosition(editor, start, () =>
    moveAcross(editor, headScanner, (head) =>
      moveToPosition(editor, start + selected.length, () =>
        moveAcross(editor, tailScanner, (tail) =>
          onRead(head + selected + tail, {
            start: head.length,
            end: head.length + selected.length,
          }),
        ),
      ),
    ),
  );
};

const sendSelectAll = (editor: Editor): void => {
  editor.field.keptSelection = null;
  sendKeyEvent(editor, { key: "a", ctrl: true, alt: false });
};

const expandKeptSelection = (editor: Editor): void => {
  const { environment, field, output } = editor;
  const origin = field.position;
  const start = getSelectionStart(field);
  const selectRange = (text: string, range: TextRange): void => {
    if (range.end - range.start <= EDITING.maxKeptUnits) {
      moveToPosition(editor, field.position - text.length + range.end, () =>
        keepSelection(editor, text.slice(range.start, range.end), false),
      );
    } else if (environment.host.acceptsKeyEvents) {
      moveToPosition(editor, origin, () => sendSelectAll(editor));
    } else {
      moveToPosition(editor, origin, () => {
        output.notice = EDIT_NOTICES.oversizedSelection;
      });
    }
  };
  readAroundSelection(editor, start, true, (lines, selection) => {
    const range = [
      findWordRange(environment.dependencies.graphemes, lines, selection),
      findSentenceRange(lines, selection),
      { start: 0, end: lines.length },
    ].find((candidate) => isLargerRange(candidate, selection));
    if (range !== undefined) return selectRange(lines, range);
    readAroundSelection(editor, start, false, (text) =>
      selectRange(text, { start: 0, end: text.length }),
    );
  });
};

/** Selects the word, sentence, line or text: the first that adds to the selection. */
export const expandSelection = (editor: Editor): void => {
  const { environment, field } = editor;
  if (isTextHidden(field) && environment.host.acceptsKeyEvents)
    return sendSelectAll(editor);
  if (requireReadableText(editor))
    takeSelection(editor, true, () => expandKeptSelection(editor));
};
