import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  getLastCodePoint,
  isLetterOrDigit,
  isPunctuation,
  isWhitespace,
  isWordCharacter,
} from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";
import type { Macro } from "@/schema/records";
import type { Graphemes } from "@/services/graphemes";

import { toLowerCase } from "../languages/casing";
import { applyLetterCase, LETTER_CASES, type LetterCase } from "./letterCase";

interface TriggerTable {
  macros: Map<string, Macro>;
  /** Every prefix of every trigger that ends in a terminator. */
  prefixes: Set<string>;
}

/** Hash lookups keep a keystroke's cost independent of the macro count. */
export interface MacroIndex {
  enabledMacros: Macro[];
  exact: TriggerTable;
  /** The macros with `propagateCase`, by their triggers in lower case. */
  folded: TriggerTable;
  /** The last code point of each immediate trigger, in lower case. */
  finalCharacters: Set<string>;
  maxTriggerUnits: number;
}

export interface MacroMatch {
  macro: Macro;
  letterCase: LetterCase;
  /** The part of the trigger that is in the field, before the cursor. */
  typedText: string;
  /** The character that fired the macro, or "" if it is part of the trigger. */
  terminator: string;
}

const isTerminator = (character: string): boolean =>
  character === " " ||
  (isPunctuation(character) && !PUNCTUATION.nonTerminators.includes(character));

/** In printable ASCII, only the lower case of "I" depends on the language. */
export const foldCase = (language: LanguageConfig, text: string): string => {
  if (!/\p{Lu}/u.test(text)) return text;
  return /[^ -HJ-~]/.test(text)
    ? toLowerCase(language, text)
    : text.toLowerCase();
};

const addToTable = (
  table: TriggerTable,
  trigger: string,
  macro: Macro,
): void => {
  table.macros.set(trigger, macro);
  let prefix = "";
  for (const character of trigger) {
    prefix += character;
    if (isTerminator(character)) table.prefixes.add(prefix);
  }
};

const addTrigger = (
  index: MacroIndex,
  language: LanguageConfig,
  trigger: string,
  macro: Macro,
): void => {
  index.maxTriggerUnits = Math.max(index.maxTriggerUnits, trigger.length);
  addToTable(index.exact, trigger, macro);
  if (macro.propagateCase)
    addToTable(index.folded, foldCase(language, trigger), macro);
  if (macro.immediate)
    index.finalCharacters.add(foldCase(language, getLastCodePoint(trigger)));
};

export const buildMacroIndex = (
  macros: Macro[],
  language: LanguageConfig,
): MacroIndex => {
  const index: MacroIndex = {
    enabledMacros: macros.filter((macro) => macro.enabled),
    exact: { macros: new Map(), prefixes: new Set() },
    folded: { macros: new Map(), prefixes: new Set() },
    finalCharacters: new Set(),
    maxTriggerUnits: 0,
  };
  for (const macro of index.enabledMacros) {
    addTrigger(index, language, macro.trigger, macro);
    // A pasted trigger can be decomposed, but the keys type composed accents.
    const composed = macro.trigger.normalize("NFC");
    if (composed !== macro.trigger)
      addTrigger(index, language, composed, macro);
  }
  return index;
};

/** Returns the macro that `text` names. An exact trigger precedes a propagated case. */
export const lookUpTrigger = (
  index: MacroIndex,
  language: LanguageConfig,
  text: string,
): MacroMatch | null => {
  const exactMacro = index.exact.macros.get(text);
  const macro = exactMacro ?? index.folded.macros.get(foldCase(language, text));
  if (macro === undefined) return null;
  const trigger =
    exactMacro === undefined ? macro.trigger.normalize("NFC") : text;
  const letterCase = LETTER_CASES.find(
    (candidate) => applyLetterCase(language, candidate, trigger) === text,
  );
  return letterCase === undefined
    ? null
    : { macro, letterCase, typedText: "", terminator: "" };
};

const startsTrigger = (
  index: MacroIndex,
  language: LanguageConfig,
  text: string,
): boolean =>
  index.exact.prefixes.has(text) ||
  index.folded.prefixes.has(foldCase(language, text));

const endsAtBoundary = (graphemes: Graphemes, text: string): boolean => {
  const last = graphemes.getLast(text);
  if (!PUNCTUATION.joiners.includes(last)) return !isWordCharacter(last);
  const beforeJoiner = getLastCodePoint(text.slice(0, -last.length));
  return beforeJoiner === "" || isWhitespace(beforeJoiner);
};

/**
 * Returns the macro that `character` fires after `before`, whose last `typedUnits`
 * were typed key by key. The longest trigger wins, even while it is incomplete.
 * With `followsExpansion`, a trigger such as `;a` needs no boundary before those units.
 */
export const findMacro = (
  index: MacroIndex,
  language: LanguageConfig,
  graphemes: Graphemes,
  before: string,
  typedUnits: number,
  followsExpansion: boolean,
  character: string,
): MacroMatch | null => {
  if (index.enabledMacros.length === 0) return null;
  const terminates = isTerminator(character);
  const finalCharacter = foldCase(language, getLastCodePoint(character));
  if (!terminates && !index.finalCharacters.has(finalCharacter)) return null;
  const minStart =
    before.length - Math.min(before.length, typedUnits, index.maxTriggerUnits);
  let start = before.length;
  while (start > minStart && before[start - 1] !== " ") start -= 1;

  const extendsTrigger = character !== " ";
  for (; start <= before.length; start += 1) {
    const needsBoundary =
      !followsExpansion ||
      start !== before.length - typedUnits ||
      isWordCharacter(graphemes.getFirst(before.slice(start) + character));
    // This spares most lookups; `endsAtBoundary` is the full test.
    if (needsBoundary && start > 0 && isLetterOrDigit(before[start - 1]))
      continue;
    const typedText = before.slice(start);
    const completed = extendsTrigger
      ? lookUpTrigger(index, language, typedText + character)
      : null;
    const mayContinue =
      completed !== null ||
      (extendsTrigger && startsTrigger(index, language, typedText + character));
    const terminated = terminates
      ? lookUpTrigger(index, language, typedText)
      : null;
    const isTerminated = terminated !== null && !terminated.macro.immediate;
    if (!mayContinue && !isTerminated) continue;
    if (needsBoundary && !endsAtBoundary(graphemes, before.slice(0, start)))
      continue;

    if (completed?.macro.immediate) return { ...completed, typedText };
    if (mayContinue || terminated === null) return null;
    return { ...terminated, typedText, terminator: character };
  }
  return null;
};
