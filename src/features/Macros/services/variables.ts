import { alignToCodePoint } from "@/records/characters";
import { CURSOR_MARK } from "@/schema/records";

import type { MacroDraft } from "./macroRecords";

interface Insertion extends Pick<MacroDraft, "expansion" | "variables"> {
  cursorIndex: number;
}

/** Inserts `markup` at the UTF-16 offset `cursorIndex`, and moves the cursor after it. */
export const insertMarkup = (
  { expansion, variables }: Pick<MacroDraft, "expansion" | "variables">,
  cursorIndex: number,
  markup: string,
): Insertion => {
  const index = alignToCodePoint(
    expansion,
    Math.min(cursorIndex, expansion.length),
  );
  // One cursor mark works without the option, which would give braces a meaning.
  const isFirstMark =
    markup === CURSOR_MARK && !expansion.includes(CURSOR_MARK);
  return {
    expansion: expansion.slice(0, index) + markup + expansion.slice(index),
    variables: variables || !isFirstMark,
    cursorIndex: index + markup.length,
  };
};
