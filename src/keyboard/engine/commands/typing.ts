import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  containsLineBreak,
  isLetterOrDigit,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";
import { CURSOR_MARK } from "@/records/macros";

import type { Environment } from "../environment";
import type { Editor } from "../field/editor";
import { beginUndoStep, eraseText, insertTypedText } from "../field/edits";
import type { Replacement } from "../field/history";
import { expandsMacros, usesDoubleSpace } from "../policy";
import type { EditAction, PreviousEdit } from "./action";
import {
  canRewriteText,
  expandMacro,
  findTrigger,
  type MacroIndex,
} from "./macros";
import { endsInCodeOrTable } from "./markdownSyntax";

/** A change to earlier text that a typed character causes. */
type Rewrite =
  | { type: "macro"; trigger: string; expansion: string }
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
  { text, isQuickSpace }: EditAction,
): Rewrite | null => {
  const { environment } = editor;
  const { dependencies, host, settings } = environment;
  const { before } = editor.field.context;
  if (!canRewriteText(editor)) return null;
  if (isQuickSpace && previous.lastCharacter === " ") {
    if (previous.hasAddedFullStop) return { type: "removeFullStop" };
    if (!previous.isInCodeBlock && canEndSentence(environment, before))
      return { type: "addFullStop" };
  }

  if (!expandsMacros(host, settings)) return null;
  const { graphemes } = dependencies;
  const trigger = findTrigger(
    graphemes,
    macros,
    before,
    previous.typedUnits,
    text,
  );
  if (trigger === null) return null;
  const expansion = macros.expansions.get(trigger) ?? "";
  // In a terminal, a line break would run the command.
  if (host.fieldKind === "terminal" && containsLineBreak(expansion))
    return null;
  return { type: "macro", trigger, expansion };
};

/** Returns the macro that a full stop fired, if `action` continues a name like `log.txt`. */
export const findFalseExpansion = (
  { expansion }: PreviousEdit,
  { command, text }: EditAction,
): Replacement | null =>
  expansion?.removed.endsWith(fullStop) &&
  command.type === "type" &&
  isLetterOrDigit(text)
    ? expansion
    : null;

export const typeCharacter = (
  editor: Editor,
  previous: PreviousEdit,
  next: PreviousEdit,
  character: string,
  rewrite: Rewrite | null,
): void => {
  if (startsUndoStep(previous.lastCharacter, character)) beginUndoStep(editor);
  next.lastCharacter = character;
  if (rewrite === null) {
    next.typedUnits = previous.typedUnits + character.length;
    return insertTypedText(editor, character);
  }
  switch (rewrite.type) {
    case "macro":
      if (rewrite.expansion.includes(CURSOR_MARK)) next.lastCharacter = "";
      next.expansion = expandMacro(
        editor,
        rewrite.trigger,
        rewrite.expansion,
        character,
      );
      return;
    case "addFullStop":
      next.hasAddedFullStop = true;
      return eraseText(editor, " ", () =>
        insertTypedText(editor, `${fullStop} `),
      );
    case "removeFullStop":
      return eraseText(editor, `${fullStop} `, () =>
        insertTypedText(editor, "   "),
      );
  }
};
