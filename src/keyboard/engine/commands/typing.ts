import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  isLetterOrDigit,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";

import type { Environment } from "../environment";
import { saveCheckpoint } from "../field/checkpoints";
import type { Editor } from "../field/editor";
import { beginUndoStep, eraseText, insertTypedText } from "../field/edits";
import type { Replacement } from "../field/history";
import type { MacroIndex, MacroMatch } from "../macros/triggers";
import { usesDoubleSpace } from "../policy";
import type { EditAction, PreviousEdit } from "./action";
import { findActionMacro } from "./macroActions";
import { canRewriteText, expandMacro, prepareMacro } from "./macros";
import { endsInCodeOrTable } from "./markdownSyntax";

/** A change to earlier text that a typed character causes. */
type Rewrite =
  | { type: "macro"; match: MacroMatch }
  | { type: "addFullStop" }
  | { type: "removeFullStop" };

const { fullStop } = PUNCTUATION;

/** An undo step is a word with the punctuation and whitespace that follow it. */
const startsUndoStep = (previous: string, character: string): boolean =>
  previous === "" ||
  (isWhitespace(previous) && !isWhitespace(character)) ||
  (!isWordCharacter(previous) && isWordCharacter(character));

/** `before` ends with the first space of the pair. */
const canEndSentence = (
  { dependencies, host, settings }: Environment,
  before: string,
): boolean =>
  usesDoubleSpace(host, settings) &&
  isLetterOrDigit(dependencies.graphemes.getLast(before.slice(0, -1))) &&
  !(settings.layout === "markdown" && endsInCodeOrTable(before));

/** Returns null if `action` only inserts its character. */
export const findRewrite = (
  editor: Editor,
  macros: MacroIndex,
  previous: PreviousEdit,
  action: EditAction,
): Rewrite | null => {
  const { environment } = editor;
  const { before } = editor.field.context;
  if (!canRewriteText(editor)) return null;
  if (action.isQuickSpace && previous.lastCharacter === " ") {
    if (previous.hasAddedFullStop) return { type: "removeFullStop" };
    if (!previous.isInCodeBlock && canEndSentence(environment, before))
      return { type: "addFullStop" };
  }

  const match = findActionMacro(editor, macros, previous, action);
  return match === null ? null : { type: "macro", match };
};

/** Returns the macro that a full stop fired, if `action` continues a name like `log.txt`. */
export const findFalseExpansion = (
  { expansion, wasFiredByFullStop }: PreviousEdit,
  { command, text }: EditAction,
): Replacement | null =>
  wasFiredByFullStop && command.type === "type" && isWordCharacter(text)
    ? expansion
    : null;

const insertCharacter = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  character: string,
): void => {
  next.typedUnits = previous.typedUnits + character.length;
  next.followsExpansion = previous.followsExpansion;
  insertTypedText(editor, character);
};

const replaceTypedText = (
  editor: Editor,
  erased: string,
  inserted: string,
): void => {
  saveCheckpoint(editor, erased, inserted.length);
  eraseText(editor, erased, () => insertTypedText(editor, inserted));
};

const fireMacro = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  character: string,
  match: MacroMatch,
): void => {
  const prepared = prepareMacro(editor, match, previous.clipboardRead);
  if (prepared === null)
    return insertCharacter(editor, previous, next, character);
  const hasStop = prepared.parts.some((part) => part.type === "stop");
  next.lastCharacter = hasStop ? "" : match.terminator;
  next.followsExpansion = match.terminator === "";
  next.wasFiredByFullStop = match.terminator === fullStop;
  expandMacro(editor, prepared, character, (expansion) => {
    next.expansion = expansion;
  });
};

export const typeCharacter = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  character: string,
  rewrite: Rewrite | null,
): void => {
  if (startsUndoStep(previous.lastCharacter, character)) beginUndoStep(editor);
  next.lastCharacter = character;
  if (rewrite === null)
    return insertCharacter(editor, previous, next, character);
  switch (rewrite.type) {
    case "macro":
      return fireMacro(editor, previous, next, character, rewrite.match);
    case "addFullStop":
      next.hasAddedFullStop = true;
      return replaceTypedText(editor, " ", `${fullStop} `);
    case "removeFullStop":
      return replaceTypedText(editor, `${fullStop} `, "   ");
  }
};
