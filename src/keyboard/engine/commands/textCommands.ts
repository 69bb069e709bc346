import type {
  EditCommand,
  KeyEvent,
  TextDirection,
} from "@/schema/editCommands";
import type { Graphemes } from "@/services/graphemes";

import { collapseSelection } from "../field/collapse";
import { isParagraphRightToLeft } from "../field/direction";
import type { Editor } from "../field/editor";
import { deleteText, sendBackspace, sendKeyEvent } from "../field/edits";
import { hasSelection, isTextHidden } from "../field/field";
import {
  extendSelection,
  getCursorContext,
  takeSelection,
} from "../field/keptSelection";
import { removeSelection } from "../field/removal";
import {
  createCharacterScanner,
  createLineScanner,
  createWordScanner,
  type Scanner,
} from "../field/scanners";
import { getCompleteSelection, requireReadableText } from "../field/selection";
import { type Completion, eraseAcross, moveAcross } from "../field/traversal";
import { isPassword, isTerminal } from "../policy";
import type { PreviousEdit } from "./action";
import { revertExpansion } from "./macros";
import { moveVertically } from "./verticalMotion";

type TextCommand = Extract<EditCommand, { type: "text" }>;

/** Returns the motion of `command`: the text that it moves over or deletes. */
const createMotion = (
  graphemes: Graphemes,
  { operation, unit, direction }: TextCommand,
): Scanner => {
  switch (unit) {
    case "character":
      return createCharacterScanner(graphemes, direction);
    case "word":
      return createWordScanner(graphemes, direction, operation === "delete");
    case "lineEdge":
    case "line":
      return createLineScanner(direction);
  }
};

/** Returns null for a deletion of more than one character that no report shows. */
const getHardwareKey = ({
  operation,
  unit,
  direction,
}: TextCommand): KeyEvent | null => {
  const isBackward = direction === "backward" || direction === "left";
  let key = isBackward ? "left" : "right";
  if (operation === "delete") {
    if (unit !== "character") return null;
    key = isBackward ? "delete" : "deleteForward";
  } else if (unit === "lineEdge") {
    key = isBackward ? "home" : "end";
  } else if (unit === "line") {
    key = isBackward ? "up" : "down";
  }
  return { key, ctrl: unit === "word", alt: false };
};

const deleteLastCharacter = (editor: Editor): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  if (hasSelection(field)) removeSelection(editor);
  else if (!field.isReadable || field.context.before === "")
    sendBackspace(editor);
  else deleteText(editor, graphemes.getLast(field.context.before));
};

/** Reverts a macro that has just fired, and keeps a trigger that is being typed. */
const runBackspace = (
  editor: Editor,
  { expansion, followsExpansion, typedUnits }: PreviousEdit,
  next: PreviousEdit,
): void => {
  if (expansion !== null) {
    return revertExpansion(editor, expansion, (isReverted) => {
      if (!isReverted) deleteLastCharacter(editor);
    });
  }
  const { graphemes } = editor.environment.dependencies;
  const { length } = graphemes.getLast(editor.field.context.before);
  next.typedUnits = Math.max(0, typedUnits - length);
  next.followsExpansion = followsExpansion && typedUnits > 0;
  deleteLastCharacter(editor);
};

/**
 * Returns `side` in reading order. Repeated moves keep their direction, or else the
 * cursor would turn back where paragraphs of opposite directions meet.
 */
const resolveDirection = (
  { field }: Editor,
  { sideMove }: PreviousEdit,
  next: PreviousEdit,
  side: TextDirection,
): TextDirection => {
  if (side === "backward" || side === "forward") return side;
  if (sideMove?.side === side) {
    next.sideMove = sideMove;
    return sideMove.direction;
  }
  const isRightToLeft = isParagraphRightToLeft(getCursorContext(field));
  const forwardSide = isRightToLeft === true ? "left" : "right";
  const direction = side === forwardSide ? "forward" : "backward";
  if (isRightToLeft !== null) next.sideMove = { side, direction };
  return direction;
};

/** Unless it `selects`, a move by a character or a word only collapses a selection. */
const runMove = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  command: TextCommand,
  selects: boolean,
): void => {
  const { unit } = command;
  const { graphemes } = editor.environment.dependencies;
  const direction = resolveDirection(editor, previous, next, command.direction);
  const isForward = direction === "forward";
  const runMotion = (onComplete: Completion): void =>
    unit === "line"
      ? moveVertically(editor, direction, previous.goalColumn, next, onComplete)
      : moveAcross(
          editor,
          createMotion(graphemes, { ...command, direction }),
          onComplete,
        );

  if (selects) {
    return takeSelection(editor, isForward, () =>
      runMotion((crossed) => extendSelection(editor, crossed, !isForward)),
    );
  }
  const onlyCollapses =
    hasSelection(editor.field) && (unit === "character" || unit === "word");
  collapseSelection(editor, isForward, () => {
    if (!onlyCollapses) runMotion(() => {});
  });
};

export const runTextCommand = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  command: TextCommand,
  isRepeat: boolean,
  selects: boolean,
): void => {
  const { field } = editor;
  const { dependencies, host } = editor.environment;
  const { operation, unit, direction } = command;
  // Where words are not visible, a held Delete continues by characters.
  const isBackspace =
    operation === "delete" &&
    direction === "backward" &&
    (unit === "character" || (isRepeat && isTextHidden(field)));
  if (isBackspace) return runBackspace(editor, previous, next);

  const keyEvent =
    isTextHidden(field) && host.acceptsKeyEvents
      ? getHardwareKey(command)
      : null;
  if (keyEvent !== null) return sendKeyEvent(editor, keyEvent, selects);
  if (!requireReadableText(editor)) return;

  if (operation === "move") runMove(editor, previous, next, command, selects);
  else if (hasSelection(field)) removeSelection(editor);
  else eraseAcross(editor, createMotion(dependencies.graphemes, command));
};

/** Deletes the selection, or else what `count` presses of Delete word would. */
export const deleteWords = (editor: Editor, count: number): void => {
  const { dependencies, host } = editor.environment;
  if (count === 0) return;
  if (isTerminal(host)) {
    for (let index = 0; index < count; index += 1)
      sendKeyEvent(editor, { key: "w", ctrl: true, alt: false });
  } else if (hasSelection(editor.field)) {
    removeSelection(editor);
  } else if (requireReadableText(editor)) {
    eraseAcross(
      editor,
      createWordScanner(dependencies.graphemes, "backward", true, count),
    );
  }
};

/** Returns the known part of what `deleteWords` would remove, if it may be shown. */
export const getLastWords = (editor: Editor, count: number): string => {
  const { dependencies, host } = editor.environment;
  const { field } = editor;
  if (count === 0 || isPassword(host) || !field.isReadable) return "";
  if (hasSelection(field)) return getCompleteSelection(editor) ?? "";
  const { before } = field.context;
  const scanner = createWordScanner(
    dependencies.graphemes,
    "backward",
    true,
    count,
  );
  return before.slice(before.length - scanner.scan(before).length);
};
