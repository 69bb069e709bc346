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
const OBJECT_REPLACEMENT_CHARACTER = "\ufffc";

const spansSentences = (text: string): boolean => {
  let followsTerminator = false;
  let followsSentence = false;
  for (const character of text) {
    if (isWhitespace(character)) {
      followsSentence ||= followsTerminator;
    } else if (followsSentence) {
      return true;
    } else {
      followsSentence = fullWidthSentenceEnds.includes(character);
      // Closing quotes and brackets belong to the sentence that they follow.
      followsTerminator =
        sentenceEnds.includes(character) ||
        (followsTerminator && isPunctuation(character));
    }
  }
  return false;
};

/** Returns the selected text, or null if part of it may be missing. */
export const getCompleteSelection = (editor: Editor): string | null => {
  const { selected } = editor.field.context;
  if (selected === null || selected.includes(OBJECT_REPLACEMENT_CHARACTER))
    return null;
  if (!editor.environment.host.truncatesSelection) return selected;
  return containsLineBreak(selected) || spansSentences(selected)
    ? null
    : selected;
};

/** Like `getCompleteSelection`, but shows a notice when it returns null. */
export const requireCompleteSelection = (editor: Editor): string | null => {
  const selected = getCompleteSelection(editor);
  if (selected === null) {
    editor.output.notice = editor.environment.host.truncatesSelection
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
