import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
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
import type { KeyboardState } from "../state";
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

const endsAtBoundary = (state: KeyboardState, text: string): boolean => {
  const last = state.dependencies.graphemes.getLast(text);
  if (!BLUEPRINT.punctuation.joiners.includes(last))
    return !isWordCharacter(last);
  const beforeJoiner = getLastCodePoint(text.slice(0, -last.length));
  return beforeJoiner === "" || isWhitespace(beforeJoiner);
};

/** Returns the longest trigger that was just typed, unless a longer may follow. */
const findTrigger = (
  state: KeyboardState,
  typedUnits: number,
  terminator: string,
): string | null => {
  const { expansions, prefixes, maxTriggerUnits } = state.records.macros;
  const { before } = state.field.context;
  const minStart =
    before.length - Math.min(before.length, typedUnits, maxTriggerUnits);
  let start = before.length;
  while (start > minStart && before[start - 1] !== " ") start -= 1;

  for (; start < before.length; start += 1) {
    const candidate = before.slice(start);
    const mayContinue =
      terminator !== " " && prefixes.has(candidate + terminator);
    if (!mayContinue && !expansions.has(candidate)) continue;
    if (endsAtBoundary(state, before.slice(0, start)))
      return mayContinue ? null : candidate;
  }
  return null;
};

/** A terminal's cursor moves only by arrow keys, so delete cannot revert this. */
const insertAroundTerminalCursor = (
  state: KeyboardState,
  beforeCursor: string,
  afterCursor: string,
): void => {
  insertText(state, beforeCursor + afterCursor);
  const stepCount = state.dependencies.graphemes.split(afterCursor).length;
  for (let step = 0; step < stepCount; step += 1) {
    sendKeyEvent(state, { key: "left", ctrl: false, alt: false });
  }
};

/** Returns false, having changed nothing, if `terminator` fires no macro. */
export const expandMacro = (
  state: KeyboardState,
  typedUnits: number,
  terminator: string,
): boolean => {
  const { host, records } = state;
  if (!isTerminator(terminator) || !expandsMacros(host, records.settings))
    return false;
  const trigger = findTrigger(state, typedUnits, terminator);
  if (trigger === null) return false;
  const expansion = records.macros.expansions.get(trigger) ?? "";
  // In a terminal, a line break would run the command.
  if (host.fieldKind === "terminal" && containsLineBreak(expansion))
    return false;

  let { beforeCursor, afterCursor } = splitAtCursorMark(expansion);
  if (expansion.includes(CURSOR_MARK)) afterCursor += terminator;
  else beforeCursor += terminator;

  eraseText(state, trigger);
  if (isTerminal(host) && afterCursor !== "") {
    insertAroundTerminalCursor(state, beforeCursor, afterCursor);
  } else {
    insertAroundCursor(state, beforeCursor, afterCursor);
    state.memory.expansion = {
      typed: trigger + terminator,
      beforeCursor,
      afterCursor,
    };
  }
  return true;
};

export const revertExpansion = (
  state: KeyboardState,
  expansion: Expansion,
): void => {
  moveCursor(state, expansion.afterCursor.length);
  eraseText(state, expansion.beforeCursor + expansion.afterCursor);
  insertText(state, expansion.typed);
};
