import { EDIT_NOTICES } from "@/keyboard/config/parameters/editNotices";
import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { isWhitespace } from "@/records/characters";

import { isAtLineStart } from "../field/context";
import { eraseText, insertText, moveCursor } from "../field/edits";
import { runAfterReport } from "../field/field";
import { requireCompleteSelection } from "../field/selection";
import type { Editor } from "../field/editor";
import { countLeading, isBlank, splitLines } from "./lines";
import { moveToLineEdge } from "./movement";

/** A change at the start of a line. */
interface PrefixEdit {
  removedUnits: number;
  inserted: string;
}

type PrefixRule = (line: string, isSelected: boolean) => PrefixEdit;

const NO_EDIT: PrefixEdit = { removedUnits: 0, inserted: "" };

/** Blank lines get a marker only when the cursor is on them. */
const addMarker = (
  line: string,
  isSelected: boolean,
  marker: string,
): PrefixEdit =>
  isSelected && isBlank(line) ? NO_EDIT : { removedUnits: 0, inserted: marker };

export const addHeading: PrefixRule = (line, isSelected) => {
  const { headingMarker, maxHeadingLevel } = MARKDOWN;
  const level = countLeading(line, (unit) => unit === headingMarker);
  const isHeading =
    level > 0 && (level === line.length || isWhitespace(line[level]));
  if (!isHeading) return addMarker(line, isSelected, `${headingMarker} `);
  return level < maxHeadingLevel
    ? addMarker(line, isSelected, headingMarker)
    : NO_EDIT;
};

export const addListMarker: PrefixRule = (line, isSelected) =>
  line.startsWith(MARKDOWN.listMarker, countLeading(line, isWhitespace))
    ? NO_EDIT
    : addMarker(line, isSelected, MARKDOWN.listMarker);

export const addIndent: PrefixRule = (line, isSelected) =>
  addMarker(line, isSelected, MARKDOWN.indent);

export const addTab: PrefixRule = () => ({ removedUnits: 0, inserted: "\t" });

export const removeIndent: PrefixRule = (line) => {
  const spaceCount = countLeading(line, (unit) => unit === " ");
  const removedUnits = line.startsWith("\t")
    ? 1
    : Math.min(spaceCount, MARKDOWN.indent.length);
  return { removedUnits, inserted: "" };
};

/**
 * Rewrites `text`, which runs from the cursor at a line start to the former
 * cursor or selection end; `following` is the text known to come after it. The
 * last line is retyped only as far as its prefix.
 */
const rewriteLines = (
  editor: Editor,
  text: string,
  following: string,
  getEdit: (line: string) => PrefixEdit,
): void => {
  const lines = splitLines(text);
  const lastLine = lines.pop() ?? "";
  const wholeLastLine = splitLines(lastLine + following)[0];
  const lastEdit = getEdit(wholeLastLine);
  const applyEdit = (line: string): string => {
    const edit = getEdit(line);
    return edit.inserted + line.slice(edit.removedUnits);
  };
  const removed =
    lines.join("") + wholeLastLine.slice(0, lastEdit.removedUnits);
  const inserted = lines.map(applyEdit).join("") + lastEdit.inserted;

  moveCursor(editor, removed.length);
  if (inserted !== removed) {
    eraseText(editor, removed);
    insertText(editor, inserted);
  }
  moveCursor(editor, Math.max(0, lastLine.length - lastEdit.removedUnits));
};

/** Applies `rule` to the cursor's line, or to each selected line. */
export const editLinePrefixes = (editor: Editor, rule: PrefixRule): void =>
  runAfterReport(editor.field, () => {
    const selected = requireCompleteSelection(editor);
    if (selected === null) return;
    const following = editor.field.context.after;
    moveToLineEdge(editor, "left", (head) => {
      if (isAtLineStart(editor.field.context)) {
        rewriteLines(editor, head + selected, following, (line) =>
          rule(line, selected !== ""),
        );
      } else {
        moveCursor(editor, head.length + selected.length);
        editor.output.notice = EDIT_NOTICES.unreadableLine;
      }
    });
  });
