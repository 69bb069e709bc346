import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import {
  getLastCodePoint,
  isLineBreak,
  isWhitespace,
} from "@/records/characters";

import { runAfterReport } from "../field/batches";
import { collapseSelection } from "../field/collapse";
import type { TextContext } from "../field/context";
import type { Editor } from "../field/editor";
import { insertText } from "../field/edits";
import {
  applyMarkerEdits,
  insertAroundCursor,
  type MarkerEdit,
} from "../field/replacements";
import { requireCompleteSelection } from "../field/selection";
import { checkLineCount, countLeading, isBlank, splitLines } from "./lines";

const endsLine = (text: string): boolean => isLineBreak(getLastCodePoint(text));

/** Returns the line break that an insertion needs to start a line, if any. */
const getLeadingBreak = ({ before }: TextContext): string =>
  before === "" || endsLine(before) ? "" : "\n";

const getTrailingBreak = ({ after }: TextContext): string =>
  after === "" || isLineBreak(after) ? "" : "\n";

/** Markdown ignores a delimiter that has whitespace on its inner side. */
const listDelimiterEdits = (text: string, delimiter: string): MarkerEdit[] => {
  const edits: MarkerEdit[] = [];
  let lineStart = 0;
  for (const line of splitLines(text)) {
    if (!isBlank(line)) {
      let end = line.length;
      while (isWhitespace(line[end - 1])) end -= 1;
      for (const index of [countLeading(line, isWhitespace), end])
        edits.push({
          index: lineStart + index,
          removed: "",
          inserted: delimiter,
        });
    }
    lineStart += line.length;
  }
  return edits;
};

/** Puts `opening` before `selected`, and the cursor inside the text after it. */
const surroundSelection = (
  editor: Editor,
  selected: string,
  opening: string,
  beforeCursor: string,
  afterCursor: string,
): void => {
  const edits = [{ index: 0, removed: "", inserted: opening }];
  collapseSelection(editor, false, () =>
    applyMarkerEdits(editor, edits, selected.length, () =>
      runAfterReport(editor, () =>
        insertAroundCursor(editor, beforeCursor, afterCursor),
      ),
    ),
  );
};

export const wrapSelection = (editor: Editor, delimiter: string): void => {
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  if (selected === "") return insertAroundCursor(editor, delimiter, delimiter);
  if (isBlank(selected) || !checkLineCount(editor.output, selected)) return;
  const edits = listDelimiterEdits(selected, delimiter);
  collapseSelection(editor, false, () =>
    applyMarkerEdits(editor, edits, selected.length),
  );
};

export const insertLink = (editor: Editor): void => {
  const { linkStart, linkTarget, linkEnd } = MARKDOWN;
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  if (selected === "")
    insertAroundCursor(editor, linkStart, linkTarget + linkEnd);
  else surroundSelection(editor, selected, linkStart, linkTarget, linkEnd);
};

export const insertCodeBlock = (editor: Editor): void => {
  const { fence } = MARKDOWN;
  const selected = requireCompleteSelection(editor);
  if (selected === null) return;
  const opening = `${getLeadingBreak(editor.field.context)}${fence}\n`;
  const trailingBreak = getTrailingBreak(editor.field.context);
  if (selected === "")
    insertAroundCursor(editor, opening, `\n${fence}${trailingBreak}`);
  else if (endsLine(selected))
    surroundSelection(editor, selected, opening, fence, "\n");
  else
    surroundSelection(editor, selected, opening, `\n${fence}`, trailingBreak);
};

/** Without a blank line above it, a rule turns the text above into a heading. */
export const insertRule = (editor: Editor): void =>
  collapseSelection(editor, true, () =>
    runAfterReport(editor, () =>
      insertText(editor, getLeadingBreak(editor.field.context) + MARKDOWN.rule),
    ),
  );
