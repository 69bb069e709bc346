import { startsWithBlank } from "@/records/blankCharacters";
import { takeGraphemes } from "@/records/graphemeCount";
import { isValidKeyOutput } from "@/records/remapRules";
import {
  hasUnpairedSurrogate,
  UNPAIRED_SURROGATE_MESSAGE,
} from "@/records/storableText";
import { LIMITS } from "@/schema/limits";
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

interface FieldRule {
  maxCount: number;
  countError: string;
}

export const REMAP_FIELDS: Record<keyof RemapDraft, FieldRule> = {
  primary: {
    maxCount: 1,
    countError: "Enter only one character. For longer text, add a macro.",
  },
  longPress: {
    maxCount: LIMITS.longPressCount,
    countError: `Enter at most ${LIMITS.longPressCount} characters.`,
  },
};

const findOutputsError = (
  graphemes: Graphemes,
  outputs: string[],
  { maxCount, countError }: FieldRule,
): string | null => {
  if (outputs.some(startsWithBlank)) {
    return "A key can't type an invisible character.";
  }
  if (!outputs.every((output) => isValidKeyOutput(graphemes, output))) {
    return "A character here has too many combining marks for a key.";
  }
  return outputs.length > maxCount ? countError : null;
};

const parseField = (
  graphemes: Graphemes,
  text: string,
  rule: FieldRule,
): { outputs: string[]; error: string | null } => {
  // Checked first, because a native call can replace it with U+FFFD.
  if (hasUnpairedSurrogate(text)) {
    return { outputs: [], error: `This ${UNPAIRED_SURROGATE_MESSAGE}.` };
  }
  // One grapheme past the limit is enough to detect an excess.
  const outputs = splitOutputs(graphemes, text, rule.maxCount + 1);
  return { outputs, error: findOutputsError(graphemes, outputs, rule) };
};

export const parseDraft = (
  graphemes: Graphemes,
  draft: RemapDraft,
): ParsedDraft => {
  const primary = parseField(graphemes, draft.primary, REMAP_FIELDS.primary);
  const longPress = parseField(
    graphemes,
    draft.longPress,
    REMAP_FIELDS.longPress,
  );
  const errors = {
    primary:
      draft.primary.trim() === ""
        ? "Enter one character. It can't be a space."
        : primary.error,
    longPress: longPress.error,
  };
  if (errors.primary || errors.longPress) return { outputs: null, errors };
  return {
    outputs: {
      primary: primary.outputs[0],
      longPress: [...new Set(longPress.outputs)],
    },
    errors,
  };
};
