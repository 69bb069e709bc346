import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import {
  containsLineBreak,
  isPunctuation,
  isWhitespace,
} from "@/records/characters";

import type { KeyboardState } from "../state";

const { sentenceEnds, fullWidthSentenceEnds } = BLUEPRINT.punctuation;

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
export const getCompleteSelection = (state: KeyboardState): string | null => {
  const { selected } = state.field.context;
  if (selected === null || !state.host.truncatesSelection) return selected;
  return containsLineBreak(selected) || spansSentences(selected)
    ? null
    : selected;
};

/** Like `getCompleteSelection`, but shows a notice when it returns null. */
export const requireCompleteSelection = (
  state: KeyboardState,
): string | null => {
  const selected = getCompleteSelection(state);
  if (selected === null) {
    state.notice = state.host.truncatesSelection
      ? BLUEPRINT.notices.truncatedSelection
      : BLUEPRINT.notices.unreadableSelection;
  }
  return selected;
};
