import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import { isLetterOrDigit, isWordCharacter } from "@/records/characters";

import { eraseText, insertText, moveCursor } from "../field/edits";
import { hasSelection } from "../field/field";
import { createRunScanner, createWordScanner } from "../field/scanners";
import { requireCompleteSelection } from "../field/selection";
import { moveAcross } from "../field/traversal";
import type { KeyboardState } from "../state";
import type { CaseCycle, CaseForm } from "./action";

/** A mark belongs to the character before it, such as an emoji. */
const startsWord = (character: string): boolean =>
  isLetterOrDigit(character) || character === "_";

const continuesWord = (character: string): boolean =>
  isWordCharacter(character) ||
  BLUEPRINT.punctuation.apostrophes.includes(character);

const capitalizeWord = (word: string): string => {
  const [first = ""] = word;
  // Lower-casing the whole word keeps the context that a final sigma needs.
  return (
    first.toUpperCase() + word.toLowerCase().slice(first.toLowerCase().length)
  );
};

const toTitleCase = (text: string): string => {
  let result = "";
  let word = "";
  for (const character of text) {
    if (word === "" ? startsWord(character) : continuesWord(character)) {
      word += character;
    } else {
      result += capitalizeWord(word) + character;
      word = "";
    }
  }
  return result + capitalizeWord(word);
};

const listCases = (text: string): string[] => [
  text.toLowerCase(),
  toTitleCase(text),
  text.toUpperCase(),
  text,
];

/** `cursorIndex` counts from the start of `original` and may lie past its end. */
const createCycle = (original: string, cursorIndex: number): CaseCycle => {
  const texts = listCases(original);
  const heads =
    cursorIndex < original.length
      ? listCases(original.slice(0, cursorIndex))
      : texts;
  const gapUnits = Math.max(0, cursorIndex - original.length);
  const forms: CaseForm[] = texts
    .map((text, index) => ({
      text,
      cursorOffset: heads[index].length - text.length + gapUnits,
    }))
    .filter((form, index) => texts.indexOf(form.text) === index);
  return { forms, index: forms.findIndex((form) => form.text === original) };
};

const advanceCycle = (
  state: KeyboardState,
  { forms, index }: CaseCycle,
): void => {
  if (forms.length < 2) return;
  const nextIndex = (index + 1) % forms.length;
  if (!hasSelection(state.field)) {
    moveCursor(state, -forms[index].cursorOffset);
    eraseText(state, forms[index].text);
  }
  insertText(state, forms[nextIndex].text);
  moveCursor(state, forms[nextIndex].cursorOffset);
  state.memory.caseCycle = { forms, index: nextIndex };
};

const cycleWordAtCursor = (state: KeyboardState): void => {
  const { graphemes } = state.dependencies;
  const wordRun = createRunScanner(graphemes, "right", isWordCharacter);
  moveAcross(state, wordRun, (tail) =>
    moveAcross(state, createWordScanner(graphemes, "left"), (crossed) => {
      const cursorIndex = crossed.length - tail.length;
      const word = crossed.slice(0, wordRun.scan(crossed).length);
      moveCursor(state, cursorIndex);
      advanceCycle(state, createCycle(word, Math.max(0, cursorIndex)));
    }),
  );
};

export const cycleCase = (
  state: KeyboardState,
  cycle: CaseCycle | null,
): void => {
  const selected = requireCompleteSelection(state);
  if (selected === null) return;
  if (cycle !== null) advanceCycle(state, cycle);
  else if (selected === "") cycleWordAtCursor(state);
  else advanceCycle(state, createCycle(selected, selected.length));
};
