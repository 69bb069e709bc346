import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  isLetterOrDigit,
  isLineBreak,
  isWordCharacter,
} from "@/records/characters";
import type { Graphemes } from "@/services/graphemes";

import { runAfterReport } from "../field/batches";
import { runAfterRoundTrip } from "../field/cursor";
import type { Editor } from "../field/editor";
import {
  getPrecedingText,
  insertText,
  keepRecoverableText,
} from "../field/edits";
import { hasSelection } from "../field/field";
import { applyReplacement } from "../field/replacements";
import { createRunScanner, type Scanner } from "../field/scanners";
import {
  requireCompleteSelection,
  requireReadableText,
} from "../field/selection";
import { moveAcross, moveToPosition } from "../field/traversal";
import type { CaseCycle, CaseForm, PreviousEdit } from "./action";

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
const createCycle = (
  start: number,
  preceding: string,
  original: string,
  cursorIndex: number,
): CaseCycle => {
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
  const index = forms.findIndex((form) => form.text === original);
  return { start, preceding: getPrecedingText(preceding), forms, index };
};

const advanceCycle = (
  editor: Editor,
  cycle: CaseCycle,
  next: PreviousEdit,
  onMismatch: () => void = () => {},
): void => {
  const { start, preceding, forms } = cycle;
  const index = (cycle.index + 1) % forms.length;
  const removed = forms[cycle.index].text;
  const { text: inserted, cursorOffset } = forms[index];
  const cursor = start + inserted.length + cursorOffset;
  if (forms.length < 2) {
    if (!hasSelection(editor.field)) moveToPosition(editor, cursor);
    return;
  }

  const { recoverableText } = editor;
  const finishStep = (): void => {
    // The old form stays recoverable unless the host accepts the new one.
    keepRecoverableText(editor, removed);
    runAfterReport(editor, () => {
      editor.recoverableText = recoverableText;
      next.caseCycle = { ...cycle, index };
      moveToPosition(editor, cursor);
    });
  };
  if (hasSelection(editor.field))
    return insertText(editor, inserted, finishStep);
  applyReplacement(
    editor,
    { start, preceding, removed, inserted },
    (isApplied) => {
      if (isApplied) finishStep();
      else onMismatch();
    },
  );
};

/** Crosses separators within the line, then one word with its apostrophes. */
const createPreviousWordScanner = (graphemes: Graphemes): Scanner => {
  let isInsideWord = false;
  return createRunScanner(graphemes, "backward", (grapheme) => {
    isInsideWord ||= isWordCharacter(grapheme);
    return isInsideWord ? continuesWord(grapheme) : !isLineBreak(grapheme);
  });
};

const cycleWordAtCursor = (editor: Editor, next: PreviousEdit): void => {
  const { field } = editor;
  const { graphemes } = editor.environment.dependencies;
  const origin = field.position;
  const wordScanner = createRunScanner(graphemes, "forward", continuesWord);
  moveAcross(editor, wordScanner, () =>
    moveAcross(editor, createPreviousWordScanner(graphemes), (crossed) => {
      // Quotes around the word have no case, so they can be part of it.
      const word = crossed.slice(0, wordScanner.scan(crossed).length);
      const { context, position } = field;
      const cycle = createCycle(
        position,
        context.before,
        word,
        origin - position,
      );
      advanceCycle(editor, cycle, next);
    }),
  );
};

/** The round trip keeps it from retyping a word that the app has just sent. */
export const cycleCase = (
  editor: Editor,
  cycle: CaseCycle | null,
  next: PreviousEdit,
): void => {
  if (!requireReadableText(editor)) return;
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  const { context, position } = editor.field;
  runAfterRoundTrip(editor, () => {
    if (cycle === null && selected === "")
      return cycleWordAtCursor(editor, next);
    advanceCycle(
      editor,
      cycle ?? createCycle(position, context.before, selected, selected.length),
      next,
      () => cycleWordAtCursor(editor, next),
    );
  });
};
