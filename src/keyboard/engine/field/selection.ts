import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import {
  containsLineBreak,
  isPunctuation,
  isWhitespace,
} from "@/records/characters";

import type { Editor } from "./editor";

const { sentenceEnds, fullWidthSentenceEnds } = PUNCTUATION;

/** Stands for an attachment, such as an image, which cannot be retyped. */
export const OBJECT_REPLACEMENT_CHARACTER = "\ufffc";

/** Returns the index of each sentence of `text` but the first. */
export const listSentenceStarts = (text: string): number[] => {
  const starts: number[] = [];
  let index = 0;
  let followsTerminator = false;
  let followsSentence = false;
  for (const character of text) {
    if (isWhitespace(character)) {
      followsSentence ||= followsTerminator;
    } else {
      if (followsSentence) starts.push(index);
      followsSentence = fullWidthSentenceEnds.includes(character);
      // Closing quotes and brackets belong to the sentence that they follow.
      followsTerminator =
        sentenceEnds.includes(character) ||
        (followsTerminator && isPunctuation(character));
    }
    index += character.length;
  }
  return starts;
};

const mayBeTruncated = ({ environment, field }: Editor): boolean =>
  environment.host.truncatesSelection && field.keptSelection === null;

/** Returns the selected text, or null if part of it may be missing. */
export const getCompleteSelection = (editor: Editor): string | null => {
  const { context, keptSelection } = editor.field;
  const selected =
    context.selected === "" ? (keptSelection?.text ?? "") : context.selected;
  if (selected === null || selected.includes(OBJECT_REPLACEMENT_CHARACTER))
    return null;
  if (!mayBeTruncated(editor)) return selected;
  return containsLineBreak(selected) || listSentenceStarts(selected).length > 0
    ? null
    : selected;
};

/** Like `getCompleteSelection`, but shows a notice when it returns null. */
export const requireCompleteSelection = (editor: Editor): string | null => {
  const selected = getCompleteSelection(editor);
  if (selected === null) {
    editor.output.notice = mayBeTruncated(editor)
      ? EDIT_NOTICES.truncatedSelection
      : EDIT_NOTICES.unreadableSelection;
  }
  return selected;
};

/** Returns false, with a notice, if the host does not report its text. */
export const requireReadableText = ({ field, output }: Editor): boolean => {
  if (!field.isReadable) output.notice = EDIT_NOTICES.unreadableText;
  return field.isReadable;
};
