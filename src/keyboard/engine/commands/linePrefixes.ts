import { MARKDOWN } from "@/keyboard/config/parameters/markdown";
import { isWhitespace } from "@/records/characters";

import { collapseSelection } from "../field/collapse";
import type { Editor } from "../field/editor";
import { applyMarkerEdits, type MarkerEdit } from "../field/replacements";
import { createLineScanner } from "../field/scanners";
import {
  requireCompleteSelection,
  requireReadableText,
} from "../field/selection";
import { moveAcross } from "../field/traversal";
import { checkLineCount, countLeading, isBlank, splitLines } from "./lines";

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
 * `text` runs from a line start to the cursor or the selection's end, and
 * `following` is the text known to come after it.
 */
const listPrefixEdits = (
  text: string,
  following: string,
  getEdit: (line: string) => PrefixEdit,
): MarkerEdit[] => {
  const lineCount = splitLines(text).length;
  const edits: MarkerEdit[] = [];
  let index = 0;
  for (const line of splitLines(text + following).slice(0, lineCount)) {
    const { removedUnits, inserted } = getEdit(line);
    if (removedUnits > 0 || inserted !== "")
      edits.push({ index, removed: line.slice(0, removedUnits), inserted });
    index += line.length;
  }
  return edits;
};

/** Applies `rule` to the cursor's line, or to each selected line. */
export const editLinePrefixes = (editor: Editor, rule: PrefixRule): void => {
  if (!requireReadableText(editor)) return;
  const selected = requireCompleteSelection(editor);
  if (selected === null || !checkLineCount(editor.output, selected)) return;
  const following = editor.field.context.after;
  collapseSelection(editor, false, () =>
    moveAcross(editor, createLineScanner("backward"), (head) => {
      const text = head + selected;
      const edits = listPrefixEdits(text, following, (line) =>
        rule(line, selected !== ""),
      );
      applyMarkerEdits(editor, edits, text.length);
    }),
  );
};
