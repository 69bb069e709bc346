import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  containsLineBreak,
  getLastCodePoint,
  isPunctuation,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";
import { CURSOR_MARK, type Macro, splitAtCursorMark } from "@/records/macros";

import {
  eraseText,
  insertAroundCursor,
  insertText,
  moveCursor,
} from "../field/edits";
import { expandsMacros, isTerminal } from "../policy";
import type { Editor } from "../field/editor";
import type { Expansion } from "./action";
import { sendKeyEvent } from "./keyEvents";

/** Hash lookups keep a keystroke's cost independent of the macro count. */
export interface MacroIndex {
  expansions: Map<string, string>;
  /** Every prefix of every trigger that ends in a terminator. */
  prefixes: Set<string>;
  maxTriggerUnits: number;
}

const isTerminator = (character: string): boolean =>
  character === " " || (isPunctuation(character) && character !== "_");

const addTrigger = (
  index: MacroIndex,
  trigger: string,
  expansion: string,
): void => {
  index.expansions.set(trigger, expansion);
  index.maxTriggerUnits = Math.max(index.maxTriggerUnits, trigger.length);
  let prefix = "";
  for (const character of trigger) {
    prefix += character;
    if (isTerminator(character)) index.prefixes.add(prefix);
  }
};

export const buildMacroIndex = (macros: Macro[]): MacroIndex => {
  const index: MacroIndex = {
    expansions: new Map(),
    prefixes: new Set(),
    maxTriggerUnits: 0,
  };
  for (const { trigger, expansion, enabled } of macros) {
    if (!enabled) continue;
    addTrigger(index, trigger, expansion);
    // A pasted trigger can be decomposed, but the keys type composed accents.
    const composed = trigger.normalize("NFC");
    if (composed !== trigger) addTrigger(index, composed, expansion);
  }
  return index;
};

const endsAtBoundary = (editor: Editor, text: string): boolean => {
  const last = editor.environment.dependencies.graphemes.getLast(text);
  if (!PUNCTUATION.joiners.includes(last)) return !isWordCharacter(last);
  const beforeJoiner = getLastCodePoint(text.slice(0, -last.length));
  return beforeJoiner === "" || isWhitespace(beforeJoiner);
};

/** Returns the longest trigger that was just typed, unless a longer may follow. */
const findTrigger = (
  editor: Editor,
  typedUnits: number,
  terminator: string,
): string | null => {
  const { expansions, prefixes, maxTriggerUnits } = editor.macros;
  const { before } = editor.field.context;
  const minStart =
    before.length - Math.min(before.length, typedUnits, maxTriggerUnits);
  let start = before.length;
  while (start > minStart && before[start - 1] !== " ") start -= 1;

  for (; start < before.length; start += 1) {
    const candidate = before.slice(start);
    const mayContinue =
      terminator !== " " && prefixes.has(candidate + terminator);
    if (!mayContinue && !expansions.has(candidate)) continue;
    if (endsAtBoundary(editor, before.slice(0, start)))
      return mayContinue ? null : candidate;
  }
  return null;
};

/** A terminal's cursor moves only by arrow keys, so delete cannot revert this. */
const insertAroundTerminalCursor = (
  editor: Editor,
  beforeCursor: string,
  afterCursor: string,
): void => {
  insertText(editor, beforeCursor + afterCursor);
  const stepCount =
    editor.environment.dependencies.graphemes.split(afterCursor).length;
  for (let step = 0; step < stepCount; step += 1) {
    sendKeyEvent(editor, { key: "left", ctrl: false, alt: false });
  }
};

/** Returns false, having changed nothing, if `terminator` fires no macro. */
export const expandMacro = (
  editor: Editor,
  typedUnits: number,
  terminator: string,
): boolean => {
  const { host, settings } = editor.environment;
  if (!isTerminator(terminator) || !expandsMacros(host, settings)) return false;
  const trigger = findTrigger(editor, typedUnits, terminator);
  if (trigger === null) return false;
  const expansion = editor.macros.expansions.get(trigger) ?? "";
  // In a terminal, a line break would run the command.
  if (host.fieldKind === "terminal" && containsLineBreak(expansion))
    return false;

  let { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  if (expansion.includes(CURSOR_MARK)) afterCursor += terminator;
  else beforeCursor += terminator;

  eraseText(editor, trigger);
  if (isTerminal(host) && afterCursor !== "") {
    insertAroundTerminalCursor(editor, beforeCursor, afterCursor);
  } else {
    insertAroundCursor(editor, beforeCursor, afterCursor);
    editor.previousEdit.expansion = {
      typed: trigger + terminator,
      beforeCursor,
      afterCursor,
    };
  }
  return true;
};

export const revertExpansion = (editor: Editor, expansion: Expansion): void => {
  moveCursor(editor, expansion.afterCursor.length);
  eraseText(editor, expansion.beforeCursor + expansion.afterCursor);
  insertText(editor, expansion.typed);
};
