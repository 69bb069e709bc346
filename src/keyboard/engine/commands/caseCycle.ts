import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import {
  isLetterOrDigit,
  isLineBreak,
  isWordCharacter,
} from "@/records/characters";
import type { LanguageConfig } from "@/schema/language";
import type { Graphemes } from "@/services/graphemes";

import { runAfterReport } from "../field/batches";
import { collapseSelection } from "../field/collapse";
import { runAfterHostConfirmation, runAfterRoundTrip } from "../field/cursor";
import type { Editor } from "../field/editor";
import {
  eraseText,
  getPrecedingText,
  insertText,
  keepRecoverableText,
} from "../field/edits";
import { getSelectionStart, hasSelection } from "../field/field";
import { getSelectedContext } from "../field/keptSelection";
import { prepareOverwrite } from "../field/removal";
import { applyReplacement, insertWholeText } from "../field/replacements";
import {
  continuesWord,
  createRunScanner,
  type Scanner,
} from "../field/scanners";
import {
  requireCompleteSelection,
  requireReadableText,
} from "../field/selection";
import { moveAcross, moveToPosition } from "../field/traversal";
import { capitalize, toLowerCase, toUpperCase } from "../languages/casing";
import type { CaseCycle, CaseForm, PreviousEdit } from "./action";

/** A mark belongs to the character before it, such as an emoji. */
const startsWord = (character: string): boolean =>
  isLetterOrDigit(character) || character === "_";

const toTitleCase = (language: LanguageConfig, lowerCase: string): string => {
  let result = "";
  let word = "";
  for (const character of lowerCase) {
    if (word === "" ? startsWord(character) : continuesWord(character)) {
      word += character;
    } else {
      result += capitalize(language, word) + character;
      word = "";
    }
  }
  return result + capitalize(language, word);
};

const listCases = (language: LanguageConfig, text: string): string[] => {
  const lowerCase = toLowerCase(language, text);
  return [
    lowerCase,
    toTitleCase(language, lowerCase),
    toUpperCase(language, text),
    text,
  ];
};

/** `cursorIndex` counts from the start of `original` and may lie past its end. */
export const createCycle = (
  language: LanguageConfig,
  start: number,
  preceding: string,
  original: string,
  cursorIndex: number,
): CaseCycle => {
  const texts = listCases(language, original);
  const heads =
    cursorIndex < original.length
      ? listCases(language, original.slice(0, cursorIndex))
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

/** Inserts `unitCount` characters and erases them. It aborts if they do not fit. */
const requireCapacity = (
  editor: Editor,
  unitCount: number,
  onConfirmed: () => void,
): void => {
  const filler = "X".repeat(unitCount);
  collapseSelection(editor, true, () =>
    runAfterReport(editor, () =>
      insertWholeText(editor, filler, () =>
        runAfterHostConfirmation(editor, () =>
          eraseText(editor, filler, onConfirmed),
        ),
      ),
    ),
  );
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
  if (forms.length < 2) return moveToPosition(editor, cursor);

  const { recoverableText } = editor;
  editor.mismatchNotice = EDIT_NOTICES.rejectedEdit;
  const finishStep = (): void => {
    // The old form stays recoverable unless the host accepts the new one.
    keepRecoverableText(editor, removed);
    runAfterReport(editor, () => {
      editor.recoverableText = recoverableText;
      editor.mismatchNotice = null;
      next.caseCycle = { ...cycle, index };
      moveToPosition(editor, cursor);
    });
  };
  const replaceForm = (): void =>
    applyReplacement(
      editor,
      { start, preceding, removed, inserted },
      (isApplied) => {
        if (isApplied) finishStep();
        else onMismatch();
      },
    );
  if (inserted.length > removed.length)
    requireCapacity(editor, inserted.length - removed.length, replaceForm);
  else if (hasSelection(editor.field)) insertText(editor, inserted, finishStep);
  else replaceForm();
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
        editor.environment.language,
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
  const { environment, field } = editor;
  const { before } = getSelectedContext(field);
  const start = getSelectionStart(field);
  const current =
    cycle ??
    createCycle(environment.language, start, before, selected, selected.length);
  if (selected !== "" && current.forms.length < 2) return;
  prepareOverwrite(editor, () =>
    runAfterRoundTrip(editor, () => {
      if (cycle === null && selected === "")
        return cycleWordAtCursor(editor, next);
      advanceCycle(editor, current, next, () =>
        cycleWordAtCursor(editor, next),
      );
    }),
  );
};
