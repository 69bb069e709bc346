import { BLUEPRINT } from "@/keyboard/blueprint/blueprint";
import {
  getLastCodePoint,
  isLineBreak,
  isWhitespace,
} from "@/records/characters";

import {
  collapseSelection,
  insertAroundCursor,
  insertText,
} from "../field/edits";
import { runAfterReport } from "../field/field";
import { requireCompleteSelection } from "../field/selection";
import type { KeyboardState } from "../state";
import { countLeading, isBlank, splitLines } from "./lines";

const { markdown } = BLUEPRINT;

const endsLine = (text: string): boolean => isLineBreak(getLastCodePoint(text));

/** Returns the line break that an insertion needs to start a line, if any. */
const getLeadingBreak = (state: KeyboardState): string => {
  const { before } = state.field.context;
  return before === "" || endsLine(before) ? "" : "\n";
};

const getTrailingBreak = (state: KeyboardState): string => {
  const { after } = state.field.context;
  return after === "" || isLineBreak(after) ? "" : "\n";
};

/** Markdown ignores a delimiter that has whitespace on its inner side. */
const wrapLine = (line: string, delimiter: string): string => {
  if (isBlank(line)) return line;
  const start = countLeading(line, isWhitespace);
  let end = line.length;
  while (isWhitespace(line[end - 1])) end -= 1;
  return (
    line.slice(0, start) +
    delimiter +
    line.slice(start, end) +
    delimiter +
    line.slice(end)
  );
};

export const wrapSelection = (
  state: KeyboardState,
  delimiter: string,
): void => {
  const selected = requireCompleteSelection(state);
  if (selected === null) return;
  if (selected === "") {
    insertAroundCursor(state, delimiter, delimiter);
  } else if (!isBlank(selected)) {
    insertText(
      state,
      splitLines(selected)
        .map((line) => wrapLine(line, delimiter))
        .join(""),
    );
  }
};

export const insertLink = (state: KeyboardState): void => {
  const { linkStart, linkTarget, linkEnd } = markdown;
  const selected = requireCompleteSelection(state);
  if (selected === null) return;
  if (selected === "")
    insertAroundCursor(state, linkStart, linkTarget + linkEnd);
  else insertAroundCursor(state, linkStart + selected + linkTarget, linkEnd);
};

export const insertCodeBlock = (state: KeyboardState): void =>
  runAfterReport(state.field, () => {
    const selected = requireCompleteSelection(state);
    if (selected === null) return;
    const opening = `${getLeadingBreak(state)}${markdown.fence}\n`;
    const closing = `\n${markdown.fence}`;
    if (selected === "") {
      insertAroundCursor(state, opening, closing + getTrailingBreak(state));
    } else if (endsLine(selected)) {
      insertAroundCursor(state, opening + selected + markdown.fence, "\n");
    } else {
      insertAroundCursor(
        state,
        opening + selected + closing,
        getTrailingBreak(state),
      );
    }
  });

export const insertRule = (state: KeyboardState): void => {
  collapseSelection(state, true);
  // Without a blank line above it, a rule turns the text above into a heading.
  runAfterReport(state.field, () =>
    insertText(state, getLeadingBreak(state) + markdown.rule),
  );
};
