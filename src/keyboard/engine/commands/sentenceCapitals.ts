import { PUNCTUATION } from "@/keyboard/config/parameters/editing";
import { SENTENCE_GAP } from "@/keyboard/config/parameters/sentences";
import { isLineBreak, isWhitespace } from "@/records/characters";

import type { TextContext } from "../field/context";
import type { Editor } from "../field/editor";
import { getSelectedContext } from "../field/keptSelection";
import { usesAutoCapitals } from "../policy";
import type { PreviousEdit } from "./action";
import { endsInCodeOrTable } from "./markdownSyntax";

const isAtSentenceStart = ({ before, reachesStart }: TextContext): boolean => {
  const { openers, separators } = SENTENCE_GAP;
  let end = before.length;
  while (end > 0 && openers.includes(before[end - 1])) end -= 1;
  if (end > 0 && !isWhitespace(before[end - 1])) return false;
  for (; end > 0; end -= 1) {
    const unit = before[end - 1];
    if (isLineBreak(unit)) return true;
    if (isWhitespace(unit) || separators.includes(unit)) continue;
    // As in "e.g." and "...".
    const isAbbreviation =
      unit === PUNCTUATION.fullStop && end > 2 && before[end - 3] === unit;
    return PUNCTUATION.sentenceEnds.includes(unit) && !isAbbreviation;
  }
  return reachesStart;
};

/**
 * Returns whether `autoCapitals` arms Shift, or null to leave it as it is. It
 * decides once per edit, when the text is known, so Shift can cancel the capital.
 */
export const decideCapital = (
  { environment, field }: Editor,
  previous: PreviousEdit,
): boolean | null => {
  const { host, language, settings } = environment;
  const context = getSelectedContext(field);
  if (!usesAutoCapitals(host, settings) || !language.hasCapitals) {
    // A quick setting or another language withdraws an earlier decision.
    const wasDecided = previous.isCapitalDecided;
    previous.isCapitalDecided = false;
    return wasDecided ? false : null;
  }
  // An editor that hides its text looks empty after every key.
  const isAtTextStart =
    context.reachesStart && (field.hasReportedText || field.position === 0);
  if (previous.isCapitalDecided || (context.before === "" && !isAtTextStart))
    return null;
  previous.isCapitalDecided = true;
  return (
    !previous.isInCodeBlock &&
    isAtSentenceStart(context) &&
    // The letter stands for the one to come.
    !endsInCodeOrTable(`${context.before}a`)
  );
};
