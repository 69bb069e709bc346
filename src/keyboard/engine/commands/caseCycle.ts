import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import { isLetterOrDigit, isWordCharacter } from "@/records/characters";

import { eraseText, insertText, moveCursor } from "../field/edits";
import { hasSelection } from "../field/field";
import { createRunScanner, createWordScanner } from "../field/scanners";
import { requireCompleteSelection } from "../field/selection";
import { moveAcross } from "../field/traversal";
import type { Editor } from "../field/editor";
import type { CaseCycle, CaseForm } from "./action";

/** A mark belongs to the character before it, such as an emoji. */
const startsWord = (character: string): boolean =>
  isLetterOrDigit(character) || character === "_";

const continuesWord = (character: string): boolean =>
  isWordCharacter(character) || PUNCTUATION.apostrophes.includes(character);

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

const advanceCycle = (editor: Editor, { forms, index }: CaseCycle): void => {
  if (forms.length < 2) return;
  const nextIndex = (index + 1) % forms.length;
  if (!hasSelection(editor.field)) {
    moveCursor(editor, -forms[index].cursorOffset);
    eraseText(editor, forms[index].text);
  }
  insertText(editor, forms[nextIndex].text);
  moveCursor(editor, forms[nextIndex].cursorOffset);
  editor.previousEdit.caseCycle = { forms, index: nextIndex };
};

const cycleWordAtCursor = (editor: Editor): void => {
  const { graphemes } = editor.environment.dependencies;
  const wordRun = createRunScanner(graphemes, "right", isWordCharacter);
  moveAcross(editor, wordRun, (tail) =>
    moveAcross(editor, createWordScanner(graphemes, "left"), (crossed) => {
      const cursorIndex = crossed.length - tail.length;
      const word = crossed.slice(0, wordRun.scan(crossed).length);
      moveCursor(editor, cursorIndex);
      advanceCycle(editor, createCycle(word, Math.max(0, cursorIndex)));
    }),
  );
};

export const cycleCase = (editor: Editor, cycle: CaseCycle | null): void => {
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  if (cycle !== null) advanceCycle(editor, cycle);
  else if (selected === "") cycleWordAtCursor(editor);
  else advanceCycle(editor, createCycle(selected, selected.length));
};
