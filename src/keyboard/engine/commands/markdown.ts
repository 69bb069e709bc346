import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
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
import type { Editor } from "../field/editor";
import { countLeading, isBlank, splitLines } from "./lines";

const endsLine = (text: string): boolean => isLineBreak(getLastCodePoint(text));

/** Returns the line break that an insertion needs to start a line, if any. */
const getLeadingBreak = (editor: Editor): string => {
  const { before } = editor.field.context;
  return before === "" || endsLine(before) ? "" : "\n";
};

const getTrailingBreak = (editor: Editor): string => {
  const { after } = editor.field.context;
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

export const wrapSelection = (editor: Editor, delimiter: string): void => {
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  if (selected === "") {
    insertAroundCursor(editor, delimiter, delimiter);
  } else if (!isBlank(selected)) {
    insertText(
      editor,
      splitLines(selected)
        .map((line) => wrapLine(line, delimiter))
        .join(""),
    );
  }
};

export const insertLink = (editor: Editor): void => {
  const { linkStart, linkTarget, linkEnd } = MARKDOWN;
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  if (selected === "")
    insertAroundCursor(editor, linkStart, linkTarget + linkEnd);
  else insertAroundCursor(editor, linkStart + selected + linkTarget, linkEnd);
};

export const insertCodeBlock = (editor: Editor): void =>
  runAfterReport(editor.field, () => {
    const selected = requireCompleteSelection(editor);
    if (selected === null) return;
    const opening = `${getLeadingBreak(editor)}${MARKDOWN.fence}\n`;
    const closing = `\n${MARKDOWN.fence}`;
    if (selected === "") {
      insertAroundCursor(editor, opening, closing + getTrailingBreak(editor));
    } else if (endsLine(selected)) {
      insertAroundCursor(editor, opening + selected + MARKDOWN.fence, "\n");
    } else {
      insertAroundCursor(
        editor,
        opening + selected + closing,
        getTrailingBreak(editor),
      );
    }
  });

export const insertRule = (editor: Editor): void => {
  collapseSelection(editor, true);
  // Without a blank line above it, a rule turns the text above into a heading.
  runAfterReport(editor.field, () =>
    insertText(editor, getLeadingBreak(editor) + MARKDOWN.rule),
  );
};
