import { EDITING } from "@/keyboard/config/parameters/editing";

import { abortCommand, runAfterReport } from "./batches";
import { mayPrecedeCursor } from "./context";
import { moveCursor } from "./cursor";
import { type Editor, invalidateEdits } from "./editor";
import { eraseText, insertText, sendKeyEvent } from "./edits";
import type { Replacement } from "./history";
import { createRunScanner } from "./scanners";
import { moveAcross, moveToPosition } from "./traversal";

/** A change to the text after the cursor. */
export interface MarkerEdit {
  /** In UTF-16 units from the cursor, before any edit. */
  index: number;
  removed: string;
  inserted: string;
}

/** Inserts both parts and leaves the cursor between them. */
export const insertAroundCursor = (
  editor: Editor,
  beforeCursor: string,
  afterCursor: string,
): void =>
  insertText(editor, beforeCursor + afterCursor, () => {
    const { field } = editor;
    const { dependencies, host } = editor.environment;
    if (field.isReadable) {
      moveToPosition(editor, field.position - afterCursor.length, (crossed) => {
        if (crossed !== afterCursor) abortCommand(editor, "mismatch");
      });
    } else if (host.acceptsKeyEvents) {
      const stepCount = dependencies.graphemes.split(afterCursor).length;
      for (let step = 0; step < stepCount; step += 1)
        sendKeyEvent(editor, { key: "left", ctrl: false, alt: false });
    }
  });

/** Replaces `removed`, which ends `offset` units from the cursor. */
const replaceAtOffset = (
  editor: Editor,
  offset: number,
  removed: string,
  inserted: string,
  onComplete: () => void,
): void =>
  moveCursor(editor, offset, () =>
    runAfterReport(editor, () =>
      eraseText(editor, removed, () =>
        insertText(editor, inserted, onComplete),
      ),
    ),
  );

/**
 * Applies `edits`, which are in reading order, and leaves the cursor at
 * `endIndex`. The text between them is crossed and never retyped, so a field that
 * rejects an insertion loses nothing.
 */
export const applyMarkerEdits = (
  editor: Editor,
  edits: MarkerEdit[],
  endIndex: number,
  onComplete?: () => void,
): void => {
  const applyFrom = (editIndex: number, cursorIndex: number): void => {
    if (editIndex === edits.length)
      return moveCursor(
        editor,
        Math.max(0, endIndex - cursorIndex),
        onComplete,
      );
    const { index, removed, inserted } = edits[editIndex];
    const end = index + removed.length;
    replaceAtOffset(editor, end - cursorIndex, removed, inserted, () =>
      applyFrom(editIndex + 1, end),
    );
  };
  applyFrom(0, 0);
};

/**
 * Checks that `text` precedes the cursor. Different positions can look alike in
 * iOS's short context, so the cursor visits the text if too little of it is known.
 */
const verifyPrecedingText = (
  editor: Editor,
  text: string,
  onComplete: (isPresent: boolean) => void,
): void => {
  const { field } = editor;
  const compareText = (): void =>
    onComplete(mayPrecedeCursor(field.context, text));
  const minUnits = Math.min(text.length, EDITING.minWindowUnits);
  if (field.context.before.length >= minUnits || !field.isReadable)
    return compareText();
  const { graphemes } = editor.environment.dependencies;
  const scanner = createRunScanner(graphemes, "backward", () => true, minUnits);
  moveAcross(editor, scanner, (crossed) =>
    moveCursor(editor, crossed.length, compareText),
  );
};

/**
 * Applies a replacement that an earlier edit computed. If its text is no longer
 * there, the cursor returns and everything else from earlier edits is dropped.
 */
export const applyReplacement = (
  editor: Editor,
  { start, preceding, removed, inserted }: Replacement,
  onComplete: (isApplied: boolean) => void,
): void => {
  const origin = editor.field.position;
  moveToPosition(editor, start + removed.length, () =>
    runAfterReport(editor, () =>
      verifyPrecedingText(editor, preceding + removed, (isPresent) => {
        if (isPresent) {
          replaceAtOffset(editor, 0, removed, inserted, () => onComplete(true));
        } else {
          invalidateEdits(editor);
          moveToPosition(editor, origin, () => onComplete(false));
        }
      }),
    ),
  );
};
