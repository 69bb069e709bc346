import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  getLastCodePoint,
  isPunctuation,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";
import { CURSOR_MARK, splitAtCursorMark } from "@/records/macros";
import type { Macro } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

import type { Editor } from "../field/editor";
import { eraseText, getPrecedingText } from "../field/edits";
import { invertReplacement, type Replacement } from "../field/history";
import { applyReplacement, insertAroundCursor } from "../field/replacements";
import { isTerminal } from "../policy";

/** Hash lookups keep a keystroke's cost independent of the macro count. */
export interface MacroIndex {
  expansions: Map<string, string>;
  /** Every prefix of every trigger that ends in a terminator. */
  prefixes: Set<string>;
  maxTriggerUnits: number;
}

const isTerminator = (character: string): boolean =>
  character === " " ||
  (isPunctuation(character) && !PUNCTUATION.nonTerminators.includes(character));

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

const endsAtBoundary = (graphemes: Graphemes, text: string): boolean => {
  const last = graphemes.getLast(text);
  if (!PUNCTUATION.joiners.includes(last)) return !isWordCharacter(last);
  const beforeJoiner = getLastCodePoint(text.slice(0, -last.length));
  return beforeJoiner === "" || isWhitespace(beforeJoiner);
};

/** Returns the longest trigger that was just typed, unless a longer may follow. */
export const findTrigger = (
  graphemes: Graphemes,
  { expansions, prefixes, maxTriggerUnits }: MacroIndex,
  before: string,
  typedUnits: number,
  terminator: string,
): string | null => {
  if (!isTerminator(terminator)) return null;
  const minStart =
    before.length - Math.min(before.length, typedUnits, maxTriggerUnits);
  let start = before.length;
  while (start > minStart && before[start - 1] !== " ") start -= 1;

  for (; start < before.length; start += 1) {
    const candidate = before.slice(start);
    const mayContinue =
      terminator !== " " && prefixes.has(candidate + terminator);
    if (!mayContinue && !expansions.has(candidate)) continue;
    if (endsAtBoundary(graphemes, before.slice(0, start)))
      return mayContinue ? null : candidate;
  }
  return null;
};

/** A terminal reports no text, so only there is typed text erased unconfirmed. */
export const canRewriteText = ({ environment, field }: Editor): boolean =>
  field.isReadable || isTerminal(environment.host);

/** `trigger` must precede the cursor. Returns what `revertExpansion` needs. */
export const expandMacro = (
  editor: Editor,
  trigger: string,
  expansion: string,
  terminator: string,
): Replacement => {
  const { context, position } = editor.field;
  let { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  if (expansion.includes(CURSOR_MARK)) afterCursor += terminator;
  else beforeCursor += terminator;

  eraseText(editor, trigger, () =>
    insertAroundCursor(editor, beforeCursor, afterCursor),
  );
  return {
    start: position - trigger.length,
    preceding: getPrecedingText(context.before.slice(0, -trigger.length)),
    removed: trigger + terminator,
    inserted: beforeCursor + afterCursor,
  };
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
