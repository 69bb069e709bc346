import { EDITING } from "@/keyboard/config/parameters/editing";

import { abortCommand, runAfterReport } from "./batches";
import { matchesContext, mayPrecedeCursor, type TextContext } from "./context";
import {
  forgetUnreportedText,
  moveCursor,
  runAfterHostConfirmation,
} from "./cursor";
import { type Editor, invalidateEdits } from "./editor";
import { eraseText, insertText, sendKeyEvent } from "./edits";
import { getSelectionStart } from "./field";
import type { Replacement } from "./history";
import { createRunScanner } from "./scanners";
import { addStops } from "./stops";
import { moveAcross, moveToPosition } from "./traversal";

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

/**
 * Inserts `segments` and leaves the cursor after the first. The end of each later
 * segment becomes a stop.
 */
export const insertWithStops = (editor: Editor, segments: string[]): void => {
  const { field } = editor;
  const laterSegments = segments.slice(1).filter((segment) => segment !== "");
  let position = getSelectionStart(field) + segments[0].length;
  insertAroundCursor(editor, segments[0], laterSegments.join(""));
  if (!field.isReadable) return;
  const stops = laterSegments.map((segment) => {
    position += segment.length;
    return { position, placeholder: "" };
  });
  editor.stops = addStops(editor.stops, stops);
};

/** Returns what a field has added before the cursor since it held `known`, or null. */
export const findAddedText = (
  known: TextContext,
  report: TextContext,
  maxUnits: number,
): string | null => {
  const { before } = report;
  const minStart = Math.max(0, before.length - maxUnits);
  for (let start = before.length; start >= minStart; start -= 1) {
    if (matchesContext(known, { ...report, before: before.slice(0, start) }))
      return before.slice(start);
  }
  return null;
};

/** If a report shows that the field took only part of `text`, erases that and aborts. */
export const insertWholeText = (
  editor: Editor,
  text: string,
  onComplete: () => void,
): void => {
  const { field } = editor;
  const known = field.context;
  insertText(editor, text, () => {
    field.continuation = (outcome) => {
      if (outcome === "confirmed") return onComplete();
      if (outcome === "mismatch" && field.confirmation === "host")
        eraseText(
          editor,
          findAddedText(known, field.context, text.length) ?? "",
        );
      abortCommand(editor, outcome);
    };
  });
};

/** Reads from the host how many units before the cursor are repetitions of `text`. */
const measureRepetition = (
  editor: Editor,
  text: string,
  onComplete: (unitCount: number) => void,
): void => {
  const { graphemes } = editor.environment.dependencies;
  let unitCount = 0;
  const scanner = createRunScanner(graphemes, "backward", (grapheme) => {
    const end = text.length - (unitCount % text.length);
    unitCount += grapheme.length;
    return text.endsWith(grapheme, end);
  });
  runAfterHostConfirmation(editor, () => {
    forgetUnreportedText(editor.field);
    moveAcross(editor, scanner, ({ length }) =>
      moveCursor(editor, length, () =>
        runAfterReport(editor, () => onComplete(length)),
      ),
    );
  });
};

/**
 * Like `insertWholeText`, but reads all of `text` back. One report cannot confirm
 * whole lines: iOS shows only the last line break, and an equal line may precede them.
 */
export const insertVerifiedText = (
  editor: Editor,
  text: string,
  onComplete: () => void,
): void =>
  measureRepetition(editor, text, (oldUnitCount) =>
    insertWholeText(editor, text, () =>
      measureRepetition(editor, text, (newUnitCount) => {
        if (newUnitCount === oldUnitCount + text.length) onComplete();
        else abortCommand(editor, "mismatch");
      }),
    ),
  );

/** Adds up to `graphemeCount` graphemes before the cursor to the context, by visiting them. */
export const readPrecedingText = (
  editor: Editor,
  graphemeCount: number,
  onComplete: () => void,
): void => {
  const { graphemes } = editor.environment.dependencies;
  const scanner = createRunScanner(
    graphemes,
    "backward",
    () => true,
    graphemeCount,
  );
  moveAcross(editor, scanner, (crossed) =>
    moveCursor(editor, crossed.length, onComplete),
  );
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
  readPrecedingText(editor, minUnits, compareText);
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
          runAfterReport(editor, () =>
            eraseText(editor, removed, () =>
              insertText(editor, inserted, () => onComplete(true)),
            ),
          );
        } else {
          invalidateEdits(editor);
          moveToPosition(editor, origin, () => onComplete(false));
        }
      }),
    ),
  );
};
