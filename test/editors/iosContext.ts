import { EMPTY_FIELD_TEXT, type FieldText } from "@/keyboard/view/fieldText";

import { intlGraphemes } from "../standIns/graphemes";
import type { SimulatedField } from "./simulatedField";

const WINDOW_UNITS = 64;

/** Takes whole graphemes up to the window size, at least one. */
const takeWindow = (graphemes: string[]) => {
  let unitCount = 0;
  return graphemes.filter((grapheme, index) => {
    unitCount += grapheme.length;
    return index === 0 || unitCount <= WINDOW_UNITS;
  });
};

const takeLine = (graphemes: string[]) => {
  const end = graphemes.findIndex((grapheme) => /[\r\n]/.test(grapheme));
  return end < 0 ? graphemes : graphemes.slice(0, end);
};

const dropMiddleSentences = (selected: string) => {
  const sentences = selected.split(/(?<=[.!?]["')]*\s+|[\r\n])(?=\S)/);
  return sentences.length < 4 ? selected : sentences[0] + sentences.at(-1);
};

/** Returns the part of `field` that an iOS app shares with a keyboard. */
export const readIosContext = (field: SimulatedField): FieldText => {
  const { hidesText, contextSpansLines } = field.options;
  if (hidesText) return EMPTY_FIELD_TEXT;
  const preceding = takeWindow(
    intlGraphemes.split(field.before.slice(-2 * WINDOW_UNITS)).reverse(),
  );
  const following = takeWindow(
    intlGraphemes.split(field.after.slice(0, 2 * WINDOW_UNITS)),
  );
  const shared = contextSpansLines ? preceding : takeLine(preceding);
  return {
    // At the start of a line, only its line break is shared.
    before: shared.toReversed().join("") || (preceding[0] ?? ""),
    selected: dropMiddleSentences(field.selected),
    after: takeLine(following).join(""),
  };
};
