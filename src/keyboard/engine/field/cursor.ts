import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { getLastCodePoint } from "@/records/characters";

import {
  abortCommand,
  discardContext,
  emitMove,
  runAfterReport,
} from "./batches";
import { shiftContext } from "./context";
import type { Editor } from "./editor";
import {
  type Field,
  getSilenceTimeoutMs,
  hasSelection,
  hasUnconfirmedText,
} from "./field";
import { countGraphemes } from "./scanners";

/** Returns the offset that a host counting graphemes needs for the same move. */
const getGraphemeOffset = (editor: Editor, offset: number): number => {
  const { dependencies, host } = editor.environment;
  if (!host.mayMoveByGrapheme) return offset;
  const { before, after } = editor.field.context;
  const crossed = offset < 0 ? before.slice(offset) : after.slice(0, offset);
  const surplus =
    crossed.length - countGraphemes(dependencies.graphemes, crossed);
  return offset < 0 ? offset + surplus : offset - surplus;
};

/** `offset` is in UTF-16 units, and `hostOffset` in the host's own. */
const applyMove = (
  editor: Editor,
  offset: number,
  hostOffset: number,
): void => {
  const { field, history } = editor;
  emitMove(editor, hostOffset);
  field.context = shiftContext(field.context, offset);
  field.position += offset;
  if (history.openStep !== null) history.openStep.cursorAfter = field.position;
};

/**
 * Moves by UTF-16 units. A host that counts graphemes goes too far, or ignores
 * the move as out of range, and gets a second move that corrects it.
 */
const moveAndDetectUnit = (
  editor: Editor,
  offset: number,
  graphemeOffset: number,
  onComplete: () => void,
): void => {
  const { field } = editor;
  applyMove(editor, offset, offset);
  const { context: expected, confirmation } = field;
  field.continuation = (outcome) => {
    if (outcome === "confirmed") return onComplete();
    const { before, after } = field.context;
    const isAtTarget =
      getLastCodePoint(before) === getLastCodePoint(expected.before) &&
      (after.startsWith(expected.after) || expected.after.startsWith(after));
    // The mismatch then comes from text that the host has rejected or cleared.
    const hasOtherCause = isAtTarget || before + after === "";
    if (outcome === "mismatch" && confirmation !== "host" && hasOtherCause)
      return abortCommand(editor, outcome);
    const appliedOffset = outcome === "timeout" ? 0 : offset;
    field.returnOffset += offset - appliedOffset;
    emitMove(editor, graphemeOffset - appliedOffset);
    field.context = expected;
    runAfterReport(editor, () => {
      field.movesByGrapheme = true;
      onComplete();
    });
  };
};

const sendMove = (
  editor: Editor,
  offset: number,
  onComplete: () => void,
): void => {
  const graphemeOffset = getGraphemeOffset(editor, offset);
  if (graphemeOffset !== offset && !editor.field.movesByGrapheme) {
    return runAfterReport(editor, () =>
      moveAndDetectUnit(editor, offset, graphemeOffset, onComplete),
    );
  }
  applyMove(editor, offset, graphemeOffset);
  onComplete();
};

/** Drops the text before the cursor that the last report did not show. */
export const forgetUnreportedText = (field: Field): void => {
  const reported = field.lastReport?.before ?? "";
  if (reported.length < field.context.before.length)
    field.context = { ...field.context, before: reported, reachesStart: false };
};

/**
 * Makes the host confirm its text: iOS answers no insertion, but it answers a
 * step over one character and back. A step forward is sure to be in range.
 */
export const runAfterRoundTrip = (
  editor: Editor,
  onConfirmed: () => void,
): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  const { before, selected, after } = field.context;
  if ((before === "" && after === "") || selected !== "") {
    field.confirmation = "host";
    return onConfirmed();
  }
  const step =
    after === ""
      ? -graphemes.getLast(before).length
      : graphemes.getFirst(after).length;
  const returnCursor = (): void => {
    // After an unknown character, the step split a surrogate pair and was extended.
    if (step < -1 && field.context.after.length === 1 - step) {
      field.returnOffset += 1;
      return abortCommand(editor, "mismatch");
    }
    // The first step has shown the host's unit.
    applyMove(editor, -step, field.movesByGrapheme ? -Math.sign(step) : -step);
    runAfterReport(editor, () => {
      forgetUnreportedText(field);
      onConfirmed();
    });
  };
  sendMove(editor, step, () => runAfterReport(editor, returnCursor));
};

/**
 * Aborts, with a notice, in an iOS editor that hides its text. That looks like an
 * empty field, but it answers a step backward.
 */
export const requireVisibleText = (
  editor: Editor,
  onVisible: () => void,
): void => {
  const { environment, field } = editor;
  const { context } = field;
  const isEmpty = context.before + context.after === "" && !hasSelection(field);
  if (!isEmpty || !field.isReadable || environment.host.setsSelection)
    return onVisible();
  emitMove(editor, -1);
  discardContext(field);
  field.openBatch.timeoutMs = getSilenceTimeoutMs(field);
  field.continuation = (outcome) => {
    if (outcome !== "timeout") {
      editor.output.notice = EDIT_NOTICES.unreadableText;
      return abortCommand(editor, "mismatch");
    }
    field.context = context;
    field.returnOffset = 0;
    onVisible();
  };
};

/** Runs `onConfirmed` once the host itself has confirmed every text edit. */
export const runAfterHostConfirmation = (
  editor: Editor,
  onConfirmed: () => void,
): void => {
  const { field } = editor;
  if (hasUnconfirmedText(field))
    runAfterReport(editor, () => runAfterHostConfirmation(editor, onConfirmed));
  else if (field.isReadable && field.confirmation !== "host")
    runAfterRoundTrip(editor, onConfirmed);
  else onConfirmed();
};

/**
 * Moves by `offset` UTF-16 units once the text is confirmed, since a rejected
 * insertion would shift the target. There must be no selection.
 */
export const moveCursor = (
  editor: Editor,
  offset: number,
  onComplete: () => void = () => {},
): void => {
  if (offset === 0) onComplete();
  else
    runAfterHostConfirmation(editor, () =>
      sendMove(editor, offset, onComplete),
    );
};
