import { MACRO_NOTICES } from "@/keyboard/config/parameters/macros";
import { containsLineBreak } from "@/records/characters";
import { readMacroParts } from "@/records/macros";
import type { TemplatePart } from "@/schema/template";

import { type Environment, getEpochMs } from "../environment";
import { runAfterReport } from "../field/batches";
import { saveCheckpoint } from "../field/checkpoints";
import type { TextContext } from "../field/context";
import { moveCursor } from "../field/cursor";
import type { Editor } from "../field/editor";
import {
  eraseSelection,
  eraseText,
  getPrecedingText,
  insertTypedText,
} from "../field/edits";
import { getSelectionStart, hasSelection } from "../field/field";
import { invertReplacement, type Replacement } from "../field/history";
import { getSelectedContext } from "../field/keptSelection";
import {
  applyReplacement,
  insertAroundCursor,
  insertWithStops,
} from "../field/replacements";
import { createLineScanner, getLastLine } from "../field/scanners";
import { moveAcross } from "../field/traversal";
import { type LineFormat, renderParts } from "../macros/rendering";
import type { MacroMatch } from "../macros/triggers";
import { isTerminal } from "../policy";
import type { ClipboardRead } from "./action";
import { trimTrailingLineBreaks } from "./clipboard";
import { countIndent } from "./lines";

/** A macro that nothing keeps from firing. */
export interface PreparedMacro extends MacroMatch {
  parts: TemplatePart[];
  clipboardText: string;
}

/** A terminal reports no text, so only there is typed text erased unconfirmed. */
export const canRewriteText = ({ environment, field }: Editor): boolean =>
  field.isReadable || isTerminal(environment.host);

export const usesClipboard = (parts: TemplatePart[]): boolean =>
  parts.some((part) => part.type === "clipboard");

const findClipboardNotice = (
  { host }: Environment,
  read: ClipboardRead | null,
): string | null => {
  if (!host.hasFullAccess) return MACRO_NOTICES.noFullAccess;
  if (read === null || read.text === null)
    return MACRO_NOTICES.unreadableClipboard;
  return read.text === "" ? MACRO_NOTICES.emptyClipboard : null;
};

/** Returns null, with a notice, if the macro must not fire. */
export const prepareMacro = (
  { environment, output }: Editor,
  match: MacroMatch,
  clipboardRead: ClipboardRead | null,
): PreparedMacro | null => {
  const parts = readMacroParts(match.macro);
  if (parts === null) {
    output.notice = MACRO_NOTICES.staleTemplate;
    return null;
  }
  let notice = usesClipboard(parts)
    ? findClipboardNotice(environment, clipboardRead)
    : null;
  let clipboardText = clipboardRead?.text ?? "";
  if (environment.host.fieldKind === "terminal") {
    clipboardText = trimTrailingLineBreaks(clipboardText);
    if (containsLineBreak(match.macro.expansion + clipboardText))
      notice = MACRO_NOTICES.terminalLineBreak;
  }
  if (notice === null) return { ...match, parts, clipboardText };
  output.notice = notice;
  return null;
};

/** Returns the current line up to the cursor, or null if its start is unknown. */
const findCurrentLine = ({
  before,
  reachesStart,
}: TextContext): string | null => {
  const line = getLastLine(before);
  return line.length < before.length || reachesStart ? line : null;
};

const getLineFormat = (context: TextContext): LineFormat => {
  const line = findCurrentLine(context) ?? "";
  return {
    lineBreak: (context.before + context.after).includes("\r\n")
      ? "\r\n"
      : "\n",
    indent: line.slice(0, countIndent(line)),
  };
};

/** `trigger` must precede the cursor. Returns the inserted text. */
const replaceTrigger = (
  editor: Editor,
  prepared: PreparedMacro,
  trigger: string,
): string => {
  const { environment, field } = editor;
  const { language, utcOffsetMinutes } = environment;
  const { macro, parts, letterCase, clipboardText, terminator } = prepared;
  const segments = renderParts(parts, {
    language,
    letterCase,
    clock: { epochMs: getEpochMs(environment), utcOffsetMinutes },
    clipboardText,
    lineFormat: macro.variables
      ? getLineFormat(getSelectedContext(field))
      : null,
  });
  segments[segments.length - 1] += terminator;
  const inserted = segments.join("");
  saveCheckpoint(editor, trigger, inserted.length);
  eraseText(editor, trigger, () => {
    if (macro.variables) insertWithStops(editor, segments);
    else insertAroundCursor(editor, segments[0], segments.slice(1).join(""));
  });
  return inserted;
};

/**
 * `character` fired the macro and is not in the field yet; it is "" for a picked
 * macro. `onExpanded` receives what `revertExpansion` needs.
 */
export const expandMacro = (
  editor: Editor,
  prepared: PreparedMacro,
  character: string,
  onExpanded: (expansion: Replacement) => void = () => {},
): void => {
  const { field } = editor;
  const { macro, typedText } = prepared;
  const context = getSelectedContext(field);
  const { before } = context;
  const start = getSelectionStart(field) - typedText.length;
  const preceding = getPrecedingText(
    before.slice(0, before.length - typedText.length),
  );
  const removed = typedText + character;
  const expandTrigger = (trigger: string): void =>
    onExpanded({
      start,
      preceding,
      removed,
      inserted: replaceTrigger(editor, prepared, trigger),
    });

  const needsLineStart =
    macro.variables &&
    containsLineBreak(macro.expansion) &&
    findCurrentLine(context) === null;
  if (!needsLineStart || !field.isReadable) return expandTrigger(typedText);
  // The character goes first, so that it stays if the traversal aborts.
  insertTypedText(editor, character);
  if (hasSelection(field)) eraseSelection(editor);
  moveAcross(editor, createLineScanner("backward"), (line) =>
    moveCursor(editor, line.length, () =>
      runAfterReport(editor, () => expandTrigger(removed)),
    ),
  );
};

export const revertExpansion = (
  editor: Editor,
  expansion: Replacement,
  onComplete: (isReverted: boolean) => void,
): void => {
  if (canRewriteText(editor))
    applyReplacement(editor, invertReplacement(expansion), onComplete);
  else onComplete(false);
};
