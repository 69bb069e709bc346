import { isInvisible, takeGraphemes } from "@/records/characters";
import { LIMITS } from "@/records/limits";
import { isValidKeyOutput } from "@/records/remaps";
import {
  hasUnpairedSurrogate,
  UNPAIRED_SURROGATE_MESSAGE,
} from "@/records/storableText";
import type { Graphemes } from "@/services/graphemes";

import type { KeyOutputs } from "./remapRecords";

/** The text of the editor's fields. */
interface RemapDraft {
  primary: string;
  longPress: string;
}

interface ParsedDraft {
  /** Null if a field has an error. */
  outputs: KeyOutputs | null;
  errors: Record<keyof RemapDraft, string | null>;
}

export const createDraft = (outputs: KeyOutputs): RemapDraft => ({
  primary: outputs.primary,
  longPress: outputs.longPress.join(" "),
});

/** Returns up to `maxCount` graphemes of `text`, skipping whitespace. */
const splitOutputs = (
  graphemes: Graphemes,
  text: string,
  maxCount: number,
): string[] =>
  text
    .trim()
    .split(/\s+/, maxCount)
    .flatMap((word) => takeGraphemes(graphemes, word, maxCount))
    .slice(0, maxCount);

const findCharacterError = (
  graphemes: Graphemes,
  outputs: string[],
): string | null => {
  if (outputs.some(hasUnpairedSurrogate))
    return `This ${UNPAIRED_SURROGATE_MESSAGE}.`;
  if (outputs.some(isInvisible))
    return "A key can't type an invisible character.";
  return outputs.every((output) => isValidKeyOutput(graphemes, output))
    ? null
    : "A character here has too many combining marks for a key.";
};

const findPrimaryError = (
  graphemes: Graphemes,
  outputs: string[],
): string | null => {
  if (outputs.length === 0) return "Enter one character. It can't be a space.";
  return (
    findCharacterError(graphemes, outputs) ??
    (outputs.length > 1
      ? "Enter only one character. For longer text, add a macro."
      : null)
  );
};

const findLongPressError = (
  graphemes: Graphemes,
  outputs: string[],
): string | null =>
  findCharacterError(graphemes, outputs) ??
  (outputs.length > LIMITS.longPressCount
    ? `Enter at most ${LIMITS.longPressCount} characters.`
    : null);

export const parseDraft = (
  graphemes: Graphemes,
  draft: RemapDraft,
): ParsedDraft => {
  // One grapheme past each limit is enough to detect an excess.
  const primaries = splitOutputs(graphemes, draft.primary, 2);
  const longPress = splitOutputs(
    graphemes,
    draft.longPress,
    LIMITS.longPressCount + 1,
  );
  const errors = {
    primary: findPrimaryError(graphemes, primaries),
    longPress: findLongPressError(graphemes, longPress),
  };
  const isValid = errors.primary === null && errors.longPress === null;
  return {
    outputs: isValid
      ? { primary: primaries[0], longPress: [...new Set(longPress)] }
      : null,
    errors,
  };
};
